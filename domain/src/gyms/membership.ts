import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createOptionalTextSchema, createRequiredTextSchema } from '../common/text';
import { gymIdInputSchema } from './gym';

export const REAL_NAME_MAX_LENGTH = 30;
export const APPLICATION_NOTE_MAX_LENGTH = 200;
export const DECISION_MAX_COUNT = 100;

/** `gyms/{gymId}/memberships/{userId}`. */
export const membershipSchema = z.object({
  userId: idSchema,
  gymId: idSchema,
  status: z.enum(['pending', 'verified', 'rejected']),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** `…/memberships/{userId}/private/application`. */
export const membershipApplicationSchema = z.object({
  realName: createRequiredTextSchema(REAL_NAME_MAX_LENGTH),
  note: createOptionalTextSchema(APPLICATION_NOTE_MAX_LENGTH),
});
export type MembershipApplication = z.infer<typeof membershipApplicationSchema>;

export const decideMembershipsInputSchema = gymIdInputSchema.extend({
  userIds: z.array(idSchema).min(1).max(DECISION_MAX_COUNT, 'gyms.errors.tooManyDecisions'),
  status: z.enum(['verified', 'rejected']),
});
export type DecideMembershipsInput = z.infer<typeof decideMembershipsInputSchema>;

/** A pending request takes either decision, and a rejection can be reversed. */
export function canDecideMembership(
  currentStatus: Membership['status'],
  decidedStatus: DecideMembershipsInput['status'],
): boolean {
  return currentStatus !== 'verified' && currentStatus !== decidedStatus;
}
