import { AppError } from '@onetwo/domain/common/errors';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { invalidateLocalQueries } from './useLocalQuery';
import { requestSync } from './useTrainingSync';

/** Throws a failure of SQLite as an error that tells the user what to check. */
export function throwStorageError(error: unknown): never {
  if (error instanceof AppError) throw error;
  logError('Writing training data failed', error);
  throw new AppError('training.errors.storage');
}

/** Writes to the member's training tables, then refreshes the screens and starts a sync. */
export function useLocalMutation<Input = void, Output = void>(
  writeData: (services: Services, uid: string, input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  const uid = useUid();
  return useMutation({
    mutationFn: async (input) => {
      if (uid === null) throw new AppError('common.errors.signInRequired');
      return writeData(services, uid, input).catch(throwStorageError);
    },
    onSuccess: () => {
      void invalidateLocalQueries(queryClient);
      void requestSync(queryClient);
    },
  });
}
