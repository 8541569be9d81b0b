import { commentSchema, getPostPath, type Comment } from '@onetwo/domain/community/comment';
import { postSchema } from '@onetwo/domain/community/post';
import type { NotificationType } from '@onetwo/domain/notifications/notification';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { fetchDocument } from '../common/documents';
import { reconcileFields } from '../common/reconcileFields';
import type { DocumentChange } from '../common/triggers';
import { hideFilteredContent } from '../moderation/hideFilteredContent';
import { createNotification } from '../notifications/createNotification';
import { recountPost } from './counts';
import { resolveMentions } from './resolveMentions';

async function notifyOfComment(context: BackendContext, comment: Comment): Promise<void> {
  const postReference = context.firestore.doc(`posts/${comment.postId}`);
  const [post, parent] = await Promise.all([
    fetchDocument(postReference, postSchema),
    comment.parentId === null
      ? null
      : fetchDocument(postReference.collection('comments').doc(comment.parentId), commentSchema),
  ]);
  if (post?.status !== 'visible') return;

  // A member with several reasons gets one notification: the last, most specific one.
  const typesByRecipientId = new Map<string, NotificationType>();
  if (post.authorId) typesByRecipientId.set(post.authorId, 'comment');
  if (parent?.authorId) typesByRecipientId.set(parent.authorId, 'reply');
  for (const uid of comment.mentions) typesByRecipientId.set(uid, 'mention');

  await Promise.all(
    [...typesByRecipientId].map(([recipientId, type]) =>
      createNotification(context, {
        recipientId,
        cause: `comment:${post.id}/${comment.id}`,
        type,
        actorId: comment.authorId,
        path: getPostPath(post.id, comment.id),
        subject: post.title,
      }),
    ),
  );
}

function hideIfFiltered(reference: DocumentReference, comment: Comment): Promise<boolean> {
  const { id: targetId, postId: parentId, authorId: ownerId } = comment;
  return hideFilteredContent(
    reference,
    { targetType: 'comment', targetId, parentId, ownerId, revision: 0 },
    [comment.body],
  );
}

/** Filters a new comment, resolves its mentions and notifies; recounts when a status changes. */
export async function handleCommentChange(
  context: BackendContext,
  { params, before, after }: DocumentChange<{ postId: string }>,
): Promise<void> {
  if (before.get('status') === after.get('status')) return;

  if (!before.exists) {
    await reconcileFields(after.ref, async () => {
      const { body = '' } = (await fetchDocument(after.ref, commentSchema)) ?? {};
      return { mentions: await resolveMentions(context, body) };
    });
    const comment = await fetchDocument(after.ref, commentSchema);
    if (comment?.status === 'visible' && comment.authorId) {
      const isFiltered = await hideIfFiltered(after.ref, comment);
      if (!isFiltered) await notifyOfComment(context, comment);
    }
  }
  // Last, because the app reloads the comments when the count changes and needs the mentions.
  await recountPost(context, params.postId);
}
