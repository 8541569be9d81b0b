import { zodResolver } from '@hookform/resolvers/zod';
import {
  ADDRESS_MAX_LENGTH,
  GYM_NAME_MAX_LENGTH,
  gymFormSchema,
  NEIGHBOURHOOD_MAX_LENGTH,
  type GymDetails,
  type GymFormValues,
} from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { LikelyDuplicates } from '../LikelyDuplicates';

interface GymFormProps {
  gymId: string;
  title: string;
  submitLabel: string;
  defaultValues: GymFormValues;
  isSubmitting: boolean;
  /** Calls `onSuccess` once the gym is saved, which closes the form. */
  onSubmit: (details: GymDetails, onSuccess: () => void) => void;
}

export function GymForm({
  gymId,
  defaultValues,
  onSubmit,
  ...screenProps
}: GymFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(gymFormSchema),
    defaultValues,
  });
  const [name, neighbourhood] = useWatch({ control, name: ['name', 'neighbourhood'] });
  const { leave } = useDiscardGuard(formState.isDirty);

  return (
    <FormScreen
      {...screenProps}
      onSubmit={handleSubmit((details) => onSubmit(details, () => leave()))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('gyms.fields.name')}
        characterLimit={GYM_NAME_MAX_LENGTH}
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
        label={t('gyms.fields.address')}
        characterLimit={ADDRESS_MAX_LENGTH}
      />
      <FormTextField
        control={control}
        name="coordinates"
        label={t('gyms.fields.coordinates')}
        hint={t('gyms.fields.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <LikelyDuplicates
        title={t('gyms.operator.similarGyms')}
        name={name}
        neighbourhood={neighbourhood}
        excludedGymId={gymId}
      />
    </FormScreen>
  );
}
