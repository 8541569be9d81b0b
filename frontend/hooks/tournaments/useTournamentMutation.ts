import type { OperatorAction, OperatorInput } from '@onetwo/domain/tournaments/operatorInputs';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { callTournamentFunction } from '../../services/tournaments/callTournamentFunction';
import { showToast } from '../../store/toastStore';
import { useServices } from '../common/useServices';
import { useTranslation } from '../common/useTranslation';
import { TOURNAMENT_LISTS_QUERY_KEY } from './useTournaments';

/** Calls `tournaments-{action}`. Listeners deliver changed bouts; only the lists are refetched. */
export function useTournamentMutation<Action extends OperatorAction>(
  action: Action,
): UseMutationResult<void, Error, OperatorInput<Action>> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callTournamentFunction(services, action, input),
    onSuccess: () => {
      showToast('success', t(`tournaments.operator.done.${action as OperatorAction}`));
      if (action === 'saveTournament' || action === 'setCancelled') {
        void queryClient.invalidateQueries({ queryKey: TOURNAMENT_LISTS_QUERY_KEY });
      }
    },
  });
}
