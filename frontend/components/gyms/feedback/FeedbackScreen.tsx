import { zodResolver } from '@hookform/resolvers/zod';
import { FEEDBACK_MAX_LENGTH, feedbackContentSchema } from '@onetwo/domain/gyms/feedback';
import type { TrainingEntry } from '@onetwo/domain/training/entry';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useCreateFeedback } from '../../../hooks/gyms/useFeedback';
import { useServerEntry } from '../../../hooks/training/useEntries';
import { showToast } from '../../../store/toastStore';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { MemberGate } from '../../common/MemberGate';
import { QueryGate } from '../../common/QueryGate';
import { RouteIdGate } from '../../common/RouteIdGate';
import { EntryCard } from '../../training/EntryCard';

function FeedbackForm({ entry, coachId }: { entry: TrainingEntry; coachId: string }): ReactElement {
  const { t } = useTranslation();
  const createFeedback = useCreateFeedback(entry, coachId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(feedbackContentSchema),
    defaultValues: { body: '' },
  });
  const { leave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ body }) =>
    createFeedback.mutate(body, {
      onSuccess: () => {
        showToast('success', t('gyms.feedback.sent'));
        leave();
      },
    }),
  );

  return (
    <FormScreen
      title={t('gyms.feedback.write')}
      submitLabel={t('common.actions.send')}
      onSubmit={submitForm}
      isSubmitting={createFeedback.isPending}
    >
      <EntryCard entry={entry} showsAuthor />
      <FormTextField
        control={control}
        name="body"
        label={t('gyms.feedback.label')}
        placeholder={t('gyms.feedback.placeholder')}
        hint={t('gyms.feedback.hint')}
        characterLimit={FEEDBACK_MAX_LENGTH}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}

function SharedEntryForm({ entryId, coachId }: { entryId: string; coachId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('gyms.feedback.write')} query={useServerEntry(entryId)}>
      {(entry) => <FeedbackForm entry={entry} coachId={coachId} />}
    </QueryGate>
  );
}

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('gyms.feedback.write');
  return (
    <MemberGate title={title}>
      {(uid) => (
        <RouteIdGate parameterName="entryId" title={title}>
          {(entryId) => <SharedEntryForm entryId={entryId} coachId={uid} />}
        </RouteIdGate>
      )}
    </MemberGate>
  );
}
