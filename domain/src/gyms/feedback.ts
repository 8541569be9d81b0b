import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';

export const FEEDBACK_MAX_LENGTH = 1000;

export const feedbackContentSchema = z.object({
  body: createRequiredTextSchema(FEEDBACK_MAX_LENGTH),
});

/** `trainingEntries/{entryId}/feedback/{id}`. */
export const feedbackSchema = feedbackContentSchema.extend({
  id: idSchema,
  coachId: idSchema,
  /** Lets one query find all the feedback that a member received. */
  entryOwnerId: idSchema,
  createdAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;
