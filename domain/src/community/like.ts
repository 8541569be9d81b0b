import * as z from 'zod';
import { idSchema } from '../common/document';

/** `users/{uid}/likes/{targetId}`. `commentId` is null for a like of the post itself. */
export const likeTargetSchema = z.object({ postId: idSchema, commentId: idSchema.nullable() });
export type LikeTarget = z.infer<typeof likeTargetSchema>;

export function getLikeTargetId({ postId, commentId }: LikeTarget): string {
  return commentId ?? postId;
}
