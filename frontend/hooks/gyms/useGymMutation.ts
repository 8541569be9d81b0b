import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { callGymFunction, type GymFunctionInputs } from '../../services/gyms/callGymFunction';
import { showToast } from '../../store/toastStore';
import { getProfileQueryKey } from '../account/useProfile';
import { useServices } from '../common/useServices';
import { getGymQueryKey } from './useGym';
import { GYM_DIRECTORY_QUERY_KEY } from './useGymDirectory';
import { GYM_QUEUE_COUNTS_QUERY_KEY } from './useGymQueueCounts';

type Name = keyof GymFunctionInputs;

/** The cached lookups that each callable makes stale. Lists follow their own listeners. */
const STALE_QUERY_KEYS: { [N in Name]?: (input: GymFunctionInputs[N]) => QueryKey[] } = {
  decideMemberships: ({ userIds }) => userIds.map(getProfileQueryKey),
  removeMember: ({ userId }) => [getProfileQueryKey(userId)],
  saveGym: ({ gymId }) => [GYM_DIRECTORY_QUERY_KEY, getGymQueryKey(gymId)],
  approveGymRequest: () => [GYM_DIRECTORY_QUERY_KEY, GYM_QUEUE_COUNTS_QUERY_KEY],
  rejectGymRequest: () => [GYM_QUEUE_COUNTS_QUERY_KEY],
  approveCoachApplication: () => [GYM_DIRECTORY_QUERY_KEY, GYM_QUEUE_COUNTS_QUERY_KEY],
  rejectCoachApplication: () => [GYM_QUEUE_COUNTS_QUERY_KEY],
  revokeCoach: ({ userId }) => [GYM_DIRECTORY_QUERY_KEY, getProfileQueryKey(userId)],
};

/** A mutation that calls the Function `gyms-{name}`, and shows `successMessage` as a toast. */
export function useGymMutation<N extends Name>(
  name: N,
  successMessage?: string,
): UseMutationResult<void, Error, GymFunctionInputs[N]> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: GymFunctionInputs[N]) => callGymFunction(services, name, input),
    onSuccess: (_result, input) => {
      if (successMessage) showToast('success', successMessage);
      for (const queryKey of STALE_QUERY_KEYS[name]?.(input) ?? []) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
