import { postSchema } from '@onetwo/domain/community/post';
import { calculateScore } from '@onetwo/domain/community/score';
import { GrpcStatus, type BulkWriter, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';

/** A post with 10 likes falls below this after 19 days; its score is then left as it is. */
const MIN_REFRESHED_SCORE = 0.001;
/** A smaller decrease is not worth a write and the triggers that follow it. */
const MIN_RELATIVE_DECREASE = 0.02;
export const SCORE_PAGE_SIZE = 500;

const scoreFieldsSchema = postSchema.pick({
  likeCount: true,
  commentCount: true,
  score: true,
  createdAt: true,
});

async function lowerScore(
  writer: BulkWriter,
  snapshot: QueryDocumentSnapshot,
  now: number,
): Promise<void> {
  const post = parseSnapshot(snapshot, scoreFieldsSchema);
  if (!post) return;
  const score = calculateScore(post, now);
  if (score > post.score * (1 - MIN_RELATIVE_DECREASE)) return;
  await writer
    .update(snapshot.ref, { score }, { lastUpdateTime: snapshot.updateTime })
    .catch((error: { code?: GrpcStatus }) => {
      // The post changed since it was read, and a like or comment has its own recalculation.
      if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    });
}

/** Lowers the scores of idle posts, which would otherwise keep their peak. */
export async function refreshScores({ firestore }: BackendContext, now: number): Promise<void> {
  // In ascending order, a lowered post moves behind the cursor and is not read twice.
  const firstPage = firestore
    .collection('posts')
    .where('score', '>=', MIN_REFRESHED_SCORE)
    .orderBy('score')
    .select(...Object.keys(scoreFieldsSchema.shape))
    .limit(SCORE_PAGE_SIZE);
  const writer = firestore.bulkWriter();
  let { docs } = await firstPage.get();
  while (docs.length > 0) {
    await Promise.all([...docs.map((post) => lowerScore(writer, post, now)), writer.flush()]);
    ({ docs } = await firstPage.startAfter(docs.at(-1)).get());
  }
  await writer.close();
}
