import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { localPhotoSchema } from '../media/photo';

/** A message that the device keeps until the server has stored it or the sender discards it. */
export const outboxMessageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  recipientId: idSchema,
  text: z.string(),
  localPhoto: localPhotoSchema.nullable(),
  createdAt: instantSchema,
  /** `refused`: the recipient does not accept messages from the sender. */
  status: z.enum(['sending', 'failed', 'refused']),
});
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;
