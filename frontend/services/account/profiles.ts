import { profileSchema, type Profile } from '@onetwo/domain/account/profile';
import { doc } from 'firebase/firestore';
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
