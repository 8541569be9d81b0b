import type { ProfileForm } from '@onetwo/domain/profile/profileForm';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateProfile } from '../../services/profile/updateProfile';
import { useServices } from '../common/useServices';

/** The session's profile listener shows the result. */
export function useUpdateProfile(
  uid: string,
): UseMutationResult<void, Error, Pick<ProfileForm, 'bio' | 'avatar'>> {
  const services = useServices();
  return useMutation({ mutationFn: (changes) => updateProfile(services, uid, changes) });
}
