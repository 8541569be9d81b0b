import { createSearchTokens } from '@onetwo/domain/community/search';
import { maskNickname } from '@onetwo/domain/moderation/accountDeletion';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { BackendContext } from '../../common/context';
import { replaceNotificationSubjects } from '../../community/replaceNotificationSubjects';
import { tombstoneComment, tombstonePost } from '../../community/tombstones';
import { createAccountQueries } from '../accountQueries';
import type { DeletionJob } from './deletionJob';
import { drainQuery } from './drainQuery';

/** Hidden and removed content is deleted either way, because nobody could read it any more. */
function keepsText(job: DeletionJob, content: QueryDocumentSnapshot): boolean {
  return !job.deletesContent && content.get('status') === 'visible';
}

async function anonymizePost(
  context: BackendContext,
  job: DeletionJob,
  post: QueryDocumentSnapshot,
): Promise<void> {
  const title = keepsText(job, post) ? maskNickname(post.get('title'), job.nickname) : '';
  if (title !== post.get('title'))
    await replaceNotificationSubjects(context.firestore, post.id, title);
  if (!keepsText(job, post)) {
    await tombstonePost(context, post.id);
    await post.ref.update({ authorId: null });
    return;
  }

  const pollOptions: string[] | undefined = post.get('poll.options');
  await post.ref.collection('attachments').doc('video').delete();
  await post.ref.update({
    authorId: null,
    title,
    searchTokens: createSearchTokens(title),
    body: maskNickname(post.get('body'), job.nickname),
    ...(pollOptions && {
      'poll.options': pollOptions.map((option) => maskNickname(option, job.nickname)),
    }),
    photoKeys: [],
    thumbnailKey: null,
    hasVideo: false,
    regionCode: null,
  });
}

async function anonymizeComment(
  context: BackendContext,
  job: DeletionJob,
  comment: QueryDocumentSnapshot,
): Promise<void> {
  if (keepsText(job, comment)) {
    await comment.ref.update({
      authorId: null,
      body: maskNickname(comment.get('body'), job.nickname),
    });
    return;
  }
  await tombstoneComment(context, comment.get('postId'), comment.id);
  await comment.ref.update({ authorId: null });
}

/** Anonymizes the member's posts and comments, or deletes them if the member asked for that. */
export async function anonymizeContent(context: BackendContext, job: DeletionJob): Promise<void> {
  const { posts, comments } = createAccountQueries(context.firestore, job.id);
  await drainQuery(posts, (post) => anonymizePost(context, job, post));
  await drainQuery(comments, (comment) => anonymizeComment(context, job, comment));
}
