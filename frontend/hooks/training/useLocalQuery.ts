import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Services } from '../../lib/ports';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';

/** SQLite needs no network, and changes only through `invalidateLocalQueries`. */
export const LOCAL_QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity } as const;

/** A covered screen keeps its data, and reads a change when it is focused again. */
export function useFocusedQueryOptions(): { subscribed: boolean; gcTime: number } {
  return { subscribed: useIsFocused(), gcTime: Infinity };
}

/** Invalidation alone would join a first fetch that began before the change. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function getLocalQueryKey(uid: string | null, key: QueryKey): QueryKey {
  return ['trainingLog', uid, ...key];
}

export async function invalidateLocalQueries(queryClient: QueryClient): Promise<void> {
  await restartQueries(queryClient, ['trainingLog']);
}

/** Reads from the member's training tables. A guest, who has none, gets `guestData`. */
export function useLocalQuery<T>(
  key: QueryKey,
  readData: (services: Services, uid: string) => Promise<T>,
  guestData: T,
): UseQueryResult<T> {
  const services = useServices();
  const uid = useUid();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    ...useFocusedQueryOptions(),
    queryKey: getLocalQueryKey(uid, key),
    queryFn: () => (uid === null ? guestData : readData(services, uid)),
  });
}
