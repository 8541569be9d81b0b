import { createHash } from 'node:crypto';
import type { Notification } from '@onetwo/domain/notifications/notification';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { hasBlockBetween } from '../common/blocks';
import type { BackendContext } from '../common/context';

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

  // The id is a hash, so that a uid inside `cause` does not outlive that account.
  const notificationId = createHash('sha256').update(cause).digest('hex').slice(0, 32);
  await recipientReference
    .collection('notifications')
    .doc(notificationId)
    .create({ ...content, read: false, createdAt: FieldValue.serverTimestamp() })
    .catch((error: { code?: GrpcStatus }) => {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    });
}
