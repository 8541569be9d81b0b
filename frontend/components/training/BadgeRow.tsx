import { BADGE_TARGETS, badgeCodeSchema, type BadgeCode } from '@onetwo/domain/training/badges';
import type { StreakUnit } from '@onetwo/domain/training/streaks';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { spacing } from '../theme/tokens';
import { BadgeMedal } from './BadgeMedal';
import { BadgeSheet } from './BadgeSheet';

/** Four medals and their margins fit in a card of any phone's width. */
const MEDAL_WIDTH_RATIO = 0.17;
const MAX_MEDAL_WIDTH = 72;

interface BadgeRowProps {
  earnedBadges: BadgeCode[];
  /** The current streaks, with which the badges that are not yet earned show progress. */
  streaks?: Record<StreakUnit, number>;
}

export function BadgeRow({ earnedBadges, streaks }: BadgeRowProps): ReactElement {
  const { t } = useTranslation();
  const medalWidth = Math.min(useWindowDimensions().width * MEDAL_WIDTH_RATIO, MAX_MEDAL_WIDTH);
  const [openCode, setOpenCode] = useState<BadgeCode | null>(null);
  const getStatus = (code: BadgeCode): 'earned' | 'locked' =>
    earnedBadges.includes(code) ? 'earned' : 'locked';

  return (
    <Row gap="xs" style={styles.row}>
      {badgeCodeSchema.options.map((code) => {
        const { unit, length } = BADGE_TARGETS[code];
        const name = t(`training.streak.${unit}`, { count: length });
        const status = getStatus(code);
        const progressText = streaks && status === 'locked' ? `${streaks[unit]}/${length}` : null;
        return (
          <Touchable
            key={code}
            label={`${name}, ${progressText ?? t(`training.badges.status.${status}`)}`}
            onPress={() => setOpenCode(code)}
            style={styles.badge}
          >
            <BadgeMedal code={code} isEarned={status === 'earned'} width={medalWidth} />
            <Text
              variant="caption"
              isBold
              align="center"
              color={status === 'earned' ? 'text' : 'textSecondary'}
            >
              {name}
            </Text>
            {streaks && progressText && (
              <Column gap="xxs" style={styles.progress}>
                <ProgressBar progress={streaks[unit] / length} label={name} height={4} />
                <Text variant="micro" color="textSecondary" align="center">
                  {progressText}
                </Text>
              </Column>
            )}
          </Touchable>
        );
      })}
      {openCode && (
        <BadgeSheet
          code={openCode}
          status={getStatus(openCode)}
          onClose={() => setOpenCode(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  badge: { flex: 1, alignItems: 'center', gap: spacing.xs },
  progress: { width: '70%', marginTop: 'auto' },
});
