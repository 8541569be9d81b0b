import type { Profile } from '@onetwo/domain/account/profile';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { useEffect } from 'react';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import {
  fetchOwnProfile,
  storedSessionProfile,
  watchOwnProfile,
} from '../../services/account/profiles';
import { clearAccountData } from '../../services/moderation/clearAccountData';
import { useSessionStore } from '../../store/sessionStore';
import { useServices } from '../common/useServices';
import { getProfileQueryKey } from './useProfile';

function setSessionProfile(
  { databases }: Services,
  queryClient: QueryClient,
  profile: Profile | null,
): void {
  useSessionStore.setState({ profile, needsSignUp: false });
  if (profile) queryClient.setQueryData(getProfileQueryKey(profile.id), profile);
  const storing = profile
    ? storedSessionProfile.write(databases, null, profile)
    : storedSessionProfile.delete(databases, null);
  storing.catch((error) => logError('Storing the session profile failed', error));
}

/** Unsynced entries are lost with the database, so only the server's answer may delete it. */
async function clearAccountIfDeleted(services: Services, uid: string): Promise<void> {
  const isDeleted = await fetchOwnProfile(services, uid).then(
    (profile) => profile === null,
    () => false,
  );
  if (isDeleted) await clearAccountData(services, uid);
}

function watchSession(services: Services, queryClient: QueryClient): () => void {
  let stopProfileListener: (() => void) | undefined;

  async function handleMissingProfile(uid: string): Promise<void> {
    const wasMember = useSessionStore.getState().profile?.id === uid;
    if (wasMember) await signOut(services.auth);
    else useSessionStore.setState({ needsSignUp: true });
  }

  const stopAuthListener = onAuthStateChanged(services.auth, (user) => {
    stopProfileListener?.();
    const sessionUid = useSessionStore.getState().profile?.id;
    if (user === null || user.uid !== sessionUid) {
      setSessionProfile(services, queryClient, null);
      // Firebase also ends the session of an account that was deleted while the app was closed.
      if (sessionUid !== undefined) {
        clearAccountIfDeleted(services, sessionUid).catch((error) =>
          logError(`Clearing the data of account ${sessionUid} failed`, error),
        );
      }
    }
    if (user === null) return;
    stopProfileListener = watchOwnProfile(services, user.uid)(
      (profile) => {
        if (profile) setSessionProfile(services, queryClient, profile);
        else handleMissingProfile(user.uid).catch((error) => logError('Sign-out failed', error));
      },
      (error) => logError('The profile listener failed', error),
    );
  });

  return () => {
    stopAuthListener();
    stopProfileListener?.();
  };
}

/** Keeps the restored session equal to Firebase Authentication's, which needs the network. */
export function useSessionSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => watchSession(services, queryClient), [services, queryClient]);
}
