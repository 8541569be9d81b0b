import * as z from 'zod';

/** The input of `moderation-deleteAccount`. */
export const deletionRequestSchema = z.object({
  /** Whether posts and comments are deleted. Otherwise their text stays without an author. */
  deletesContent: z.boolean(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

const NICKNAME_MASK = '○○';

/** Masks `nickname` in text that outlives its account. A nickname has no pattern characters. */
export function maskNickname(text: string, nickname: string | null): string {
  return nickname === null ? text : text.replace(new RegExp(nickname, 'gi'), NICKNAME_MASK);
}
