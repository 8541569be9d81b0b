import type { FightResult } from '@onetwo/domain/profile/fightResult';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deleteFightResult,
  fetchFightResults,
  saveFightResult,
} from '../../services/profile/fightResults';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';

function getFightResultsQueryKey(userId: string | null): QueryKey {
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

/** Creates or replaces a result. The caller chooses `result.id` and reuses it on a retry. */
export function useSaveFightResult(): UseMutationResult<
  void,
  Error,
  { uid: string; result: FightResult }
> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ uid, result }) => saveFightResult(services, uid, result),
    onSuccess: (_data, { uid }) =>
      queryClient.invalidateQueries({ queryKey: getFightResultsQueryKey(uid) }),
  });
}

export function useDeleteFightResult(): UseMutationResult<
  void,
  Error,
  { uid: string; resultId: string }
> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ uid, resultId }) => deleteFightResult(services, uid, resultId),
    onSuccess: (_data, { uid }) =>
      queryClient.invalidateQueries({ queryKey: getFightResultsQueryKey(uid) }),
  });
}
