import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createOptionalTextSchema, createRequiredTextSchema } from '../common/text';
import { mediaKeySchema } from '../media/mediaKey';
import { draftPhotoSchema } from '../media/photo';
import {
  ADDRESS_MAX_LENGTH,
  GYM_NAME_MAX_LENGTH,
  gymDetailsSchema,
  NEIGHBOURHOOD_MAX_LENGTH,
} from './gym';
import { APPLICATION_NOTE_MAX_LENGTH } from './membership';

export const REJECTION_REASON_MAX_LENGTH = 200;

const requestStatusSchema = z.enum(['pending', 'approved', 'rejected']);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

/** The fields of every request that an operator decides. */
const operatorRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  status: requestStatusSchema,
  rejectionReason: z.string(),
  createdAt: instantSchema,
});

/** It has no coordinates: the operator adds them. */
export const gymRequestContentSchema = z.object({
  name: createRequiredTextSchema(GYM_NAME_MAX_LENGTH),
  neighbourhood: createRequiredTextSchema(NEIGHBOURHOOD_MAX_LENGTH),
  address: createOptionalTextSchema(ADDRESS_MAX_LENGTH),
});
export type GymRequestContent = z.infer<typeof gymRequestContentSchema>;

/** `gymRequests/{id}`. Approval creates the gym with the same id. */
export const gymRequestSchema = operatorRequestSchema.extend(gymRequestContentSchema.shape);
export type GymRequest = z.infer<typeof gymRequestSchema>;

export const coachApplicationFormSchema = z.object({
  photos: z.array(draftPhotoSchema).length(1, 'gyms.errors.proofRequired'),
  note: createOptionalTextSchema(APPLICATION_NOTE_MAX_LENGTH),
});
export type CoachApplicationForm = z.infer<typeof coachApplicationFormSchema>;

/** `coachApplications/{id}`. The decision clears `proofPhotoKey`, which deletes the photo. */
export const coachApplicationSchema = operatorRequestSchema.extend({
  gymId: idSchema,
  note: z.string(),
  proofPhotoKey: mediaKeySchema.nullable(),
});
export type CoachApplication = z.infer<typeof coachApplicationSchema>;

export const requestIdInputSchema = z.object({ requestId: idSchema });
export type RequestIdInput = z.infer<typeof requestIdInputSchema>;

export const rejectionSchema = z.object({
  reason: createOptionalTextSchema(REJECTION_REASON_MAX_LENGTH),
});

export const rejectRequestInputSchema = requestIdInputSchema.extend(rejectionSchema.shape);
export type RejectRequestInput = z.infer<typeof rejectRequestInputSchema>;

export const approveGymRequestInputSchema = requestIdInputSchema.extend({
  details: gymDetailsSchema,
});
export type ApproveGymRequestInput = z.infer<typeof approveGymRequestInputSchema>;
