import { zodResolver } from '@hookform/resolvers/zod';
import {
  CONTACT_TEXT_MAX_LENGTH,
  contactAnswerSchema,
  type ContactAnswer,
  type ContactRequest,
} from '@onetwo/domain/moderation/contactRequest';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../../hooks/common/useTranslation';
import {
  useAnswerContactRequest,
  useContactRequest,
} from '../../../hooks/moderation/useContactRequests';
import { showToast } from '../../../store/toastStore';
import { MemberLabel } from '../../account/MemberLabel';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { QueryGate } from '../../common/QueryGate';
import { RouteIdGate } from '../../common/RouteIdGate';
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

function RequestAnswer({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('moderation.inbox.answerAction')} query={useContactRequest(requestId)}>
      {(request) => <AnswerForm request={request} />}
    </QueryGate>
  );
}

export function ContactAnswerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteIdGate parameterName="requestId" title={t('moderation.inbox.answerAction')}>
      {(requestId) => <RequestAnswer requestId={requestId} />}
    </RouteIdGate>
  );
}
