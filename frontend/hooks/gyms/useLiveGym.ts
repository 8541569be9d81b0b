import type { Gym } from '@onetwo/domain/gyms/gym';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { watchGym } from '../../services/gyms/directory';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';
import { getGymQueryKey } from './useGym';
import { findDirectoryGym } from './useGymDirectory';

interface LiveGym {
  query: UseQueryResult<Gym | null>;
  /** The directory's copy until the server answers, so that the screen opens at once and offline. */
  gym: Gym | null | undefined;
}

export function useLiveGym(gymId: string): LiveGym {
  const services = useServices();
  const queryClient = useQueryClient();
  const query = useLiveQuery({
    queryKey: getGymQueryKey(gymId),
    subscribe: watchGym(services, gymId),
    isPersisted: true,
  });
  return {
    query,
    gym: query.data === undefined ? findDirectoryGym(queryClient, gymId) : query.data,
  };
}
