import * as z from 'zod';

/** The input of `moderation-deleteAccount`, and the content of `accountDeletions/{uid}`. */
export const deletionRequestSchema = z.object({
  /** Whether posts and comments are deleted. Otherwise their text stays without an author. */
  deletesContent: z.boolean(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
