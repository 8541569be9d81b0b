import type { Profile } from '@onetwo/domain/account/profile';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { createQueryPersister } from '../../lib/database/queryCache';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import {
  fetchOwnProfile,
  storedSessionProfile,
  watchOwnProfile,
} from '../../services/account/profiles';
import { readSettings } from '../../services/account/settings';
import { clearAccountData } from '../../services/moderation/clearAccountData';
import { useSessionStore } from '../../store/sessionStore';
import { useSettingsStore } from '../../store/settingsStore';
import { useServices } from '../common/useServices';
import { getProfileQueryKey } from './useProfile';

async function restoreSession(services: Services, queryClient: QueryClient): Promise<void> {
  const profile = await storedSessionProfile.read(services.databases, null);
  useSessionStore.setState({ profile });
  const uid = profile?.id ?? null;
  const [settings] = await Promise.all([
    readSettings(services, uid),
    // With its data in memory, the first screen renders once, complete.
    createQueryPersister(services.databases, uid).restoreQueries(queryClient),
  ]);
  useSettingsStore.setState(settings);
}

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

/**
 * Restores the last session from SQLite, then follows Firebase Authentication, which needs the
 * network to start. Returns whether the session has been restored.
 */
export function useSessionSync(): boolean {
  const services = useServices();
  const queryClient = useQueryClient();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession(services, queryClient)
      .catch((error) => logError('Restoring the session failed', error))
      .then(() => setIsRestored(true));
  }, [services, queryClient]);

  useEffect(
    () => (isRestored ? watchSession(services, queryClient) : undefined),
    [isRestored, services, queryClient],
  );

  return isRestored;
}
