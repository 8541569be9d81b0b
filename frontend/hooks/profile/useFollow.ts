import { AppError } from '@onetwo/domain/common/errors';
import { FOLLOWING_MAX_COUNT } from '@onetwo/domain/profile/follow';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { waitForNextFrame } from '../../lib/waitForNextFrame';
import { followMember, unfollowMember } from '../../services/profile/follows';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';
import { getFollowingIdsQueryKey, useFollowingIds } from './useFollowingIds';

interface FollowChange {
  uid: string;
  followeeId: string;
  isFollowing: boolean;
}

interface FollowState {
  isFollowing: boolean;
  /** Shows the change at once, and takes it back if the write fails. */
  setFollowing: (uid: string, isFollowing: boolean) => void;
}

export function useFollow(userId: string): FollowState {
  const services = useServices();
  const queryClient = useQueryClient();
  const persister = useQueryPersister();
  const { data: followingIds = [] } = useFollowingIds();

  const mutation = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `follow:${userId}` },
    onMutate: waitForNextFrame,
    mutationFn: async ({ uid, followeeId, isFollowing }: FollowChange) => {
      if (!isFollowing) return unfollowMember(services, uid, followeeId);
      const otherFolloweeCount = followingIds.filter((id) => id !== followeeId).length;
      if (otherFolloweeCount >= FOLLOWING_MAX_COUNT)
        throw new AppError('profile.errors.followLimit');
      return followMember(services, uid, followeeId);
    },
    onSuccess: async (_data, { uid, followeeId, isFollowing }) => {
      const queryKey = getFollowingIdsQueryKey(uid);
      const updatedIds = queryClient.setQueryData<string[]>(queryKey, (ids) => {
        const otherIds = ids?.filter((id) => id !== followeeId);
        return otherIds && isFollowing ? [followeeId, ...otherIds] : otherIds;
      });
      if (updatedIds) await persister.persistQueryByKey(queryKey, queryClient);
      else await queryClient.invalidateQueries({ queryKey });
    },
  });

  // A list recycles its rows, so the pending change can belong to another member.
  const pendingChange =
    mutation.isPending && mutation.variables.followeeId === userId ? mutation.variables : null;
  return {
    isFollowing: pendingChange?.isFollowing ?? followingIds.includes(userId),
    setFollowing: (uid, isFollowing) => mutation.mutate({ uid, followeeId: userId, isFollowing }),
  };
}
