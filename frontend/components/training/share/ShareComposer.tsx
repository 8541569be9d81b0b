import type { LocalEntry } from '@onetwo/domain/training/entry';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOwnProfile } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useLocalQuery } from '../../../hooks/training/useLocalQuery';
import { useShareImage } from '../../../hooks/training/useShareImage';
import { createConsistencyQuery } from '../../../hooks/training/useStatistics';
import { Button } from '../../common/Button';
import { Segments } from '../../common/Segments';
import { Column, Row } from '../../common/Stack';
import { GUTTER, radius, shadows, spacing } from '../../theme/tokens';
import { BackgroundPicker } from './BackgroundPicker';
import { CARD_SIZES, ShareCard, type CardBackground, type CardFormat } from './ShareCard';

export function ShareComposer({ entry }: { entry: LocalEntry }): ReactElement {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);
  const window = useWindowDimensions();
  const [stageHeight, setStageHeight] = useState(window.height / 2);
  const [format, setFormat] = useState<CardFormat>('square');
  const [background, setBackground] = useState<CardBackground>(entry.photos[0] ?? 'emerald');
  const nickname = useOwnProfile()?.nickname ?? '';
  const dayStreak = useLocalQuery(createConsistencyQuery(entry.date)).data?.streaks.day ?? 1;
  const shareImage = useShareImage();
  const { width, height } = CARD_SIZES[format];
  const scale = Math.min((window.width - 2 * GUTTER) / width, stageHeight / height);
  const activeDestination = shareImage.isPending ? shareImage.variables.destination : null;

  function sendCard(destination: 'shareSheet' | 'gallery'): void {
    if (!cardRef.current || shareImage.isPending) return;
    shareImage.mutate({ view: cardRef.current, aspectRatio: width / height, destination });
  }

  return (
    <Column gap="md" style={styles.composer}>
      <Segments
        options={[
          { value: 'square', label: t('training.share.square') },
          { value: 'story', label: t('training.share.story') },
        ]}
        value={format}
        onChange={setFormat}
      />
      <View
        style={styles.stage}
        onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}
      >
        {/* Only the preview is scaled, so the image is the same on every phone. */}
        <View style={[styles.preview, { width, height, transform: [{ scale }] }]}>
          <ShareCard
            ref={cardRef}
            entry={entry}
            nickname={nickname}
            dayStreak={dayStreak}
            format={format}
            background={background}
          />
        </View>
      </View>
      <BackgroundPicker
        background={background}
        entryPhoto={entry.photos[0]}
        onChange={setBackground}
      />
      <Row gap="sm">
        <Button
          label={t('training.share.saveImage')}
          variant="secondary"
          size="large"
          isLoading={activeDestination === 'gallery'}
          onPress={() => sendCard('gallery')}
          style={styles.action}
        />
        <Button
          label={t('training.share.share')}
          icon="ios-share"
          size="large"
          isLoading={activeDestination === 'shareSheet'}
          onPress={() => sendCard('shareSheet')}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { flex: 1, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  preview: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    boxShadow: shadows.raised,
  },
  action: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
