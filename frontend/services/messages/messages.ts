import { RATE_LIMIT_INTERVALS_MS } from '@onetwo/domain/common/rateLimit';
import { getConversationId } from '@onetwo/domain/messages/conversation';
import { messageSchema, type Message } from '@onetwo/domain/messages/message';
import type { MessagePage } from '@onetwo/domain/messages/thread';
import { collection, doc, orderBy, query, type CollectionReference } from 'firebase/firestore';
import { getErrorReason } from '../../lib/errors';
import type { FirebaseClients } from '../../lib/ports';
import { createDocumentOnce } from '../common/createDocumentOnce';
import type { Subscribe } from '../common/documents';
import { fetchNewestPage, PAGE_SIZE, watchPage, type LivePage } from '../common/newestPages';
import { createRateLimitedBatch } from '../common/rateLimitedBatch';

type OutgoingMessage = Omit<Message, 'createdAt'>;

function getMessages({ firestore }: FirebaseClients, conversationId: string): CollectionReference {
  return collection(firestore, 'conversations', conversationId, 'messages');
}

/** Watches one page of the newest messages, however long the conversation is. */
export function watchLatestMessages(
  clients: FirebaseClients,
  conversationId: string,
): Subscribe<LivePage<Message>> {
  const messages = query(getMessages(clients, conversationId), orderBy('createdAt', 'desc'));
  return watchPage(messages, messageSchema, PAGE_SIZE);
}

export async function fetchMessagesBefore(
  clients: FirebaseClients,
  conversationId: string,
  message: Message,
): Promise<MessagePage> {
  const messages = getMessages(clients, conversationId);
  const { items, nextCursor } = await fetchNewestPage(messages, messageSchema, message);
  return { items, hasMore: nextCursor !== null };
}

/** Stores the message once, however often it is called with the same id. */
export async function sendMessage(
  clients: FirebaseClients,
  recipientId: string,
  { id, ...fields }: OutgoingMessage,
): Promise<void> {
  const reference = doc(getMessages(clients, getConversationId(fields.senderId, recipientId)), id);
  const refusalReason = 'messages.errors.notAccepted';
  const storeMessage = (): Promise<boolean> =>
    createDocumentOnce(reference, fields, {
      batch: createRateLimitedBatch(clients.firestore, fields.senderId, 'message'),
      refusalReason,
    });

  try {
    await storeMessage();
  } catch (error) {
    if (getErrorReason(error) !== refusalReason) throw error;
    // A denial gives no reason. One that outlasts the rate limit is the recipient's policy or block.
    await new Promise((resolve) => setTimeout(resolve, RATE_LIMIT_INTERVALS_MS.message));
    await storeMessage();
  }
}
