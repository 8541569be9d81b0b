import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';
import { applyContentFilter } from '../moderation/contentFilter';

export const FEEDBACK_MAX_LENGTH = 1000;

export const feedbackContentSchema = z.object({
  body: applyContentFilter(createRequiredTextSchema(FEEDBACK_MAX_LENGTH)),
});

/** `trainingEntries/{entryId}/feedback/{id}`. */
export const feedbackSchema = z.object({
  id: idSchema,
  body: z.string(),
  coachId: idSchema,
  /** Lets one query find all the feedback that a member received. */
  entryOwnerId: idSchema,
  createdAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;
