import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Services } from '../../lib/ports';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';

/** SQLite needs no network, and changes only through `invalidateLocalQueries`. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: Infinity,
} as const;

/** A covered screen keeps its data, and reads a change when it is focused again. */
export function useFocusedQueryOptions(): { subscribed: boolean } {
  return { subscribed: useIsFocused() };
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

/** A read from the member's training tables. A guest, who has none, gets `guestData`. */
export interface LocalQuery<T> {
  key: QueryKey;
  readData: (services: Services, uid: string) => Promise<T>;
  guestData: T;
}

export function getLocalQueryOptions<T>(
  services: Services,
  uid: string | null,
  { key, readData, guestData }: LocalQuery<T>,
): UseQueryOptions<T> {
  return {
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getLocalQueryKey(uid, key),
    queryFn: () => (uid === null ? guestData : readData(services, uid)),
  };
}

export function useLocalQuery<T>(localQuery: LocalQuery<T>): UseQueryResult<T> {
  const options = getLocalQueryOptions(useServices(), useUid(), localQuery);
  return useQuery({ ...options, ...useFocusedQueryOptions() });
}
