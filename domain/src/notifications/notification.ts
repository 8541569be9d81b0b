import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';

const notificationTypeSchema = z.enum([
  'mention',
  'comment',
  'reply',
  'follow',
  'feedback',
  'membershipRequested',
  'membershipApproved',
  'membershipRejected',
  'membershipRemoved',
  'gymNotice',
  'gymRequestApproved',
  'gymRequestRejected',
  'coachApproved',
  'coachRejected',
  'coachRevoked',
  'registrationOpened',
  'registrationClosing',
  'boutApproaching',
  'contentHidden',
  'contentRemoved',
  'contentRestored',
  'reportDismissed',
  'accountSuspended',
  'accountReinstated',
  'contactAnswered',
  'autoHideAlert',
  'reportOverdue',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** `users/{uid}/notifications/{id}`. */
export const notificationSchema = z.object({
  id: idSchema,
  type: notificationTypeSchema,
  /** The member who caused it; null for the system and operators. The nickname is never copied. */
  actorId: idSchema.nullable(),
  /** The route that it opens, such as `/posts/abc?commentId=def`. */
  path: z.string().startsWith('/'),
  /** The name of what it is about: a post title, a gym or a tournament. May be empty. */
  subject: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
