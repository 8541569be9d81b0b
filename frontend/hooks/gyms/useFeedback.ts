import type { Feedback } from '@onetwo/domain/gyms/feedback';
import type { TrainingEntry } from '@onetwo/domain/training/entry';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createFeedback, deleteFeedback, watchFeedback } from '../../services/gyms/feedback';
import { useUid } from '../account/useSession';
import { useLiveQuery } from '../common/useLiveQuery';
import { useRepeatableCreation } from '../common/useRepeatableCreation';
import { useServices } from '../common/useServices';
import { getMemberActivityQueryKey } from './useSharedEntries';

/** All feedback for the entry's owner, and a coach's own for a coach. */
export function useFeedback(entryId: string, ownerId: string): UseQueryResult<Feedback[]> {
  const uid = useUid();
  return useLiveQuery({
    queryKey: ['feedback', uid, entryId],
    subscribe: watchFeedback(useServices(), entryId, uid === ownerId ? null : uid),
    isPersisted: true,
  });
}

export function useCreateFeedback(
  entry: TrainingEntry,
  coachId: string,
): UseMutationResult<string, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  const runCreation = useRepeatableCreation();
  return useMutation({
    mutationFn: (body: string) =>
      runCreation({ body }, (id) =>
        createFeedback(services, entry.id, { id, coachId, entryOwnerId: entry.userId, body }),
      ),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: getMemberActivityQueryKey(entry.userId) }),
  });
}

export function useDeleteFeedback(entryId: string): UseMutationResult<void, Error, Feedback> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => deleteFeedback(services, entryId, id),
    onSuccess: (_result, { entryOwnerId }) =>
      void queryClient.invalidateQueries({ queryKey: getMemberActivityQueryKey(entryOwnerId) }),
  });
}
