import type { GymRequest, GymRequestContent } from '@onetwo/domain/gyms/requests';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchGymRequest,
  submitGymRequest,
  watchOwnGymRequests,
  watchPendingGymRequests,
} from '../../services/gyms/requests';
import { useUid } from '../account/useSession';
import { useLiveQuery } from '../common/useLiveQuery';
import { useNewDocumentId } from '../common/useNewDocumentId';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

export function useOwnGymRequests(uid: string): UseQueryResult<GymRequest[]> {
  return useLiveQuery({
    queryKey: ['ownGymRequests', uid],
    subscribe: watchOwnGymRequests(useServices(), uid),
    isPersisted: true,
  });
}

export function usePendingGymRequests(): UseQueryResult<GymRequest[]> {
  return useLiveQuery({
    queryKey: ['pendingGymRequests', useUid()],
    subscribe: watchPendingGymRequests(useServices()),
  });
}

export function useGymRequest(requestId: string): UseQueryResult<GymRequest | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['gymRequest', useUid(), requestId],
    queryFn: () => fetchGymRequest(services, requestId),
  });
}

export function useSubmitGymRequest(
  uid: string,
): UseMutationResult<void, Error, GymRequestContent> {
  const services = useServices();
  const requestId = useNewDocumentId();
  const { requestIfUndetermined } = useNotificationPermission();
  return useMutation({
    mutationFn: (content: GymRequestContent) =>
      submitGymRequest(services, requestId, { ...content, userId: uid }),
    onSuccess: () => void requestIfUndetermined(),
  });
}
