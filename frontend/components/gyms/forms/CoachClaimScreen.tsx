import { zodResolver } from '@hookform/resolvers/zod';
import type { Gym } from '@onetwo/domain/gyms/gym';
import { APPLICATION_NOTE_MAX_LENGTH } from '@onetwo/domain/gyms/membership';
import { coachApplicationFormSchema } from '@onetwo/domain/gyms/requests';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSubmitCoachApplication } from '../../../hooks/gyms/useCoachApplications';
import { showToast } from '../../../store/toastStore';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { MemberGate } from '../../common/MemberGate';
import { Notice } from '../../common/Notice';
import { PhotoField } from '../../media/PhotoField';
import { GymRow } from '../GymRow';

function CoachClaimForm({ gym, uid }: { gym: Gym; uid: string }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(coachApplicationFormSchema),
    defaultValues: { photos: [], note: '' },
  });
  const photos = useController({ control, name: 'photos' });
  const submitApplication = useSubmitCoachApplication(
    { gymId: gym.id, userId: uid },
    photos.field.onChange,
  );
  const { leave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) =>
    submitApplication.mutate(values, {
      onSuccess: () => {
        showToast('success', t('gyms.claim.submitted'));
        leave();
      },
    }),
  );

  return (
    <FormScreen
      title={t('gyms.claim.title')}
      submitLabel={t('gyms.claim.submit')}
      onSubmit={submitForm}
      isSubmitting={submitApplication.isPending}
    >
      <GymRow gym={gym} />
      <Notice tone="primary" icon="badge" message={t('gyms.claim.explanation')} />
      <PhotoField
        label={t('gyms.claim.photo')}
        hint={t('gyms.claim.photoHint')}
        photos={photos.field.value}
        onChange={photos.field.onChange}
        maxCount={1}
        error={photos.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('gyms.claim.note')}
        characterLimit={APPLICATION_NOTE_MAX_LENGTH}
        multiline
      />
    </FormScreen>
  );
}

export function CoachClaimScreen({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberGate title={t('gyms.claim.title')}>
      {(uid) => <CoachClaimForm gym={gym} uid={uid} />}
    </MemberGate>
  );
}
