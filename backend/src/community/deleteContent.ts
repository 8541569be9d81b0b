import type { Profile } from '@onetwo/domain/account/profile';
import { AppError } from '@onetwo/domain/common/errors';
import type { BackendContext } from '../common/context';
import { replaceNotificationSubjects } from './replaceNotificationSubjects';
import { tombstoneComment, tombstonePost } from './tombstones';

async function requireAuthor(context: BackendContext, path: string, uid: string): Promise<void> {
  const snapshot = await context.firestore.doc(path).get();
  if (!snapshot.exists) throw new AppError('common.errors.notFound');
  if (snapshot.get('authorId') !== uid) throw new AppError('common.errors.forbidden');
}

export async function deletePost(
  context: BackendContext,
  { postId }: { postId: string },
  caller: Profile,
): Promise<void> {
  await requireAuthor(context, `posts/${postId}`, caller.id);
  await tombstonePost(context, postId);
  await replaceNotificationSubjects(context.firestore, postId, '');
}

export async function deleteComment(
  context: BackendContext,
  { postId, commentId }: { postId: string; commentId: string },
  caller: Profile,
): Promise<void> {
  await requireAuthor(context, `posts/${postId}/comments/${commentId}`, caller.id);
  await tombstoneComment(context, postId, commentId);
}
