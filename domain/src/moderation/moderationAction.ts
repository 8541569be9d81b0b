import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { targetSchema } from './report';

const actionTypeSchema = z.enum(['remove', 'restore', 'dismiss', 'suspend', 'reinstate']);
export type ModerationActionType = z.infer<typeof actionTypeSchema>;

/** The input of `moderation-applyAction`. A retry reuses `actionId` and changes nothing. */
export const actionRequestSchema = z.object({
  actionId: idSchema,
  type: actionTypeSchema,
  target: targetSchema,
});
export type ActionRequest = z.infer<typeof actionRequestSchema>;

/** `moderationActions/{id}`. Every field that names a deleted account is null or empty. */
export const moderationActionSchema = targetSchema.extend({
  id: idSchema,
  type: actionTypeSchema,
  operatorId: idSchema.nullable(),
  targetId: idSchema.nullable(),
  /** The title of a post or the start of a comment. Empty for a member or a message. */
  subject: z.string(),
  reportCount: z.int(),
  createdAt: instantSchema,
});
export type ModerationAction = z.infer<typeof moderationActionSchema>;

/** Returns whether `action` removed a post or comment that no later action in `log` restored. */
export function isRestorable(action: ModerationAction, log: readonly ModerationAction[]): boolean {
  const isRestoredLater = log.some(
    ({ type, targetId, createdAt }) =>
      type === 'restore' && targetId === action.targetId && createdAt > action.createdAt,
  );
  const hasStatus = action.targetType === 'post' || action.targetType === 'comment';
  return action.type === 'remove' && action.targetId !== null && hasStatus && !isRestoredLater;
}
