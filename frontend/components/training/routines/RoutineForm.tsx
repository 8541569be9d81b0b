import { zodResolver } from '@hookform/resolvers/zod';
import { ROUTINE_LIMITS, routineSchema, type Routine } from '@onetwo/domain/training/routine';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm, useFormState, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSaveRoutine } from '../../../hooks/training/useRoutines';
import { translateReason } from '../../../lib/errors';
import { showToast } from '../../../store/toastStore';
import { Button } from '../../common/Button';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { Notice } from '../../common/Notice';
import { Column } from '../../common/Stack';
import { ExercisePickerSheet } from '../ExercisePickerSheet';
import { RoutineItemCard } from './RoutineItemCard';
import { RoutineSummary } from './RoutineSummary';

const DEFAULT_ITEM = { rounds: 3, roundSec: 180, restSec: 30 };

export function RoutineForm({
  title,
  initialValues,
}: {
  title: string;
  initialValues: Routine;
}): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(routineSchema),
  });
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const items = useWatch({ control, name: 'items' });
  const { isDirty, errors } = useFormState({ control });
  const saveRoutine = useSaveRoutine();
  const { leave } = useDiscardGuard(isDirty);
  const itemsError = errors.items?.message ?? errors.items?.root?.message;

  function submitRoutine(routine: Routine): void {
    saveRoutine.mutate(routine, {
      onSuccess: () => {
        showToast('success', t('timer.builder.saved'));
        leave();
      },
    });
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('common.actions.save')}
      onSubmit={() => void handleSubmit(submitRoutine)()}
      isSubmitting={saveRoutine.isPending}
      footer={items.length > 0 && <RoutineSummary items={items} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('timer.builder.name')}
        placeholder={t('timer.builder.namePlaceholder')}
        characterLimit={ROUTINE_LIMITS.nameLength}
      />
      <Column gap="md">
        {fields.map(({ id, exercise }, index) => (
          <RoutineItemCard
            key={id}
            control={control}
            exercise={exercise}
            index={index}
            isLast={index === fields.length - 1}
            onMove={(nextIndex) => move(index, nextIndex)}
            onRemove={() => remove(index)}
          />
        ))}
        {itemsError && <Notice tone="danger" message={translateReason(itemsError)} />}
        <Button
          label={t('training.editor.addExercise')}
          icon="add"
          variant="tonal"
          disabled={fields.length >= ROUTINE_LIMITS.itemCount}
          onPress={() => setIsPickerOpen(true)}
        />
      </Column>
      {isPickerOpen && (
        // A gym's bell rarely changes, so a new exercise keeps the lengths of the one before it.
        <ExercisePickerSheet
          onSelect={(exercise) =>
            append({ ...(items.at(-1) ?? DEFAULT_ITEM), exercise }, { shouldFocus: false })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
