import { zodResolver } from '@hookform/resolvers/zod';
import type { Gym } from '@onetwo/domain/gyms/gym';
import {
  CLASS_TITLE_MAX_LENGTH,
  classScheduleSchema,
  type ClassSlot,
} from '@onetwo/domain/gyms/timetable';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useEditedItem } from '../../../hooks/common/useEditedItem';
import { useNewDocumentId } from '../../../hooks/common/useNewDocumentId';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useClassSlots } from '../../../hooks/gyms/useGymContent';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { confirmDeletion } from '../../../store/dialogStore';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { IconButton } from '../../common/IconButton';
import { QueryGate } from '../../common/QueryGate';
import { Column, Row } from '../../common/Stack';
import { TimeField } from '../../common/TimeField';
import { WeekdayField } from './WeekdayField';

const NEW_CLASS = { title: '', start: '19:00', end: '20:00', weekdays: [] };

function ClassForm({ gymId, slot }: { gymId: string; slot?: ClassSlot }): ReactElement {
  const { t } = useTranslation();
  const formId = useNewDocumentId();
  const saveClass = useGymMutation('saveClass', t('gyms.timetable.saved'));
  const deleteSlot = useGymMutation('deleteClassSlot', t('gyms.timetable.deleted'));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(classScheduleSchema),
    defaultValues: slot
      ? { title: slot.title, start: slot.start, end: slot.end, weekdays: [slot.weekday] }
      : NEW_CLASS,
  });
  const { leave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((schedule) =>
    saveClass.mutate(
      { gymId, schedule, replacedSlotId: slot?.id ?? null, formId },
      { onSuccess: () => leave() },
    ),
  );

  async function handleDelete(slotId: string): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('gyms.timetable.deleteTitle'),
      t('gyms.timetable.deleteMessage'),
    );
    if (isConfirmed) deleteSlot.mutate({ gymId, slotId }, { onSuccess: () => leave() });
  }

  return (
    <FormScreen
      title={t(slot ? 'gyms.timetable.edit' : 'gyms.timetable.add')}
      submitLabel={t('common.actions.save')}
      onSubmit={submitForm}
      isSubmitting={saveClass.isPending || deleteSlot.isPending}
      headerActions={
        slot && (
          <IconButton
            icon="delete-outline"
            label={t('common.actions.delete')}
            onPress={() => handleDelete(slot.id)}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('gyms.timetable.titleLabel')}
        placeholder={t('gyms.timetable.titlePlaceholder')}
        characterLimit={CLASS_TITLE_MAX_LENGTH}
      />
      <Row gap="md" style={styles.times}>
        {(['start', 'end'] as const).map((name) => (
          <Column key={name} style={styles.time}>
            <Controller
              control={control}
              name={name}
              rules={{ deps: ['end'] }}
              render={({ field, fieldState }) => (
                <TimeField
                  label={t(`gyms.timetable.${name}`)}
                  value={field.value}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                />
              )}
            />
          </Column>
        ))}
      </Row>
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdayField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}

function ExistingClassForm({ gymId, slotId }: { gymId: string; slotId: unknown }): ReactElement {
  const { t } = useTranslation();
  const classSlots = useClassSlots(gymId);
  const slot = useEditedItem(classSlots.data, slotId);
  return (
    <QueryGate title={t('gyms.timetable.edit')} query={{ ...classSlots, data: slot }}>
      {(item) => <ClassForm gymId={gymId} slot={item} />}
    </QueryGate>
  );
}

export function ClassEditorScreen({ gym }: { gym: Gym }): ReactElement {
  const { slotId } = useLocalSearchParams();
  return slotId ? (
    <ExistingClassForm gymId={gym.id} slotId={slotId} />
  ) : (
    <ClassForm gymId={gym.id} />
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flex: 1 },
});
