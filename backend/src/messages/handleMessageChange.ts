import { profileSchema } from '@onetwo/domain/account/profile';
import { getPeerId } from '@onetwo/domain/messages/conversation';
import { messageSchema, type Message } from '@onetwo/domain/messages/message';
import { getMessagePreview } from '@onetwo/domain/notifications/notificationText';
import { hasBlockBetween } from '../common/blocks';
import type { BackendContext } from '../common/context';
import { fetchDocument, parseSnapshot } from '../common/documents';
import type { DocumentChange } from '../common/triggers';
import { sendPush } from '../notifications/sendPush';
import { summarizeConversation } from './summarizeConversation';

/** In code points. Keeps the payload well under the 4 KB that APNs and FCM accept. */
const PUSH_BODY_MAX_LENGTH = 200;

async function pushMessage(
  context: BackendContext,
  conversationId: string,
  { id, senderId, text }: Message,
): Promise<void> {
  const recipientId = getPeerId(conversationId, senderId);
  const [sender, isBlocked] = await Promise.all([
    fetchDocument(context.firestore.doc(`users/${senderId}`), profileSchema),
    hasBlockBetween(context, senderId, recipientId),
  ]);
  if (!sender || isBlocked) return;
  await sendPush(context, {
    recipientId,
    cause: `message:${conversationId}:${id}`,
    category: 'messages',
    createPayload: (locale) => ({
      title: sender.nickname,
      body: [...getMessagePreview(text, locale)].slice(0, PUSH_BODY_MAX_LENGTH).join(''),
      path: `/messages/${senderId}`,
    }),
  });
}

/** Updates the conversation's summary, and pushes a new message to its recipient. */
export async function handleMessageChange(
  context: BackendContext,
  { params: { conversationId }, before, after }: DocumentChange<{ conversationId: string }>,
): Promise<void> {
  await summarizeConversation(context, conversationId);
  const message = parseSnapshot(after, messageSchema);
  if (message && !before.exists) await pushMessage(context, conversationId, message);
}
