import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { deleteFightResult } from '../../services/profile/fightResults';
import { useServices } from '../common/useServices';
import { getFightResultsQueryKey } from './useFightResults';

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
