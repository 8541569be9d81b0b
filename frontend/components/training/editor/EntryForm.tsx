import { ENTRY_LIMITS, type LocalEntry } from '@onetwo/domain/training/entry';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useUid } from '../../../hooks/account/useSession';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useEntryForm } from '../../../hooks/training/useEntryForm';
import { useSaveEntry } from '../../../hooks/training/useEntryMutations';
import { useToday } from '../../../hooks/training/useToday';
import { translateReason } from '../../../lib/errors';
import { playHaptic } from '../../../lib/haptics';
import type { EditorState } from '../../../services/training/editEntries';
import { confirmAction } from '../../../store/dialogStore';
import { showToast } from '../../../store/toastStore';
import { DateField } from '../../common/DateField';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { Notice } from '../../common/Notice';
import { PhotoField } from '../../media/PhotoField';
import { DurationField } from './DurationField';
import { RepeatWorkoutButton } from './RepeatWorkoutButton';
import { RoundsField } from './RoundsField';
import { VisibilityField } from './VisibilityField';

interface EntryFormProps {
  state: EditorState;
  /** Submits the form without a tap, for a guest who has signed in to save. */
  isSaveRequested: boolean;
  onGuestSave: () => void;
}

export function EntryForm({ state, isSaveRequested, onGuestSave }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const isGuest = useUid() === null;
  const today = useToday();
  const { form, isDraftRestored, isDraftUnstored, discardDraft } = useEntryForm(state);
  const { control } = form;
  const saveEntry = useSaveEntry();
  const { leave } = useDiscardGuard(isDraftUnstored);

  function submitEntry(entry: LocalEntry): void {
    saveEntry.mutate(entry, {
      onSuccess: (newBadges) => {
        playHaptic('success');
        if (state.isEdit && newBadges.length === 0) {
          showToast('success', t('training.editor.saved'));
          leave();
        } else {
          leave(() =>
            router.replace(`/entries/share?entryId=${entry.id}&badges=${newBadges.join(',')}`),
          );
        }
      },
    });
  }

  // The invalid field may be scrolled out of view.
  const submitForm = form.handleSubmit(submitEntry, (errors) =>
    showToast('error', translateReason(Object.values(errors)[0]?.message ?? '')),
  );

  const completeGuestSave = useEffectEvent(() => void submitForm());
  useEffect(() => {
    if (isSaveRequested) completeGuestSave();
  }, [isSaveRequested]);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('training.draft.discardTitle'),
      message: t('training.draft.discardMessage'),
      confirmLabel: t('training.draft.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardDraft();
  }

  return (
    <FormScreen
      title={t(state.isEdit ? 'training.editor.editTitle' : 'training.editor.newTitle')}
      submitLabel={t(isGuest ? 'training.editor.signInToSave' : 'common.actions.save')}
      onSubmit={isGuest ? onGuestSave : () => void submitForm()}
      isSubmitting={saveEntry.isPending}
      footer={isDraftUnstored && <Notice tone="warning" message={t('training.draft.notStored')} />}
    >
      {isDraftRestored && (
        <Notice
          tone="primary"
          icon="edit-note"
          message={t(isGuest ? 'training.draft.guest' : 'training.draft.restored')}
          action={{ label: t('training.draft.discard'), onPress: () => void confirmDiscard() }}
        />
      )}
      {!state.isEdit && <RepeatWorkoutButton form={form} />}
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('training.entry.date')}
            value={field.value}
            onChange={field.onChange}
            maxDate={today}
            error={fieldState.error?.message}
          />
        )}
      />
      <DurationField control={control} />
      <RoundsField form={form} />
      <FormTextField
        control={control}
        name="notes"
        label={t('training.entry.notes')}
        placeholder={t('training.editor.notesPlaceholder')}
        characterLimit={ENTRY_LIMITS.notesLength}
        multiline
      />
      {!isGuest && (
        <>
          <Controller
            control={control}
            name="photos"
            render={({ field }) => (
              <PhotoField
                label={t('training.entry.photos')}
                photos={field.value}
                onChange={field.onChange}
                maxCount={ENTRY_LIMITS.photoCount}
                keepsRemovedFiles
              />
            )}
          />
          <VisibilityField control={control} />
        </>
      )}
    </FormScreen>
  );
}
