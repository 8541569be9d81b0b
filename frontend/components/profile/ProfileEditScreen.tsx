import { zodResolver } from '@hookform/resolvers/zod';
import type { Profile } from '@onetwo/domain/account/profile';
import { toDraftPhoto, type DraftPhoto } from '@onetwo/domain/media/photo';
import {
  BIO_MAX_LENGTH,
  profileFormSchema,
  type ProfileForm,
} from '@onetwo/domain/profile/profileForm';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useChangeNickname } from '../../hooks/account/useChangeNickname';
import { useOwnProfile } from '../../hooks/account/useSession';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useServices } from '../../hooks/common/useServices';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { getErrorReason } from '../../lib/errors';
import { deleteLocalPhoto } from '../../services/media/photos';
import { showToast } from '../../store/toastStore';
import { NicknameField } from '../account/NicknameField';
import { FormScreen } from '../common/FormScreen';
import { FormTextField } from '../common/FormTextField';
import { MemberGate } from '../common/MemberGate';
import { AvatarField } from './AvatarField';

function ProfileEditor({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const changeNickname = useChangeNickname();
  const updateProfile = useUpdateProfile(profile.id);
  const { control, handleSubmit, setError, formState } = useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      nickname: profile.nickname,
      bio: profile.bio,
      avatar: profile.avatarKey === null ? null : toDraftPhoto(profile.avatarKey),
    },
  });
  const { field: nickname, fieldState: nicknameState } = useController({
    control,
    name: 'nickname',
  });
  const { field: avatar } = useController({ control, name: 'avatar' });

  function deletePickedAvatar(): void {
    if (avatar.value?.local) void deleteLocalPhoto(services, avatar.value.local);
  }
  const { leave } = useDiscardGuard(formState.isDirty, deletePickedAvatar);

  function changeAvatar(nextAvatar: DraftPhoto | null): void {
    deletePickedAvatar();
    avatar.onChange(nextAvatar);
  }

  function finishSave(): void {
    deletePickedAvatar();
    showToast('success', t('profile.edit.saved'));
    leave();
  }

  function submitForm(form: ProfileForm): void {
    const saveOwnFields = (): void => updateProfile.mutate(form, { onSuccess: finishSave });
    if (form.nickname === profile.nickname) {
      saveOwnFields();
      return;
    }
    // The nickname goes first, because it is the part that the server may refuse.
    changeNickname.mutate(form.nickname, {
      onSuccess: saveOwnFields,
      onError: (error) => setError('nickname', { message: getErrorReason(error) }),
    });
  }

  return (
    <FormScreen
      title={t('profile.edit.title')}
      submitLabel={t('common.actions.save')}
      onSubmit={handleSubmit(submitForm)}
      isSubmitting={changeNickname.isPending || updateProfile.isPending}
    >
      <AvatarField value={avatar.value} onChange={changeAvatar} />
      <NicknameField
        value={nickname.value}
        onChangeText={nickname.onChange}
        error={nicknameState.error?.message}
      />
      <FormTextField
        control={control}
        name="bio"
        multiline
        label={t('profile.edit.bio')}
        placeholder={t('profile.edit.bioPlaceholder')}
        characterLimit={BIO_MAX_LENGTH}
      />
    </FormScreen>
  );
}

export function ProfileEditScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  return (
    <MemberGate title={t('profile.edit.title')}>
      {(uid) => profile && <ProfileEditor key={uid} profile={profile} />}
    </MemberGate>
  );
}
