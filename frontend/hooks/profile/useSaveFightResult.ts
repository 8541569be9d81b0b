import type { FightResult } from '@onetwo/domain/profile/fightResult';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { saveFightResult } from '../../services/profile/fightResults';
import { useServices } from '../common/useServices';
import { getFightResultsQueryKey } from './useFightResults';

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
