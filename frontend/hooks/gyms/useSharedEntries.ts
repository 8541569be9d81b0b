import type { TrainingEntry } from '@onetwo/domain/training/entry';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchMemberActivity,
  fetchSharedEntryPage,
  type MemberActivity,
  type SharedEntryPage,
} from '../../services/gyms/sharedEntries';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';

// None of these is stored on the device, because a coach's access can end at any time.

export function getMemberActivityQueryKey(userId: string): QueryKey {
  return ['memberActivity', userId];
}

/** The rules refuse a blocked member's entries; they read as none, which does not reveal a block. */
export function useMemberActivityOptions(): (
  userId: string,
) => UseQueryOptions<MemberActivity | null> {
  const services = useServices();
  const uid = useUid();
  const blockedUserIds = useBlockedUserIds();
  return (userId) => {
    const isBlocked = blockedUserIds.has(userId);
    return {
      queryKey: [...getMemberActivityQueryKey(userId), uid, isBlocked],
      queryFn:
        uid === null
          ? skipToken
          : () => (isBlocked ? null : fetchMemberActivity(services, userId, uid)),
    };
  };
}

export function useMemberActivity(userId: string): UseQueryResult<MemberActivity | null> {
  const getActivityOptions = useMemberActivityOptions();
  return useQuery(getActivityOptions(userId));
}

export function useSharedEntries(userId: string): UseInfiniteQueryResult<TrainingEntry[]> {
  const services = useServices();
  const isBlocked = useBlockedUserIds().has(userId);
  return useInfiniteQuery({
    queryKey: ['sharedEntries', useUid(), userId, isBlocked],
    queryFn: ({ pageParam }): SharedEntryPage | Promise<SharedEntryPage> =>
      isBlocked ? { entries: [], cursor: null } : fetchSharedEntryPage(services, userId, pageParam),
    initialPageParam: null as SharedEntryPage['cursor'],
    getNextPageParam: (page) => page.cursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    gcTime: 0,
  });
}
