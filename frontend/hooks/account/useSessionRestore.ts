import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createQueryPersister } from '../../lib/database/queryCache';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { storedSessionProfile } from '../../services/account/profiles';
import { readSettings } from '../../services/account/settings';
import { useSessionStore } from '../../store/sessionStore';
import { useSettingsStore } from '../../store/settingsStore';
import { useServices } from '../common/useServices';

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

/** Restores the last session from SQLite, and returns whether that has ended. */
export function useSessionRestore(): boolean {
  const services = useServices();
  const queryClient = useQueryClient();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession(services, queryClient)
      .catch((error) => logError('Restoring the session failed', error))
      .then(() => setIsRestored(true));
  }, [services, queryClient]);

  return isRestored;
}
