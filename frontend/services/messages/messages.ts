import { AppError } from '@onetwo/domain/common/errors';
import { RATE_LIMIT_INTERVALS_MS } from '@onetwo/domain/common/rateLimit';
import { getConversationId } from '@onetwo/domain/messages/conversation';
import { messageSchema, type Message } from '@onetwo/domain/messages/message';
import type { MessagePage } from '@onetwo/domain/messages/thread';
import {
  collection,
  doc,
  orderBy,
  query,
  serverTimestamp,
  type CollectionReference,
} from 'firebase/firestore';
import { isPermissionDenied } from '../../lib/errors';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocument, type Subscribe } from '../common/documents';
import { fetchNewestPage, PAGE_SIZE, watchPage, type LivePage } from '../common/newestPages';
import { createRateLimitedBatch } from '../common/rateLimitedBatch';
import { sendRequest } from '../common/request';

type OutgoingMessage = Omit<Message, 'createdAt'>;

function getMessages({ firestore }: FirebaseClients, conversationId: string): CollectionReference {
  return collection(firestore, 'conversations', conversationId, 'messages');
}

/** Watches one page of the newest messages, however long the conversation is. */
export function watchLatestMessages(
  services: FirebaseClients,
  conversationId: string,
): Subscribe<LivePage<Message>> {
  const messages = query(getMessages(services, conversationId), orderBy('createdAt', 'desc'));
  return watchPage(messages, messageSchema, PAGE_SIZE);
}

export async function fetchMessagesBefore(
  services: FirebaseClients,
  conversationId: string,
  message: Message,
): Promise<MessagePage> {
  const messages = getMessages(services, conversationId);
  const { items, nextCursor } = await fetchNewestPage(messages, messageSchema, message);
  return { items, hasMore: nextCursor !== null };
}

/** Returns whether the server has the message, from this attempt or an earlier one. */
async function tryStoreMessage(
  services: FirebaseClients,
  conversationId: string,
  { id, ...fields }: OutgoingMessage,
): Promise<boolean> {
  const reference = doc(getMessages(services, conversationId), id);
  try {
    await sendRequest(() =>
      createRateLimitedBatch(services.firestore, fields.senderId, 'message')
        .set(reference, { ...fields, createdAt: serverTimestamp() })
        .commit(),
    );
    return true;
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    // Rules deny overwriting a message whose first acknowledgement was lost.
    return (await fetchDocument(reference, messageSchema)) !== null;
  }
}

/** Stores the message once, however often it is called with the same id. */
export async function sendMessage(
  services: FirebaseClients,
  recipientId: string,
  message: OutgoingMessage,
): Promise<void> {
  const conversationId = getConversationId(message.senderId, recipientId);
  if (await tryStoreMessage(services, conversationId, message)) return;
  // A denial gives no reason. One that outlasts the rate limit is the recipient's policy or block.
  await new Promise((resolve) => setTimeout(resolve, RATE_LIMIT_INTERVALS_MS.message));
  if (await tryStoreMessage(services, conversationId, message)) return;
  throw new AppError('messages.errors.notAccepted');
}
