import { profileSchema } from '@onetwo/domain/account/profile';
import { notificationSchema } from '@onetwo/domain/notifications/notification';
import { getNotificationPushText } from '@onetwo/domain/notifications/notificationText';
import { PUSH_CATEGORIES } from '@onetwo/domain/notifications/pushCategory';
import type { BackendContext } from '../common/context';
import { fetchDocument, parseSnapshot } from '../common/documents';
import type { DocumentChange } from '../common/triggers';
import { sendPush } from './sendPush';

/** Sends the push for a newly created in-app notification. */
export async function pushNotification(
  context: BackendContext,
  { params, before, after }: DocumentChange<{ uid: string }>,
): Promise<void> {
  const notification = parseSnapshot(after, notificationSchema);
  if (before.exists || !notification) return;
  const actor = notification.actorId
    ? await fetchDocument(context.firestore.doc(`users/${notification.actorId}`), profileSchema)
    : null;

  await sendPush(context, {
    recipientId: params.uid,
    cause: `notification:${notification.id}`,
    category: PUSH_CATEGORIES[notification.type],
    createPayload: (locale) => ({
      ...getNotificationPushText(notification, locale, actor?.nickname ?? null),
      path: notification.path,
    }),
  });
}
