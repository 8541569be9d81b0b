import { zodResolver } from '@hookform/resolvers/zod';
import type { Gym } from '@onetwo/domain/gyms/gym';
import {
  NOTICE_BODY_MAX_LENGTH,
  NOTICE_TITLE_MAX_LENGTH,
  noticeContentSchema,
  type Notice,
} from '@onetwo/domain/gyms/notice';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useEditedItem } from '../../../hooks/common/useEditedItem';
import { useNewDocumentId } from '../../../hooks/common/useNewDocumentId';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useNotices } from '../../../hooks/gyms/useGymContent';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { ListGroup } from '../../common/ListGroup';
import { QueryGate } from '../../common/QueryGate';
import { SwitchRow } from '../../common/SwitchRow';

function NoticeForm({ gymId, notice }: { gymId: string; notice?: Notice }): ReactElement {
  const { t } = useTranslation();
  const newNoticeId = useNewDocumentId();
  const saveNotice = useGymMutation('saveNotice', t('gyms.notices.saved'));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noticeContentSchema),
    defaultValues: {
      title: notice?.title ?? '',
      body: notice?.body ?? '',
      isPinned: notice?.isPinned ?? false,
    },
  });
  const { field: pinField } = useController({ control, name: 'isPinned' });
  const { leave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((content) =>
    saveNotice.mutate(
      { gymId, noticeId: notice?.id ?? newNoticeId, content },
      { onSuccess: () => leave() },
    ),
  );

  return (
    <FormScreen
      title={t(notice ? 'gyms.notices.edit' : 'gyms.notices.write')}
      submitLabel={t(notice ? 'common.actions.save' : 'gyms.notices.publish')}
      onSubmit={submitForm}
      isSubmitting={saveNotice.isPending}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('gyms.notices.titleLabel')}
        characterLimit={NOTICE_TITLE_MAX_LENGTH}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('gyms.notices.bodyLabel')}
        hint={notice ? undefined : t('gyms.notices.publishHint')}
        characterLimit={NOTICE_BODY_MAX_LENGTH}
        multiline
      />
      <ListGroup>
        <SwitchRow
          icon="push-pin"
          title={t('gyms.notices.pin')}
          value={pinField.value}
          onChange={pinField.onChange}
        />
      </ListGroup>
    </FormScreen>
  );
}

function ExistingNoticeForm({
  gymId,
  noticeId,
}: {
  gymId: string;
  noticeId: unknown;
}): ReactElement {
  const { t } = useTranslation();
  const notices = useNotices(gymId);
  const notice = useEditedItem(notices.data, noticeId);
  return (
    <QueryGate title={t('gyms.notices.edit')} query={{ ...notices, data: notice }}>
      {(item) => <NoticeForm gymId={gymId} notice={item} />}
    </QueryGate>
  );
}

export function NoticeEditorScreen({ gym }: { gym: Gym }): ReactElement {
  const { noticeId } = useLocalSearchParams();
  return noticeId ? (
    <ExistingNoticeForm gymId={gym.id} noticeId={noticeId} />
  ) : (
    <NoticeForm gymId={gym.id} />
  );
}
