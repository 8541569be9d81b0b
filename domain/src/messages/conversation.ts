import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';

/** An unread count stops here, so that recounting a long conversation costs one read. */
export const UNREAD_MESSAGE_MAX_COUNT = 100;

/** `conversations/{id}`: a summary that the server derives from messages and read markers. */
export const conversationSchema = z.object({
  id: idSchema,
  memberIds: z.array(idSchema).length(2),
  /** `text` is empty for a photo. */
  lastMessage: z.object({ senderId: idSchema, text: z.string() }),
  lastMessageAt: instantSchema,
  unreadCounts: z.record(idSchema, z.number()),
  /** The members whose unread count is above zero, as a field that a query can filter on. */
  unreadMemberIds: z.array(idSchema),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** `conversations/{id}/readMarkers/{uid}`: the `createdAt` of the newest message `uid` has read. */
export const readMarkerSchema = z.object({ id: idSchema, readAt: instantSchema });
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export function getConversationId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join('_');
}

export function getMemberIds(conversationId: string): string[] {
  return conversationId.split('_');
}

/** Returns the member of the conversation who is not `uid`. */
export function getPeerId(conversationId: string, uid: string): string {
  return getMemberIds(conversationId).find((memberId) => memberId !== uid) ?? uid;
}
