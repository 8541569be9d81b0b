import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Timer } from '@onetwo/domain/training/timer';
import { saveWorkoutAsDraft, storedTimer } from '../../services/training/timer';
import { logError } from '../../lib/logError';
import { useOwnProfile, useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { getDraftsQueryKey } from './useDrafts';
import { throwStorageError } from './useLocalMutation';

export function useLogWorkout(): UseMutationResult<void, Error, Timer> {
  const services = useServices();
  const queryClient = useQueryClient();
  const profile = useOwnProfile();
  return useMutation({
    mutationFn: (timer) => saveWorkoutAsDraft(services, profile, timer).catch(throwStorageError),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: getDraftsQueryKey(profile?.id ?? null) }),
  });
}

/** Never fails, so that the user can leave the timer even if SQLite cannot write. */
export function useDiscardWorkout(): () => void {
  const { databases } = useServices();
  const uid = useUid();
  return () => {
    storedTimer
      .delete(databases, uid)
      .catch((error) => logError('Deleting the stored timer failed', error));
  };
}
