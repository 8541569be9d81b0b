import { zodResolver } from '@hookform/resolvers/zod';
import {
  CONTACT_TEXT_MAX_LENGTH,
  contactFormSchema,
  contactTopicSchema,
  type ContactForm,
} from '@onetwo/domain/moderation/contactRequest';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useOwnProfile } from '../../../hooks/account/useSession';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSubmitContactRequest } from '../../../hooks/moderation/useContactRequests';
import { showToast } from '../../../store/toastStore';
import { ChoiceField } from '../../common/ChoiceField';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { MemberGate } from '../../common/MemberGate';

function MemberContactForm({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useOwnProfile()?.suspended;
  const { control, handleSubmit } = useForm<ContactForm>({
    resolver: zodResolver(contactFormSchema),
    defaultValues: { topic: isSuspended ? 'appeal' : 'question', body: '' },
  });
  const { field: topicField } = useController({ control, name: 'topic' });
  const { leave } = useDiscardGuard(useWatch({ control, name: 'body' }).trim() !== '');
  const { mutate, isPending } = useSubmitContactRequest(uid);

  function handleSuccess(): void {
    showToast('success', t('moderation.contact.submitted'));
    leave();
  }

  return (
    <FormScreen
      title={t('moderation.contact.newTitle')}
      submitLabel={t('common.actions.send')}
      isSubmitting={isPending}
      onSubmit={handleSubmit((form) => mutate(form, { onSuccess: handleSuccess }))}
    >
      <ChoiceField
        label={t('moderation.contact.topicLabel')}
        options={contactTopicSchema.options.map((topic) => ({
          value: topic,
          label: t(`moderation.contact.topics.${topic}`),
        }))}
        value={topicField.value}
        onChange={topicField.onChange}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('moderation.contact.bodyLabel')}
        placeholder={t('moderation.contact.bodyPlaceholder')}
        hint={t('moderation.contact.bodyHint')}
        characterLimit={CONTACT_TEXT_MAX_LENGTH}
        multiline
      />
    </FormScreen>
  );
}

export function ContactFormScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberGate title={t('moderation.contact.newTitle')}>
      {(uid) => <MemberContactForm uid={uid} />}
    </MemberGate>
  );
}
