import type { OperatorAction, OperatorInput } from '@onetwo/domain/tournaments/operatorInputs';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { callFunction } from '../../services/common/callFunction';
import { useServices } from '../common/useServices';
import { TOURNAMENT_LISTS_QUERY_KEY } from './useTournaments';

/** Calls `tournaments-{action}`. Listeners deliver changed bouts; only the lists are refetched. */
export function useTournamentMutation<Action extends OperatorAction>(
  action: Action,
): UseMutationResult<void, Error, OperatorInput<Action>> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callFunction(services, `tournaments-${action}`, input),
    onSuccess: () => {
      if (action === 'saveTournament' || action === 'setCancelled') {
        void queryClient.invalidateQueries({ queryKey: TOURNAMENT_LISTS_QUERY_KEY });
      }
    },
  });
}
