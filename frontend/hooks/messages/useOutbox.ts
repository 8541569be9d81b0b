import type { OutboxMessage } from '@onetwo/domain/messages/outbox';
import { useMutation } from '@tanstack/react-query';
import { getErrorReason } from '../../lib/errors';
import { createDocumentId } from '../../services/common/documents';
import { deleteLocalPhoto, uploadPhoto } from '../../services/media/photos';
import { sendMessage } from '../../services/messages/messages';
import { storedOutbox } from '../../services/messages/outbox';
import { useServices } from '../common/useServices';
import { useStoredList } from '../common/useStoredList';

export interface Outbox {
  /** The unsent messages to the recipient, oldest first. */
  messages: OutboxMessage[];
  send: (content: Pick<OutboxMessage, 'text' | 'localPhoto'>) => void;
  retry: (message: OutboxMessage) => void;
  remove: (message: OutboxMessage) => Promise<void>;
}

/** Sends messages in order. Each stays in SQLite until the server has it or it is removed. */
export function useOutbox(senderId: string, recipientId: string): Outbox {
  const services = useServices();
  const [allMessages, updateOutbox] = useStoredList('messageOutbox', storedOutbox, senderId);

  function setStatus({ id }: OutboxMessage, status: OutboxMessage['status']): Promise<void> {
    return updateOutbox((messages) =>
      messages.map((message) => (message.id === id ? { ...message, status } : message)),
    );
  }

  async function removeMessage({ id, localPhoto }: OutboxMessage): Promise<void> {
    await updateOutbox((messages) => messages.filter((message) => message.id !== id));
    if (localPhoto) await deleteLocalPhoto(services, localPhoto);
  }

  const { mutate } = useMutation({
    scope: { id: 'sendMessage' },
    meta: { showsOwnError: true },
    onMutate: (message: OutboxMessage) =>
      updateOutbox((messages) => [...messages.filter(({ id }) => id !== message.id), message]),
    mutationFn: async (message: OutboxMessage) => {
      const { id, text, localPhoto } = message;
      const photoKey = localPhoto && (await uploadPhoto(services, localPhoto));
      await sendMessage(services, message.recipientId, {
        id,
        senderId: message.senderId,
        text,
        photoKey,
      });
    },
    onSuccess: (_data, message) => removeMessage(message),
    onError: (error, message) =>
      setStatus(
        message,
        getErrorReason(error) === 'messages.errors.notAccepted' ? 'refused' : 'failed',
      ),
  });

  function enqueueMessage(message: Pick<OutboxMessage, 'id' | 'text' | 'localPhoto'>): void {
    mutate({ ...message, senderId, recipientId, createdAt: Date.now(), status: 'sending' });
  }

  return {
    messages: allMessages.filter((message) => message.recipientId === recipientId),
    send: (content) => enqueueMessage({ ...content, id: createDocumentId(services.firestore) }),
    retry: enqueueMessage,
    remove: removeMessage,
  };
}
