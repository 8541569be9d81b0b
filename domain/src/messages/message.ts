import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';
import { mediaKeySchema } from '../media/mediaKey';
import { applyContentFilter } from '../moderation/contentFilter';

export const MESSAGE_MAX_LENGTH = 1000;

export const messageTextSchema = applyContentFilter(createRequiredTextSchema(MESSAGE_MAX_LENGTH));

/** `conversations/{conversationId}/messages/{id}`: a text, or a photo with an empty `text`. */
export const messageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  text: z.string(),
  photoKey: mediaKeySchema.nullable(),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;
