import { MINUTE_MS } from '@onetwo/domain/common/durations';
import { likeTargetSchema, type LikeTarget } from '@onetwo/domain/community/like';
import { postSchema } from '@onetwo/domain/community/post';
import { calculateScore } from '@onetwo/domain/community/score';
import type { BackendContext } from '../common/context';
import { countDocuments, fetchDocument, parseSnapshot } from '../common/documents';
import { reconcileFields } from '../common/reconcileFields';
import type { DocumentChange } from '../common/triggers';

function countLikes({ firestore }: BackendContext, target: LikeTarget): Promise<number> {
  return countDocuments(
    firestore
      .collectionGroup('likes')
      .where('postId', '==', target.postId)
      .where('commentId', '==', target.commentId),
  );
}

/** Recounts a post's likes and visible comments, and recalculates its score. */
export async function recountPost(context: BackendContext, postId: string): Promise<void> {
  const reference = context.firestore.doc(`posts/${postId}`);
  const post = await fetchDocument(reference, postSchema);
  if (!post || post.status === 'deleted') return;
  await reconcileFields(reference, async () => {
    const [likeCount, commentCount] = await Promise.all([
      countLikes(context, { postId, commentId: null }),
      countDocuments(reference.collection('comments').where('status', '==', 'visible')),
    ]);
    // With whole minutes, concurrent triggers calculate the same score and stop rewriting it.
    const now = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    const score = calculateScore({ likeCount, commentCount, createdAt: post.createdAt }, now);
    return { likeCount, commentCount, score };
  });
}

export async function handleLikeChange(
  context: BackendContext,
  { before, after }: DocumentChange<unknown>,
): Promise<void> {
  const target = parseSnapshot(after.exists ? after : before, likeTargetSchema);
  if (!target) return;
  if (target.commentId === null) {
    await recountPost(context, target.postId);
    return;
  }
  const reference = context.firestore.doc(`posts/${target.postId}/comments/${target.commentId}`);
  await reconcileFields(reference, async () => ({ likeCount: await countLikes(context, target) }));
}

export async function handlePollVoteChange(
  { firestore }: BackendContext,
  { params }: DocumentChange<{ postId: string }>,
): Promise<void> {
  const reference = firestore.doc(`posts/${params.postId}`);
  const poll = (await fetchDocument(reference, postSchema))?.poll;
  if (!poll) return;
  const votes = reference.collection('pollVotes');
  await reconcileFields(reference, async () => ({
    pollVoteCounts: await Promise.all(
      poll.options.map((_, index) => countDocuments(votes.where('optionIndex', '==', index))),
    ),
  }));
}
