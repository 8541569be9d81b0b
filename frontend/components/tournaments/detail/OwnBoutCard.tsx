import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { getOppositeCorner, type Bout, type Corner } from '@onetwo/domain/tournaments/bout';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useBoutCountdown } from '../../../hooks/tournaments/useBoutCountdown';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { BoutIndex } from '../boutIndex';
import { formatBoutTitle, formatCornerName, formatSlot } from '../boutLabels';
import { CornerTag } from '../bouts/CornerTag';

/** The track shows this many bouts up to the viewer's, who is the last. */
const TRACK_LENGTH = 10;
const COMPACT_FIGURE_SIZE = 32;

interface OwnBoutCardProps {
  tournament: Tournament;
  index: BoutIndex;
  bout: Bout;
  corner: Corner;
  now: number;
  onPress: () => void;
}

/** Where and when the viewer fights next, large enough to read at arm's length. */
export function OwnBoutCard({
  tournament,
  index,
  bout,
  corner,
  now,
  onPress,
}: OwnBoutCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale, isCompact } = useTheme();
  const { formatDate } = useFormat();
  const { remainingCount, time, basis, isInProgress } = useBoutCountdown({
    tournament,
    bouts: index.bouts,
    bout,
    now,
  });
  const opponentCorner = getOppositeCorner(corner);
  const isToday = bout.date === getSeoulDate(now);
  // Smaller figures keep both on one line, and the bouts below on the screen.
  const figureSize = isCompact ? COMPACT_FIGURE_SIZE : undefined;
  const unitVariant = isCompact ? 'micro' : 'subheading';
  return (
    <Touchable testID="my-bout-card" onPress={onPress} style={styles.card}>
      <Column gap="xxs" style={styles.body}>
        <Text variant="caption" color="onBand">
          <Text variant="caption" isBold color="onBand">
            {isToday ? t('tournaments.own.label') : formatDate(bout.date)}
          </Text>
          {` · ${formatBoutTitle(t, bout, index.roundSizes.get(bout.id))}`}
        </Text>
        <Text variant={fontScale > 1 ? 'title' : 'display'} color="onBand">
          {formatSlot(t, bout)}
        </Text>
        {isInProgress ? (
          <Text variant="title" color="onBand" aria-live="polite">
            {t('tournaments.own.now')}
          </Text>
        ) : (
          <Row justify="space-between" isWrapping style={styles.figures}>
            <Row gap="xs" aria-live="polite" style={styles.figure}>
              <Text variant="numeralLarge" fontSize={figureSize} color="onBand">
                {remainingCount}
              </Text>
              <Text variant={unitVariant} color="onBand">
                {t('tournaments.own.remaining', { count: remainingCount })}
              </Text>
            </Row>
            <Row gap="xs" style={styles.figure}>
              <Text variant={unitVariant} color="onBand">
                {t('tournaments.own.about')}
              </Text>
              <Text variant="numeralLarge" fontSize={figureSize} color="onBand">
                {time}
              </Text>
            </Row>
          </Row>
        )}
        <Row aria-hidden gap="xs" style={styles.track}>
          {Array.from({ length: TRACK_LENGTH }, (_, step) => (
            <View
              key={step}
              style={[styles.step, step < TRACK_LENGTH - remainingCount && styles.reachedStep]}
            />
          ))}
        </Row>
        {!isInProgress && !isCompact && (
          <Text variant="caption" color="onBand">
            {t(`tournaments.own.basis.${basis}`)}
          </Text>
        )}
      </Column>
      <Row gap="sm" style={styles.matchup}>
        <CornerTag corner={corner} />
        <Text variant="label" isBold numberOfLines={1} style={styles.name}>
          {bout[`${corner}Name`]}
        </Text>
        <Text variant="micro" color="textSecondary">
          {t('tournaments.bout.versus')}
        </Text>
        <Text variant="label" align="right" numberOfLines={2} style={styles.name}>
          {formatCornerName(t, bout, opponentCorner, index.boutsById)}
        </Text>
        <CornerTag corner={opponentCorner} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.band,
    borderRadius: radius.lg,
    backgroundColor: colors.band,
  },
  body: { paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: spacing.md },
  figures: { columnGap: spacing.lg },
  figure: { alignItems: 'baseline' },
  track: { marginVertical: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.onBand, opacity: 0.22 },
  reachedStep: { backgroundColor: colors.primary, opacity: 1 },
  matchup: { paddingHorizontal: spacing.lg, paddingVertical: 10, backgroundColor: colors.surface },
  name: { flex: 1 },
}));
