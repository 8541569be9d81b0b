import type { ProfileForm } from '@onetwo/domain/profile/profileForm';
import { doc, updateDoc } from 'firebase/firestore';
import type { Services } from '../../lib/ports';
import { sendRequest } from '../common/request';
import { uploadThumbnail } from '../media/photos';

/** Saves the fields that the owner writes. An avatar is never large, so its thumbnail is enough. */
export async function updateProfile(
  services: Services,
  uid: string,
  { bio, avatar }: Pick<ProfileForm, 'bio' | 'avatar'>,
): Promise<void> {
  const avatarKey = avatar?.local
    ? await uploadThumbnail(services, avatar.local)
    : (avatar?.key ?? null);
  await sendRequest(() => updateDoc(doc(services.firestore, 'users', uid), { bio, avatarKey }));
}
