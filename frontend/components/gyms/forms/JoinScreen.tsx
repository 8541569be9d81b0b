import { zodResolver } from '@hookform/resolvers/zod';
import type { Gym } from '@onetwo/domain/gyms/gym';
import {
  APPLICATION_NOTE_MAX_LENGTH,
  membershipApplicationSchema,
  REAL_NAME_MAX_LENGTH,
} from '@onetwo/domain/gyms/membership';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../../hooks/common/useTranslation';
import {
  useMembershipApplication,
  useOwnMembership,
  useRequestMembership,
} from '../../../hooks/gyms/useMemberships';
import { showToast } from '../../../store/toastStore';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { MemberGate } from '../../common/MemberGate';
import { Notice } from '../../common/Notice';
import { GymRow } from '../GymRow';

function JoinForm({ gym, uid }: { gym: Gym; uid: string }): ReactElement {
  const { t } = useTranslation();
  const ids = { gymId: gym.id, userId: uid };
  const { data: membership } = useOwnMembership(gym.id);
  const { data: application } = useMembershipApplication(ids);
  const requestMembership = useRequestMembership(ids);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(membershipApplicationSchema),
    defaultValues: { realName: '', note: '' },
    values: application ?? undefined,
    resetOptions: { keepDirtyValues: true },
  });
  const isDecided = membership?.status === 'verified' || membership?.status === 'rejected';
  const { leave } = useDiscardGuard(formState.isDirty && !isDecided);

  const submitForm = handleSubmit((values) =>
    requestMembership.mutate(values, {
      onSuccess: () => {
        showToast('success', t('gyms.membership.requested'));
        leave();
      },
    }),
  );

  if (isDecided) return <Redirect href={`/gyms/${gym.id}`} />;

  return (
    <FormScreen
      title={t('gyms.membership.request')}
      submitLabel={t('gyms.membership.submit')}
      onSubmit={submitForm}
      isSubmitting={requestMembership.isPending}
    >
      <GymRow gym={gym} />
      {gym.coachIds.length === 0 && (
        <Notice tone="warning" message={t('gyms.membership.noCoach')} />
      )}
      <FormTextField
        control={control}
        name="realName"
        label={t('gyms.membership.realName')}
        hint={t('gyms.membership.realNameHint')}
        characterLimit={REAL_NAME_MAX_LENGTH}
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('gyms.membership.note')}
        placeholder={t('gyms.membership.notePlaceholder')}
        hint={t('gyms.membership.privacy')}
        characterLimit={APPLICATION_NOTE_MAX_LENGTH}
        multiline
      />
      <Notice
        tone="primary"
        icon="visibility"
        title={t('gyms.membership.sharingTitle')}
        message={t('gyms.membership.sharing')}
      />
    </FormScreen>
  );
}

export function JoinScreen({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberGate title={t('gyms.membership.request')}>
      {(uid) => <JoinForm gym={gym} uid={uid} />}
    </MemberGate>
  );
}
