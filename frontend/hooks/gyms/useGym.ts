import { DAY_MS } from '@onetwo/domain/common/durations';
import type { Gym } from '@onetwo/domain/gyms/gym';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchGym } from '../../services/gyms/directory';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';
import { findDirectoryGym, GYM_DIRECTORY_QUERY_KEY } from './useGymDirectory';

const GYM_STALE_TIME_MS = DAY_MS;

export function getGymQueryKey(gymId: string | null): QueryKey {
  return ['gym', gymId];
}

/**
 * The cached lookup of one gym, for its name. It costs at most one read a day, and none if the
 * directory was synchronized that day. `data` is null if the gym does not exist.
 */
export function useGym(gymId: string | null): UseQueryResult<Gym | null> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useQuery<Gym | null>({
    queryKey: getGymQueryKey(gymId),
    queryFn: gymId === null ? skipToken : () => fetchGym(services, gymId),
    initialData: () => findDirectoryGym(queryClient, gymId),
    initialDataUpdatedAt: () => queryClient.getQueryState(GYM_DIRECTORY_QUERY_KEY)?.dataUpdatedAt,
    persister: useQueryPersister().persisterFn,
    staleTime: GYM_STALE_TIME_MS,
  });
}
