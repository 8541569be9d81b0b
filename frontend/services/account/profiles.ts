import { profileSchema, type Profile } from '@onetwo/domain/account/profile';
import { doc } from 'firebase/firestore';
import * as z from 'zod';
import { defineStoredValue } from '../../lib/database/storedValues';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocument, watchDocument, type Subscribe } from '../common/documents';

/** The signed-in member, kept in the device database so that a launch needs no network. */
export const storedSessionProfile = defineStoredValue('sessionProfile', profileSchema);

export function fetchProfile({ firestore }: FirebaseClients, uid: string): Promise<Profile | null> {
  return fetchDocument(doc(firestore, 'users', uid), profileSchema);
}

export function watchProfile(
  { firestore }: FirebaseClients,
  uid: string,
): Subscribe<Profile | null> {
  return watchDocument(doc(firestore, 'users', uid), profileSchema);
}

/** Tells a malformed profile from a missing one (null), which alone means a deleted account. */
const ownProfileSchema = z.union([
  profileSchema,
  z.unknown().transform(() => 'malformed' as const),
]);

/** Resolves with null only if the server has no such document. Rejects for a malformed one. */
export async function fetchOwnProfile(
  { firestore }: FirebaseClients,
  uid: string,
): Promise<Profile | null> {
  const profile = await fetchDocument(doc(firestore, 'users', uid), ownProfileSchema);
  if (profile === 'malformed') throw new Error(`The profile users/${uid} is malformed`);
  return profile;
}

/** Delivers null only if the server has no such document. Skips a malformed version. */
export function watchOwnProfile(
  { firestore }: FirebaseClients,
  uid: string,
): Subscribe<Profile | null> {
  const subscribe = watchDocument(doc(firestore, 'users', uid), ownProfileSchema);
  return (onData, onError) =>
    subscribe((profile) => {
      if (profile !== 'malformed') onData(profile);
    }, onError);
}
