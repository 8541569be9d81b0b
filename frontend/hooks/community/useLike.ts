import { getLikeTargetId, type LikeTarget } from '@onetwo/domain/community/like';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { FirebaseClients } from '../../lib/ports';
import { waitForNextFrame } from '../../lib/waitForNextFrame';
import { fetchLikedIds, saveLike } from '../../services/community/likes';
import { requireMember } from '../../store/signInPromptStore';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';

/** What a tap shows at once. A trigger recounts later, so `count` stands in for `serverCount`. */
interface LikePrediction {
  isLiked: boolean;
  serverCount: number;
  count: number;
}

interface LikeState {
  /** Whether the server has the like. Undefined until it has been looked up. */
  isStored?: boolean;
  prediction?: LikePrediction;
}

/** By target id. */
type LikeStates = Record<string, LikeState | undefined>;

function getLikesQueryKey(uid: string | null): QueryKey {
  return ['likes', uid];
}

function getLikeState(queryClient: QueryClient, uid: string, targetId: string): LikeState {
  return queryClient.getQueryData<LikeStates>(getLikesQueryKey(uid))?.[targetId] ?? {};
}

function updateLikeStates(
  queryClient: QueryClient,
  uid: string,
  changes: [targetId: string, change: LikeState][],
): void {
  queryClient.setQueryData<LikeStates>(getLikesQueryKey(uid), (states) => ({
    ...states,
    ...Object.fromEntries(changes.map(([id, change]) => [id, { ...states?.[id], ...change }])),
  }));
}

/** Looks up a whole list's likes with one query, instead of one read for each row. */
export function useLikeLookup(targetIds: string[]): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const uid = useUid();

  async function lookUpLikes(memberId: string): Promise<null> {
    const isUnknown = (id: string): boolean =>
      getLikeState(queryClient, memberId, id).isStored === undefined;
    const likedIds = await fetchLikedIds(services, memberId, targetIds.filter(isUnknown));
    // Filtered again, because a like saved during the request is newer than its result.
    updateLikeStates(
      queryClient,
      memberId,
      targetIds.filter(isUnknown).map((id) => [id, { isStored: likedIds.includes(id) }]),
    );
    return null;
  }

  useQuery({
    queryKey: ['likeLookup', uid, targetIds],
    queryFn: uid && targetIds.length > 0 ? () => lookUpLikes(uid) : skipToken,
    gcTime: 0,
  });
}

interface LikeChange {
  uid: string;
  target: LikeTarget;
  prediction: LikePrediction;
}

function updateLikeState(queryClient: QueryClient, change: LikeChange, state: LikeState): void {
  updateLikeStates(queryClient, change.uid, [[getLikeTargetId(change.target), state]]);
}

async function sendLikeChange(
  clients: FirebaseClients,
  queryClient: QueryClient,
  change: LikeChange,
): Promise<void> {
  const { uid, target, prediction } = change;
  const targetId = getLikeTargetId(target);
  // After a sign-in, or before the lookup ends, the like may exist and be counted already.
  const isCounted =
    getLikeState(queryClient, uid, targetId).isStored === undefined &&
    (await fetchLikedIds(clients, uid, [targetId])).length > 0;
  if (isCounted) {
    updateLikeState(queryClient, change, { isStored: true, prediction: undefined });
    return;
  }
  await saveLike(clients, uid, target, prediction.isLiked);
  updateLikeState(queryClient, change, { isStored: prediction.isLiked });
}

/** One target's like. `toggleLike` responds at once and rolls back if the write fails. */
export function useLike(
  target: LikeTarget,
  serverCount: number,
): { isLiked: boolean; likeCount: number; toggleLike: () => void } {
  const services = useServices();
  const queryClient = useQueryClient();
  const targetId = getLikeTargetId(target);
  const { data: shown } = useQuery({
    queryKey: getLikesQueryKey(useUid()),
    queryFn: skipToken,
    select: (states: LikeStates) => {
      const { isStored = false, prediction } = states[targetId] ?? {};
      return {
        isLiked: prediction?.isLiked ?? isStored,
        likeCount: prediction?.serverCount === serverCount ? prediction.count : serverCount,
      };
    },
    gcTime: Infinity,
  });
  const { isLiked, likeCount } = shown ?? { isLiked: false, likeCount: serverCount };

  // A list reuses this hook for other rows, so a mutation reads only its own variables.
  const { mutate } = useMutation({
    mutationFn: (change: LikeChange) => sendLikeChange(services, queryClient, change),
    // One target's writes run in the order of the taps.
    scope: { id: `like:${targetId}` },
    onMutate: async (change) => {
      updateLikeState(queryClient, change, { prediction: change.prediction });
      await waitForNextFrame();
    },
    onError: (_error, change) => updateLikeState(queryClient, change, { prediction: undefined }),
  });

  function toggleLike(): void {
    const count = Math.max(0, likeCount + (isLiked ? -1 : 1));
    const prediction = { isLiked: !isLiked, serverCount, count };
    requireMember((uid) => mutate({ uid, target, prediction }));
  }

  return { isLiked, likeCount, toggleLike };
}
