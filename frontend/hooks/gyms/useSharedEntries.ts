import type { TrainingEntry } from '@onetwo/domain/training/entry';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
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

export const MEMBER_ACTIVITY_QUERY_KEY = ['memberActivity'];

/** The rules refuse a blocked member's entries; they read as none, which does not reveal a block. */
export function useMemberActivity(userId: string): UseQueryResult<MemberActivity | null> {
  const services = useServices();
  const uid = useUid();
  const isBlocked = useBlockedUserIds().has(userId);
  return useQuery({
    queryKey: [...MEMBER_ACTIVITY_QUERY_KEY, uid, userId, isBlocked],
    queryFn:
      uid === null
        ? skipToken
        : () => (isBlocked ? null : fetchMemberActivity(services, userId, uid)),
  });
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
