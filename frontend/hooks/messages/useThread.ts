import { getConversationId } from '@onetwo/domain/messages/conversation';
import type { Message } from '@onetwo/domain/messages/message';
import type { OutboxMessage } from '@onetwo/domain/messages/outbox';
import { useEffect } from 'react';
import { useMessageHistory, type MessageHistory } from './useMessageHistory';
import { useOutbox, type Outbox } from './useOutbox';
import { useReadMarkers } from './useReadMarkers';

export type ThreadMessage = Message | OutboxMessage;

export interface Thread {
  conversationId: string;
  /** Unsent messages, then stored ones, newest first. */
  messages: ThreadMessage[];
  peerReadAt: number;
  history: MessageHistory;
  outbox: Outbox;
}

export function useThread(uid: string, peerId: string): Thread {
  const conversationId = getConversationId(uid, peerId);
  const history = useMessageHistory(conversationId);
  const outbox = useOutbox(uid, peerId);
  const peerReadAt = useReadMarkers(conversationId, uid, history.messages);

  const pendingIds = history.latestQuery.data?.pendingIds ?? [];
  const isConfirmed = ({ id }: OutboxMessage): boolean =>
    !pendingIds.includes(id) && history.messages.some((message) => message.id === id);
  const unsentMessages = outbox.messages.filter((message) => !isConfirmed(message)).reverse();
  const storedMessages = history.messages.filter(
    ({ id }) => !unsentMessages.some((message) => message.id === id),
  );

  // A write that timed out can still reach the server later.
  const lateMessage = outbox.messages.find(
    (message) => message.status === 'failed' && isConfirmed(message),
  );
  const removeMessage = outbox.remove;
  useEffect(() => {
    if (lateMessage) void removeMessage(lateMessage);
  }, [lateMessage, removeMessage]);

  return {
    conversationId,
    messages: [...unsentMessages, ...storedMessages],
    peerReadAt,
    history,
    outbox,
  };
}
