import type { GymUserInput } from '@onetwo/domain/gyms/gym';
import type { Membership, MembershipApplication } from '@onetwo/domain/gyms/membership';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchMembershipApplication,
  requestMembership,
  watchMembership,
  watchMemberships,
  watchOwnPendingMemberships,
} from '../../services/gyms/memberships';
import { useUid } from '../account/useSession';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

const MEMBERSHIP_MAX_COUNT = 1000;

/** Any member may list `verified`; only the gym's coaches may list another `status`. */
export function useMemberships(
  gymId: string,
  status: Membership['status'],
  maxCount = MEMBERSHIP_MAX_COUNT,
): UseQueryResult<Membership[]> {
  const services = useServices();
  const uid = useUid();
  return useLiveQuery({
    queryKey: ['gymMemberships', uid, gymId, status, maxCount],
    subscribe: uid === null ? null : watchMemberships(services, gymId, status, maxCount),
    isPersisted: status === 'verified',
  });
}

/** `data` is null if the member has no link to the gym. Disabled for a guest. */
export function useOwnMembership(gymId: string): UseQueryResult<Membership | null> {
  const services = useServices();
  const uid = useUid();
  return useLiveQuery({
    queryKey: ['ownMembership', uid, gymId],
    subscribe: uid === null ? null : watchMembership(services, { gymId, userId: uid }),
    isPersisted: true,
  });
}

export function useOwnPendingMemberships(): UseQueryResult<Membership[]> {
  const services = useServices();
  const uid = useUid();
  return useLiveQuery({
    queryKey: ['ownPendingMemberships', uid],
    subscribe: uid === null ? null : watchOwnPendingMemberships(services, uid),
    isPersisted: true,
  });
}

function getApplicationQueryKey(readerId: string | null, ids: GymUserInput): QueryKey {
  return ['membershipApplication', readerId, ids.gymId, ids.userId];
}

/** Real names are never stored on the device. */
export function useApplicationOptions(): (
  ids: GymUserInput,
) => UseQueryOptions<MembershipApplication | null> {
  const services = useServices();
  const uid = useUid();
  return (ids) => ({
    queryKey: getApplicationQueryKey(uid, ids),
    queryFn: () => fetchMembershipApplication(services, ids),
  });
}

export function useMembershipApplication(
  ids: GymUserInput,
): UseQueryResult<MembershipApplication | null> {
  const getApplicationOptions = useApplicationOptions();
  return useQuery(getApplicationOptions(ids));
}

export function useRequestMembership(
  ids: GymUserInput,
): UseMutationResult<void, Error, MembershipApplication> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { requestIfUndetermined } = useNotificationPermission();
  return useMutation({
    mutationFn: (application: MembershipApplication) =>
      requestMembership(services, ids, application),
    onSuccess: (_result, application) => {
      queryClient.setQueryData(getApplicationQueryKey(ids.userId, ids), application);
      void requestIfUndetermined();
    },
  });
}
