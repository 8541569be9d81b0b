import {
  conversationSchema,
  readMarkerSchema,
  type Conversation,
  type ReadMarker,
} from '@onetwo/domain/messages/conversation';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { deferSubscribe, watchDocuments, type Subscribe } from '../common/documents';
import { watchPage, type LivePage } from '../common/newestPages';

const UNREAD_CONVERSATION_LIMIT = 20;

export function watchConversations(
  { firestore }: FirebaseClients,
  uid: string,
  itemCount: number,
): Subscribe<LivePage<Conversation>> {
  const conversations = query(
    collection(firestore, 'conversations'),
    where('memberIds', 'array-contains', uid),
    orderBy('lastMessageAt', 'desc'),
  );
  return watchPage(conversations, conversationSchema, itemCount);
}

export function watchUnreadConversations(
  clients: FirebaseClients,
  uid: string,
): Subscribe<Conversation[]> {
  return deferSubscribe(() => {
    const conversations = query(
      collection(clients.firestore, 'conversations'),
      where('unreadMemberIds', 'array-contains', uid),
      limit(UNREAD_CONVERSATION_LIMIT),
    );
    return watchDocuments(conversations, conversationSchema);
  });
}

export function watchReadMarkers(
  { firestore }: FirebaseClients,
  conversationId: string,
): Subscribe<ReadMarker[]> {
  const markers = collection(firestore, 'conversations', conversationId, 'readMarkers');
  return watchDocuments(markers, readMarkerSchema);
}

/**
 * `readAt` is the server time of the message that was read, so the device clock does not matter and
 * a write that waits for a connection cannot mark later messages. It therefore has no timeout.
 */
export function storeReadMarker(
  { firestore }: FirebaseClients,
  conversationId: string,
  uid: string,
  readAt: number,
): Promise<void> {
  const reference = doc(firestore, 'conversations', conversationId, 'readMarkers', uid);
  return setDoc(reference, { readAt: Timestamp.fromMillis(readAt) });
}
