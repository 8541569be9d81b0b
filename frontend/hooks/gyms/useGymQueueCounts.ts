import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchGymQueueCounts, type GymQueueCounts } from '../../services/gyms/requests';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';

export const GYM_QUEUE_COUNTS_QUERY_KEY = ['gymQueueCounts'];

/** How many gym requests and coach applications await an operator. */
export function useGymQueueCounts(): UseQueryResult<GymQueueCounts> {
  const services = useServices();
  return useQuery({
    queryKey: [...GYM_QUEUE_COUNTS_QUERY_KEY, useUid()],
    queryFn: () => fetchGymQueueCounts(services),
    staleTime: 0,
  });
}
