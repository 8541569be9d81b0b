export function createMessageDocument(senderId: string, text: string, createdAt = Date.now()) {
  return { senderId, text, photoKey: null, createdAt: new Date(createdAt) };
}

/** Returns `count` messages from `senderId` by path, numbered from 1 and a second apart. */
export function createMessageDocuments(conversationId: string, senderId: string, count: number) {
  const startedAt = Date.now() - (count + 60) * 1000;
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `conversations/${conversationId}/messages/message-${index + 1}`,
      createMessageDocument(senderId, `Message ${index + 1}`, startedAt + index * 1000),
    ]),
  );
}
