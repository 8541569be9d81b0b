import { MINUTE_MS } from '@onetwo/domain/common/durations';
import type { RoutineItem } from '@onetwo/domain/training/routine';
import { calculateDurationMs, countRounds, listPhases } from '@onetwo/domain/training/timerPhases';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Text } from '../../common/Text';

export function RoutineSummary({ items }: { items: RoutineItem[] }): ReactElement {
  const { t } = useTranslation();
  const minutes = Math.ceil(calculateDurationMs(listPhases(items, 0)) / MINUTE_MS);
  return (
    <Text variant="label" color="textSecondary">
      {t('timer.routines.summary', { count: countRounds(items), minutes })}
    </Text>
  );
}
