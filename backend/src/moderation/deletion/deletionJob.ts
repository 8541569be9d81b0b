import { providerSchema } from '@onetwo/domain/account/provider';
import { instantSchema } from '@onetwo/domain/common/document';
import { deletionRequestSchema } from '@onetwo/domain/moderation/accountDeletion';
import * as z from 'zod';

export const providerIdentitySchema = z.object({
  provider: providerSchema,
  subject: z.string(),
  refreshToken: z.string().nullable(),
});

/** `accountDeletions/{uid}`: exists until the deletion is complete, with what its steps need. */
export const deletionJobSchema = deletionRequestSchema.extend({
  id: z.string(),
  /** Null for a user who never finished signing up. */
  nickname: z.string().nullable(),
  identities: z.array(providerIdentitySchema),
  /** A trigger deletes a conversation's summary, which is the only way to find it, too early. */
  conversationIds: z.array(z.string()),
  createdAt: instantSchema,
});
export type DeletionJob = z.infer<typeof deletionJobSchema>;
