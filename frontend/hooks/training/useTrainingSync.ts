import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { deleteUnusedPhotoFiles } from '../../services/training/photoFiles';
import { syncTraining } from '../../services/training/syncTraining';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { prefetchLog } from './prefetchLog';
import { invalidateLocalQueries, restartQueries } from './useLocalQuery';

const SYNC_QUERY_KEY = ['trainingSync'];
const RETRY_INTERVAL_MS = 30_000;

function getSyncOptions(
  services: Services,
  queryClient: QueryClient,
  uid: string | null,
): UseQueryOptions<null> {
  async function runSync(memberId: string): Promise<null> {
    await syncTraining(services, memberId, () => void invalidateLocalQueries(queryClient));
    return null;
  }
  return {
    queryKey: [...SYNC_QUERY_KEY, uid],
    queryFn: uid === null ? skipToken : () => runSync(uid),
    networkMode: 'online',
    retry: 2,
  };
}

/** Syncs at launch, on reconnecting, on returning to the app, and again after a failure. */
export function useTrainingSync(): void {
  const services = useServices();
  const uid = useUid();
  const queryClient = useQueryClient();
  const { dataUpdatedAt: syncedAt } = useQuery({
    ...getSyncOptions(services, queryClient, uid),
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });

  useEffect(() => {
    if (uid !== null) prefetchLog(services, queryClient, uid);
  }, [services, queryClient, uid, syncedAt]);

  useEffect(() => {
    if (uid === null) return;
    deleteUnusedPhotoFiles(services, uid).catch((error) =>
      logError('Deleting unused photo files failed', error),
    );
  }, [services, uid]);
}

/** Whether the first sync since launch is running, so that an empty log may yet fill. */
export function useIsFirstSyncRunning(): boolean {
  const options = getSyncOptions(useServices(), useQueryClient(), useUid());
  const { isLoading, failureCount } = useQuery({ ...options, enabled: false });
  return isLoading && failureCount === 0;
}

/** Starts a sync that includes every change so far. Resolves at once while offline. */
export function requestSync(queryClient: QueryClient): Promise<void> {
  return restartQueries(queryClient, SYNC_QUERY_KEY);
}
