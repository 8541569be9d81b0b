import type { Notification } from '@onetwo/domain/notifications/notification';
import { FieldValue } from 'firebase-admin/firestore';
import { hasBlockBetween } from '../common/blocks';
import type { BackendContext } from '../common/context';
import { createOnce } from './createOnce';

interface NotificationRequest extends Pick<Notification, 'type' | 'actorId' | 'path' | 'subject'> {
  recipientId: string;
  /** Identifies the cause, such as `comment:{commentId}`. One cause notifies a recipient once. */
  cause: string;
}

/** Writes the in-app record, unless the actor is the recipient or either has blocked the other. */
export async function createNotification(
  context: BackendContext,
  { recipientId, cause, ...content }: NotificationRequest,
): Promise<void> {
  if (content.actorId === recipientId) return;
  if (content.actorId && (await hasBlockBetween(context, content.actorId, recipientId))) return;
  const recipientReference = context.firestore.doc(`users/${recipientId}`);
  if (!(await recipientReference.get()).exists) return;

  await createOnce(recipientReference.collection('notifications'), cause, {
    ...content,
    read: false,
    createdAt: FieldValue.serverTimestamp(),
  });
}
