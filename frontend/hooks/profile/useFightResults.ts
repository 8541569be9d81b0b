import type { FightResult } from '@onetwo/domain/profile/fightResult';
import { skipToken, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchFightResults } from '../../services/profile/fightResults';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';

export function getFightResultsQueryKey(userId: string | null): QueryKey {
  return ['fightResults', userId];
}

/** A member's results, newest first. Idle while `userId` is null. */
export function useFightResults(userId: string | null): UseQueryResult<FightResult[]> {
  const services = useServices();
  return useQuery({
    queryKey: getFightResultsQueryKey(userId),
    queryFn: userId ? () => fetchFightResults(services, userId) : skipToken,
    persister: useQueryPersister().persisterFn,
  });
}
