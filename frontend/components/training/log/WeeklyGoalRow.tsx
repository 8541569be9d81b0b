import { WEEKLY_GOAL_MAX } from '@onetwo/domain/account/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUpdateSettings } from '../../../hooks/account/useUpdateSettings';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { showActionSheet } from '../../../store/dialogStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { Icon } from '../../common/Icon';
import { Pill } from '../../common/Pill';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { spacing } from '../../theme/tokens';

const GOAL_OPTIONS = Array.from({ length: WEEKLY_GOAL_MAX }, (_, index) => index + 1);

interface WeeklyGoalRowProps {
  trainedDayCount: number;
  weekStreak: number;
}

export function WeeklyGoalRow({ trainedDayCount, weekStreak }: WeeklyGoalRowProps): ReactElement {
  const { t } = useTranslation();
  const goal = useSettingsStore((settings) => settings.weeklyGoal);
  const updateSettings = useUpdateSettings();
  const isReached = trainedDayCount >= goal;

  function showGoalOptions(): void {
    showActionSheet({
      title: t('training.goal.title'),
      actions: GOAL_OPTIONS.map((count) => ({
        label: t('training.goal.option', { count }),
        isSelected: count === goal,
        onPress: () => updateSettings({ weeklyGoal: count }),
      })),
    });
  }

  return (
    <Row justify="space-between" isWrapping>
      <Touchable
        accessibilityHint={t('training.goal.change')}
        onPress={showGoalOptions}
        style={styles.goal}
      >
        <Icon
          name={isReached ? 'check-circle' : 'flag'}
          size={18}
          color={isReached ? 'primaryText' : 'textSecondary'}
        />
        <Text variant="label" color={isReached ? 'primaryText' : 'text'}>
          {t(isReached ? 'training.goal.reached' : 'training.goal.title')}{' '}
          {t('training.goal.progress', { done: trainedDayCount, goal })}
        </Text>
        <Icon name="expand-more" size={18} color="textSecondary" />
      </Touchable>
      {weekStreak > 0 && (
        <Pill
          label={t('training.streak.week', { count: weekStreak })}
          tone="primary"
          icon="local-fire-department"
          style={styles.streak}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  streak: { marginVertical: spacing.sm },
});
