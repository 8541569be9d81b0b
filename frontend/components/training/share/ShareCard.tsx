import type { DraftPhoto } from '@onetwo/domain/media/photo';
import {
  countTotalRounds,
  listRowsWithSparring,
  type LocalEntry,
} from '@onetwo/domain/training/entry';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Wordmark } from '../../common/Wordmark';
import { type shareCardGradients, timerColors } from '../../theme/fixedColors';
import { CardBackdrop } from './CardBackdrop';
import { CardExercises } from './CardExercises';
import { CardHeadline } from './CardHeadline';

export const CARD_SIZES = {
  square: { width: 360, height: 360 },
  story: { width: 360, height: 640 },
};
export type CardFormat = keyof typeof CARD_SIZES;
export type CardBackground = keyof typeof shareCardGradients | DraftPhoto;

interface ShareCardProps {
  ref: Ref<View>;
  entry: LocalEntry;
  nickname: string;
  dayStreak: number;
  format: CardFormat;
  background: CardBackground;
}

/** A fight poster. Its sizes are fixed, so the text size settings do not change the image. */
export function ShareCard({
  ref,
  entry,
  nickname,
  dayStreak,
  format,
  background,
}: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const isStory = format === 'story';
  const statistics = [
    { label: t('training.share.minutes'), value: entry.durationMin },
    { label: t('training.share.rounds'), value: countTotalRounds(entry) },
    { label: t('training.share.streak'), value: dayStreak },
  ].filter(({ value }) => value > 0);

  return (
    // Android removes a view that only lays out its children, and could not capture it.
    <View ref={ref} collapsable={false} accessible style={CARD_SIZES[format]}>
      <CardBackdrop background={background} {...CARD_SIZES[format]} />
      <View style={[styles.content, isStory && styles.storyContent]}>
        <Row justify="space-between">
          <Wordmark height={13} color="white" />
          <Text variant="numeralSmall" fontSize={13} color="white" style={styles.date}>
            {entry.date.replaceAll('-', '.')}
          </Text>
        </Row>
        <CardHeadline
          nickname={nickname}

          isOverPhoto={typeof background !== 'string'}
        />
        <Row style={styles.statistics}>
          {statistics.map(({ label, value }, index) => (
            <View key={label} style={[styles.statistic, index > 0 && styles.separated]}>
              <Text variant="numeralLarge" fontSize={42} color="white" style={styles.value}>
                {value}
              </Text>
              <Text variant="numeralSmall" fontSize={9} color="white" style={styles.label}>
                {label}
              </Text>
            </View>
          ))}
        </Row>
        <CardExercises rows={listRowsWithSparring(entry)} isList={isStory} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12, paddingHorizontal: 24, paddingVertical: 20 },
  // A story's own controls cover its top and bottom.
  storyContent: { gap: 18, paddingTop: 56, paddingBottom: 64 },
  date: { letterSpacing: 1.5 },
  statistics: {
    paddingTop: 6,
    paddingBottom: 10,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: timerColors.finished.foreground,
  },
  statistic: { flex: 1, alignItems: 'center' },
  separated: { borderLeftWidth: 1, borderColor: timerColors.rest.track },
  value: { marginBottom: -2 },
  label: { letterSpacing: 1.8 },
});
