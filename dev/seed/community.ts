import { resolveMentions } from '@onetwo/backend/community/resolveMentions';
import { HOUR_MS } from '@onetwo/domain/common/durations';
import { calculateScore } from '@onetwo/domain/community/score';
import { createSearchTokens } from '@onetwo/domain/community/search';
import type { Timestamp } from 'firebase-admin/firestore';
import { OLDER_POSTS } from './community/olderPosts';
import { RECENT_POSTS } from './community/recentPosts';
import type { SeedComment, SeedPost } from './community/seedPost';
import { getTimestampBefore, type SeedContext } from './context';

/** The test logins have liked and voted on nothing, so that they can try both. */
const BOXER_IDS = Array.from(
  { length: 24 },
  (_, index) => `boxer-${String(index + 1).padStart(2, '0')}`,
);

function seedLikes(
  context: SeedContext,
  target: { postId: string; commentId: string | null },
  likeCount: number,
): void {
  for (const uid of BOXER_IDS.slice(0, likeCount)) {
    const like = { ...target, createdAt: getTimestampBefore(context, 0) };
    context.setDocument(`users/${uid}/likes/${target.commentId ?? target.postId}`, like);
  }
}

function seedPollVotes(context: SeedContext, postId: string, voteCounts: number[]): void {
  const optionIndexes = voteCounts.flatMap((count, index) => Array<number>(count).fill(index));
  optionIndexes.forEach((optionIndex, voterIndex) => {
    const userId = BOXER_IDS[voterIndex];
    const vote = { userId, optionIndex, createdAt: getTimestampBefore(context, 0) };
    context.setDocument(`posts/${postId}/pollVotes/${userId}`, vote);
  });
}

/** Spreads the comments evenly between the post's creation and now. Returns their count. */
async function seedComments(context: SeedContext, postId: string, post: SeedPost): Promise<number> {
  const threads = post.comments ?? [];
  const totalCount = threads.reduce((sum, { replies = [] }) => sum + 1 + replies.length, 0);
  let remainingCount = totalCount;

  async function seedComment(
    id: string,
    { by, text, likeCount = 0 }: SeedComment,
    parent: { id: string; createdAt: Timestamp } | null,
  ): Promise<{ id: string; createdAt: Timestamp }> {
    const ageMs = Math.round((post.ageHours * HOUR_MS * remainingCount) / (totalCount + 1));
    const createdAt = getTimestampBefore(context, ageMs);
    remainingCount -= 1;
    context.setDocument(`posts/${postId}/comments/${id}`, {
      postId,
      parentId: parent?.id ?? null,
      authorId: by,
      body: text,
      mentions: await resolveMentions(context, text),
      likeCount,
      status: 'visible',
      threadCreatedAt: parent?.createdAt ?? createdAt,
      createdAt,
    });
    seedLikes(context, { postId, commentId: id }, likeCount);
    return { id, createdAt };
  }

  for (const [index, comment] of threads.entries()) {
    const parent = await seedComment(`${post.name}-${index + 1}`, comment, null);
    for (const [replyIndex, reply] of (comment.replies ?? []).entries()) {
      await seedComment(`${parent.id}-${replyIndex + 1}`, reply, parent);
    }
  }
  return totalCount;
}

async function seedPost(context: SeedContext, post: SeedPost): Promise<void> {
  const { by, board, title, body, likeCount, pictures = [], youtubeId, poll } = post;
  const postId = `post-${post.name}`;
  const createdAt = getTimestampBefore(context, Math.round(post.ageHours * HOUR_MS));
  const commentCount = await seedComments(context, postId, post);
  const pollVoteCounts = Object.values(poll?.votesByOption ?? {});

  context.setDocument(`posts/${postId}`, {
    authorId: by,
    board,
    title,
    body,
    photoKeys: await Promise.all(pictures.map((name) => context.uploadIllustration(by, name))),
    thumbnailKey: pictures[0] ? await context.uploadIllustration(by, pictures[0]) : null,
    hasVideo: youtubeId !== undefined,
    regionCode: post.regionCode ?? null,
    poll: poll
      ? {
          options: Object.keys(poll.votesByOption),
          endsAt: getTimestampBefore(context, -poll.remainingHours * HOUR_MS),
        }
      : null,
    pollVoteCounts,
    mentions: await resolveMentions(context, body),
    searchTokens: createSearchTokens(title),
    likeCount,
    commentCount,
    score: calculateScore(
      { likeCount, commentCount, createdAt: createdAt.toMillis() },
      context.now,
    ),
    status: post.status ?? 'visible',
    revision: 0,
    createdAt,
  });
  if (youtubeId) context.setDocument(`posts/${postId}/attachments/video`, { youtubeId });
  seedLikes(context, { postId, commentId: null }, likeCount);
  seedPollVotes(context, postId, pollVoteCounts);
}

export async function seedCommunity(context: SeedContext): Promise<void> {
  await Promise.all([...RECENT_POSTS, ...OLDER_POSTS].map((post) => seedPost(context, post)));
}
