import type { EntryRow } from '@onetwo/domain/training/entry';
import { isSparring } from '@onetwo/domain/training/exercises';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useExerciseName } from '../../hooks/training/useExerciseName';
import { Pill } from '../common/Pill';
import { Row } from '../common/Stack';

export function ExerciseChips({ rows }: { rows: readonly EntryRow[] }): ReactElement | null {
  const { t } = useTranslation();
  const getName = useExerciseName();
  if (rows.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {rows.map(({ exercise, rounds }, index) => (
        <Pill
          key={index}
          label={`${getName(exercise)} ${t('training.roundsShort', { rounds })}`}
          tone={isSparring(exercise) ? 'primary' : 'neutral'}
        />
      ))}
    </Row>
  );
}
