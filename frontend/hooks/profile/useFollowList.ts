import { filterBlocked } from '@onetwo/domain/moderation/block';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { PageCursor } from '../../services/common/newestPages';
import {
  fetchFollowPage,
  removeFollower,
  type FollowDirection,
} from '../../services/profile/follows';
import { useServices } from '../common/useServices';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';

/** The ids of the followers or followees of `userId`. Rules allow it to members only. */
export function useFollowList(
  userId: string,
  direction: FollowDirection,
): UseInfiniteQueryResult<string[]> {
  const services = useServices();
  const blockedUserIds = useBlockedUserIds();
  return useInfiniteQuery({
    queryKey: ['followList', userId, direction],
    queryFn: ({ pageParam }) => fetchFollowPage(services, userId, direction, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 0,
    select: ({ pages }) => {
      const memberIds = pages
        .flatMap(({ items }) => items)
        .map((follow) => (direction === 'followers' ? follow.followerId : follow.followeeId));
      return filterBlocked([...new Set(memberIds)], blockedUserIds, (memberId) => memberId);
    },
  });
}

/** Takes the follower's id. */
export function useRemoveFollower(): UseMutationResult<void, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (followerId) => removeFollower(services, followerId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['followList'] }),
  });
}
