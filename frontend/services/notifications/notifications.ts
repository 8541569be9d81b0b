import { notificationSchema, type Notification } from '@onetwo/domain/notifications/notification';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import {
  deferSubscribe,
  fetchSnapshots,
  watchDocuments,
  type Subscribe,
} from '../common/documents';
import { watchPage, type LivePage } from '../common/newestPages';
import { sendRequest } from '../common/request';

/** The badge shows "99+" from here on. */
const UNREAD_NOTIFICATION_LIMIT = 100;
const BATCH_SIZE = 400;

function getNotifications({ firestore }: FirebaseClients, uid: string): CollectionReference {
  return collection(firestore, 'users', uid, 'notifications');
}

function queryUnread(clients: FirebaseClients, uid: string): Query {
  return query(getNotifications(clients, uid), where('read', '==', false));
}

export function watchNotifications(
  clients: FirebaseClients,
  uid: string,
  itemCount: number,
): Subscribe<LivePage<Notification>> {
  const notifications = query(getNotifications(clients, uid), orderBy('createdAt', 'desc'));
  return watchPage(notifications, notificationSchema, itemCount);
}

export function watchUnreadNotifications(
  clients: FirebaseClients,
  uid: string,
): Subscribe<Notification[]> {
  return deferSubscribe(() => {
    const notifications = query(queryUnread(clients, uid), limit(UNREAD_NOTIFICATION_LIMIT));
    return watchDocuments(notifications, notificationSchema);
  });
}

/** Has no timeout: while offline, Firestore holds the write until it reconnects. */
export function markNotificationRead(
  clients: FirebaseClients,
  uid: string,
  notificationId: string,
): Promise<void> {
  return updateDoc(doc(getNotifications(clients, uid), notificationId), { read: true });
}

async function markQueryRead(unreadQuery: Query): Promise<void> {
  for (;;) {
    const snapshots = await fetchSnapshots(query(unreadQuery, limit(BATCH_SIZE)));
    const batch = writeBatch(unreadQuery.firestore);
    snapshots.forEach(({ ref }) => batch.update(ref, { read: true }));
    await sendRequest(() => batch.commit());
    if (snapshots.length < BATCH_SIZE) return;
  }
}

export function markAllNotificationsRead(clients: FirebaseClients, uid: string): Promise<void> {
  return markQueryRead(queryUnread(clients, uid));
}

/** Marks the notifications that open `path`, which is all that a tapped push identifies. */
export function markPathRead(clients: FirebaseClients, uid: string, path: string): Promise<void> {
  return markQueryRead(query(queryUnread(clients, uid), where('path', '==', path)));
}
