import type { LocalEntry } from '@onetwo/domain/training/entry';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useEntryList } from '../../../hooks/training/useEntries';
import { Button } from '../../common/Button';

/** Copies the newest entry's rounds and minutes. It shows only while there are no rows to lose. */
export function RepeatWorkoutButton({
  form,
}: {
  form: UseFormReturn<LocalEntry>;
}): ReactElement | null {
  const { t } = useTranslation();
  const rows = useWatch({ control: form.control, name: 'rows' });
  const lastEntry = useEntryList().data?.[0];
  if (!lastEntry || rows.length > 0) return null;

  function copyWorkout(entry: LocalEntry): void {
    form.setValue('rows', entry.rows);
    form.setValue('sparringRounds', entry.sparringRounds);
    form.setValue('durationMin', entry.durationMin);
  }

  return (
    <Button
      label={t('training.editor.repeatLast')}
      icon="replay"
      variant="tonal"
      onPress={() => copyWorkout(lastEntry)}
    />
  );
}
