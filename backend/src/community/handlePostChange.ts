import { getPostPath } from '@onetwo/domain/community/comment';
import { postSchema, type Post } from '@onetwo/domain/community/post';
import { createSearchTokens } from '@onetwo/domain/community/search';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { fetchDocument } from '../common/documents';
import { reconcileFields } from '../common/reconcileFields';
import type { DocumentChange } from '../common/triggers';
import { hideFilteredContent } from '../moderation/hideFilteredContent';
import { createNotification } from '../notifications/createNotification';
import { resolveMentions } from './resolveMentions';

function hideIfFiltered(reference: DocumentReference, post: Post): Promise<boolean> {
  const { id: targetId, authorId: ownerId, revision } = post;
  return hideFilteredContent(
    reference,
    { targetType: 'post', targetId, parentId: null, ownerId, revision },
    [post.title, post.body, ...(post.poll?.options ?? [])],
  );
}

/** Indexes a new or edited post for search, filters it, and notifies the members whom it mentions. */
export async function handlePostChange(
  context: BackendContext,
  { before, after }: DocumentChange<unknown>,
): Promise<void> {
  if (before.get('revision') === after.get('revision')) return;

  // The event can be older than the document, so the current text is read again.
  await reconcileFields(after.ref, async () => {
    const { title = '', body = '' } = (await fetchDocument(after.ref, postSchema)) ?? {};
    return {
      searchTokens: createSearchTokens(title),
      mentions: await resolveMentions(context, body),
    };
  });

  const post = await fetchDocument(after.ref, postSchema);
  if (post?.status !== 'visible' || post.authorId === null) return;
  if (await hideIfFiltered(after.ref, post)) return;
  await Promise.all(
    post.mentions.map((recipientId) =>
      createNotification(context, {
        recipientId,
        cause: `post:${post.id}`,
        type: 'mention',
        actorId: post.authorId,
        path: getPostPath(post.id),
        subject: post.title,
      }),
    ),
  );
}
