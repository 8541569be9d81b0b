import {
  adjustSparringRounds,
  ENTRY_LIMITS,
  type EntryRow,
  type LocalEntry,
} from '@onetwo/domain/training/entry';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Button } from '../../common/Button';
import { Field } from '../../common/Field';
import { ListGroup } from '../../common/ListGroup';
import { Column } from '../../common/Stack';
import { Stepper } from '../../common/Stepper';
import { ExercisePickerSheet } from '../ExercisePickerSheet';
import { RoundsRow } from './RoundsRow';

const DEFAULT_ROUNDS = 3;

export function RoundsField({ form }: { form: UseFormReturn<LocalEntry> }): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [id, date, createdAt, rows, sparringRounds] = useWatch({
    control: form.control,
    name: ['id', 'date', 'createdAt', 'rows', 'sparringRounds'],
  });

  function setRows(nextRows: EntryRow[]): void {
    form.setValue('sparringRounds', adjustSparringRounds({ rows, sparringRounds }, nextRows));
    form.setValue('rows', nextRows);
  }

  function setRounds(changedRow: EntryRow, rounds: number): void {
    const nextRows = rows.map((row) => (row === changedRow ? { ...row, rounds } : row));
    setRows(nextRows.filter((row) => row.rounds > 0));
  }

  return (
    <Column gap="md">
      <Field label={t('training.entry.rows')}>
        <ListGroup>
          {rows.map((row) => (
            <RoundsRow
              key={row.exercise}
              entry={{ id, date, createdAt }}
              row={row}
              onChangeRounds={(rounds) => setRounds(row, rounds)}
            />
          ))}
          <Button
            label={t('training.editor.addExercise')}
            icon="add"
            variant="ghost"
            size="large"
            disabled={rows.length >= ENTRY_LIMITS.rowCount}
            onPress={() => setIsPickerOpen(true)}
          />
        </ListGroup>
      </Field>
      <ListGroup>
        <Stepper
          label={t('training.entry.sparringRounds')}
          value={sparringRounds}
          onChange={(value) => form.setValue('sparringRounds', value)}
          min={0}
          max={ENTRY_LIMITS.rounds}
        />
      </ListGroup>
      {isPickerOpen && (
        <ExercisePickerSheet
          addedExercises={rows.map(({ exercise }) => exercise)}
          onSelect={(exercise) => setRows([...rows, { exercise, rounds: DEFAULT_ROUNDS }])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
