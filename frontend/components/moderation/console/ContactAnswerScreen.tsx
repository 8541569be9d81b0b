import { zodResolver } from '@hookform/resolvers/zod';
import {
  CONTACT_TEXT_MAX_LENGTH,
  contactAnswerSchema,
  type ContactAnswer,
  type ContactRequest,
} from '@onetwo/domain/moderation/contactRequest';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import {
  useAnswerContactRequest,
  useContactRequest,
} from '../../../hooks/moderation/useContactRequests';
import { showToast } from '../../../store/toastStore';
import { MemberLabel } from '../../account/MemberLabel';
import { BackHeader } from '../../common/BackHeader';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { ContactRequestCard } from '../ContactRequestCard';

function AnswerForm({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<ContactAnswer>({
    resolver: zodResolver(contactAnswerSchema),
    defaultValues: { requestId: request.id, answerText: '' },
  });
  const { leave } = useDiscardGuard(useFormState({ control }).isDirty);
  const { mutate, isPending } = useAnswerContactRequest();

  function handleSuccess(): void {
    showToast('success', t('moderation.inbox.answered'));
    leave();
  }

  return (
    <FormScreen
      title={t('moderation.inbox.answerAction')}
      submitLabel={t('common.actions.send')}
      isSubmitting={isPending}
      onSubmit={handleSubmit((input) => mutate(input, { onSuccess: handleSuccess }))}
    >
      <ContactRequestCard
        request={request}
        sender={<MemberLabel userId={request.requesterId} showsAvatar />}
      />
      <FormTextField
        control={control}
        name="answerText"
        label={t('moderation.inbox.answerLabel')}
        characterLimit={CONTACT_TEXT_MAX_LENGTH}
        multiline
      />
    </FormScreen>
  );
}

export function ContactAnswerScreen(): ReactElement {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const requestQuery = useContactRequest(requestId);
  if (requestQuery.data) return <AnswerForm request={requestQuery.data} />;
  return (
    <Screen header={<BackHeader title={t('moderation.inbox.answerAction')} isClose />}>
      <QueryView query={requestQuery} skeleton={<ListSkeleton rowCount={1} variant="card" />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
