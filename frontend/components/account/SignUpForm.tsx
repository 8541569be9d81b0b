import { zodResolver } from '@hookform/resolvers/zod';
import { getAgeStatus } from '@onetwo/domain/account/age';
import { createSignUpFormSchema, type SignUpFormValues } from '@onetwo/domain/account/signUp';
import { REAL_NAME_MAX_LENGTH } from '@onetwo/domain/gyms/membership';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useUid } from '../../hooks/account/useSession';
import { useSignUp } from '../../hooks/account/useSignUp';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../hooks/common/useTranslation';
import { getErrorReason } from '../../lib/errors';
import { showErrorToast, showToast } from '../../store/toastStore';
import { Checkbox } from '../common/Checkbox';
import { FieldError } from '../common/FieldError';
import { FormScreen } from '../common/FormScreen';
import { FormTextField } from '../common/FormTextField';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { NicknameField } from './NicknameField';
import { SignUpGymField } from './SignUpGymField';
import { TermsField } from './TermsField';

const EMPTY_VALUES: SignUpFormValues = {
  birthYear: '',
  isAgeConfirmed: false,
  nickname: '',
  gymId: null,
  realName: '',
  hasAcceptedTerms: false,
};

export function SignUpForm({ onUnderage }: { onUnderage: () => void }): ReactElement {
  const { t } = useTranslation();
  const [now] = useState(Date.now);
  const uid = useUid();
  const signUp = useSignUp();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createSignUpFormSchema(now)),
    defaultValues: EMPTY_VALUES,
    mode: 'onTouched',
  });
  const ageStatus = getAgeStatus(Number(useWatch({ control, name: 'birthYear' })), now);
  const hasGym = useWatch({ control, name: 'gymId' }) !== null;
  useDiscardGuard(formState.isDirty && uid === null);

  function handleRefusal(error: Error): void {
    const reason = getErrorReason(error);
    if (reason === 'account.errors.underage') onUnderage();
    else if (reason === 'account.errors.nicknameTaken') setError('nickname', { message: reason });
    else showErrorToast(error);
  }

  const submitValues = handleSubmit(
    (values) =>
      signUp
        .mutateAsync(values)
        .then(
          () => showToast('success', t('account.signUp.welcome', { nickname: values.nickname })),
          handleRefusal,
        ),
    // The terms are at the end of the form, where their error may be out of view.
    ({ hasAcceptedTerms, ...otherErrors }) => {
      if (hasAcceptedTerms && Object.keys(otherErrors).length === 0) {
        showToast('error', t('account.errors.termsRequired'));
      }
    },
  );

  return (
    <FormScreen
      title={t('account.signUp.title')}
      submitLabel={t('account.signUp.submit')}
      isSubmitting={signUp.isPending || signUp.isSuccess}
      onSubmit={ageStatus === 'underage' ? onUnderage : submitValues}
    >
      <Text variant="title">{t('account.signUp.headline')}</Text>
      <Column gap="xs">
        <FormTextField
          control={control}
          name="birthYear"
          label={t('account.signUp.birthYear')}
          placeholder={t('account.signUp.birthYearPlaceholder')}
          hint={t('account.signUp.birthYearHint')}
          inputMode="numeric"
          autoComplete="birthdate-year"
        />
        {ageStatus === 'needsConfirmation' && (
          <Controller
            control={control}
            name="isAgeConfirmed"
            render={({ field, fieldState: { error } }) => (
              <>
                <Checkbox
                  label={t('account.signUp.ageConfirmation')}
                  isChecked={field.value}
                  onChange={field.onChange}
                />
                <FieldError reason={error?.message} />
              </>
            )}
          />
        )}
      </Column>
      <Controller
        control={control}
        name="nickname"
        render={({ field, fieldState }) => (
          <NicknameField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="gymId"
        render={({ field }) => <SignUpGymField gymId={field.value} onChange={field.onChange} />}
      />
      {hasGym && (
        <FormTextField
          control={control}
          name="realName"
          label={t('gyms.membership.realName')}
          hint={t('account.signUp.realNameHint')}
          characterLimit={REAL_NAME_MAX_LENGTH}
          autoComplete="name"
        />
      )}
      <Controller
        control={control}
        name="hasAcceptedTerms"
        render={({ field, fieldState }) => (
          <TermsField
            isAccepted={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}
