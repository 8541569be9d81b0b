import { postSchema } from '@onetwo/domain/community/post';
import { calculateScore } from '@onetwo/domain/community/score';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';

/** A post with 10 likes falls below this after 19 days; its score is then left as it is. */
const MIN_REFRESHED_SCORE = 0.001;
/** A smaller decrease is not worth a write and the triggers that follow it. */
const MIN_RELATIVE_DECREASE = 0.02;

/** Lowers the scores of idle posts, which would otherwise keep their peak. */
export async function refreshScores({ firestore }: BackendContext, now: number): Promise<void> {
  const { docs } = await firestore
    .collection('posts')
    .where('score', '>=', MIN_REFRESHED_SCORE)
    .get();
  const writer = firestore.bulkWriter();
  const writes = docs.flatMap((snapshot) => {
    const post = parseSnapshot(snapshot, postSchema);
    if (!post) return [];
    const score = calculateScore(post, now);
    if (score > post.score * (1 - MIN_RELATIVE_DECREASE)) return [];
    return writer
      .update(snapshot.ref, { score }, { lastUpdateTime: snapshot.updateTime })
      .catch((error: { code?: GrpcStatus }) => {
        // The post changed since it was read, and a like or comment has its own recalculation.
        if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
      });
  });
  await Promise.all([...writes, writer.close()]);
}
