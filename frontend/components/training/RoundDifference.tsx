import type { EntryRow } from '@onetwo/domain/training/entry';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { usePreviousRounds } from '../../hooks/training/useEntries';
import type { EntryCursor } from '../../services/training/entries';
import { Text } from '../common/Text';
import { formatChange } from './formatChange';

/** Compares `row` with the same exercise in the newest entry before `entry`. */
export function RoundDifference({
  entry,
  row,
}: {
  entry: EntryCursor;
  row: EntryRow;
}): ReactElement {
  const { t } = useTranslation();
  const { data: previousRounds } = usePreviousRounds(entry, row.exercise);
  const change = row.rounds - (previousRounds ?? row.rounds);

  function describeChange(): string {
    // A no-break space holds the line's height while the previous entry is read.
    if (previousRounds === undefined) return '\u00A0';
    if (previousRounds === null) return t('training.difference.first');
    if (change === 0) return t('training.difference.same');
    return t('training.difference.changed', { change: formatChange(change) });
  }

  return (
    <Text
      variant="caption"
      isBold={change !== 0}
      color={change > 0 ? 'primaryText' : 'textSecondary'}
    >
      {describeChange()}
    </Text>
  );
}
