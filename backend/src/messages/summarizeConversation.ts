import { isDeepStrictEqual } from 'node:util';
import {
  getMemberIds,
  getPeerId,
  UNREAD_MESSAGE_MAX_COUNT,
} from '@onetwo/domain/messages/conversation';
import { messageSchema } from '@onetwo/domain/messages/message';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { countDocuments, fetchDocuments } from '../common/documents';

async function countUnreadMessages(conversation: DocumentReference, uid: string): Promise<number> {
  const marker = await conversation.collection('readMarkers').doc(uid).get();
  return countDocuments(
    conversation
      .collection('messages')
      .where('senderId', '==', getPeerId(conversation.id, uid))
      .where('createdAt', '>', marker.get('readAt') ?? Timestamp.fromMillis(0))
      .limit(UNREAD_MESSAGE_MAX_COUNT),
  );
}

/** Returns undefined if there should be no summary: no message is left, or a member is gone. */
async function calculateSummary(conversation: DocumentReference): Promise<object | undefined> {
  const { firestore } = conversation;
  const memberIds = getMemberIds(conversation.id);
  const newestMessageQuery = conversation
    .collection('messages')
    .orderBy('createdAt', 'desc')
    .limit(1);
  const [members, [lastMessage], counts] = await Promise.all([
    firestore.getAll(...memberIds.map((uid) => firestore.doc(`users/${uid}`))),
    fetchDocuments(newestMessageQuery, messageSchema),
    Promise.all(
      memberIds.map(async (uid) => [uid, await countUnreadMessages(conversation, uid)] as const),
    ),
  ]);
  if (!lastMessage || members.some((member) => !member.exists)) return undefined;
  return {
    memberIds,
    lastMessage: { senderId: lastMessage.senderId, text: lastMessage.text },
    lastMessageAt: Timestamp.fromMillis(lastMessage.createdAt),
    unreadCounts: Object.fromEntries(counts),
    unreadMemberIds: counts.filter(([, count]) => count > 0).map(([uid]) => uid),
  };
}

/** Also deletes the read markers, because account deletion finds them through the summary. */
async function deleteSummary(conversation: DocumentReference): Promise<void> {
  const batch = conversation.firestore.batch().delete(conversation);
  for (const uid of getMemberIds(conversation.id)) {
    batch.delete(conversation.collection('readMarkers').doc(uid));
  }
  await batch.commit();
}

/**
 * Creates, updates or deletes `conversations/{conversationId}` to match its messages and read
 * markers, in a fixed number of reads. Like `reconcileFields`, it repeats until the stored summary
 * equals a new calculation, which corrects a stale write by a concurrent trigger.
 */
export async function summarizeConversation(
  { firestore }: BackendContext,
  conversationId: string,
): Promise<void> {
  const conversation = firestore.doc(`conversations/${conversationId}`);
  for (;;) {
    const [snapshot, summary] = await Promise.all([
      conversation.get(),
      calculateSummary(conversation),
    ]);
    if (isDeepStrictEqual(snapshot.data(), summary)) return;
    await (summary ? conversation.set(summary) : deleteSummary(conversation));
  }
}
