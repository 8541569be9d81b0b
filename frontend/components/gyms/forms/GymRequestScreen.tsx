import { zodResolver } from '@hookform/resolvers/zod';
import {
  ADDRESS_MAX_LENGTH,
  GYM_NAME_MAX_LENGTH,
  NEIGHBOURHOOD_MAX_LENGTH,
} from '@onetwo/domain/gyms/gym';
import { gymRequestContentSchema } from '@onetwo/domain/gyms/requests';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSubmitGymRequest } from '../../../hooks/gyms/useGymRequests';
import { showToast } from '../../../store/toastStore';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { MemberGate } from '../../common/MemberGate';
import { Notice } from '../../common/Notice';
import { LikelyDuplicates } from '../LikelyDuplicates';

function GymRequestForm({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const { name: searchText = '' } = useLocalSearchParams();
  const submitRequest = useSubmitGymRequest(uid);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(gymRequestContentSchema),
    defaultValues: { name: String(searchText), neighbourhood: '', address: '' },
  });
  const [name, neighbourhood] = useWatch({ control, name: ['name', 'neighbourhood'] });
  const { leave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((content) =>
    submitRequest.mutate(content, {
      onSuccess: () => {
        showToast('success', t('gyms.request.submitted'));
        leave(() => router.dismissTo('/gyms/requests'));
      },
    }),
  );

  return (
    <FormScreen
      title={t('gyms.request.title')}
      submitLabel={t('gyms.request.submit')}
      onSubmit={submitForm}
      isSubmitting={submitRequest.isPending}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('gyms.fields.name')}
        characterLimit={GYM_NAME_MAX_LENGTH}
      />
      <LikelyDuplicates
        title={t('gyms.request.duplicates')}
        name={name}
        neighbourhood={neighbourhood}
      />
      <FormTextField
        control={control}
        name="neighbourhood"
        label={t('gyms.fields.neighbourhood')}
        placeholder={t('gyms.fields.neighbourhoodPlaceholder')}
        characterLimit={NEIGHBOURHOOD_MAX_LENGTH}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('gyms.fields.optionalAddress')}
        characterLimit={ADDRESS_MAX_LENGTH}
      />
      <Notice tone="neutral" icon="lock-outline" message={t('gyms.request.privacy')} />
    </FormScreen>
  );
}

export function GymRequestScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberGate title={t('gyms.request.title')}>{(uid) => <GymRequestForm uid={uid} />}</MemberGate>
  );
}
