import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';

export const CONTACT_TEXT_MAX_LENGTH = 2000;

export const contactTopicSchema = z.enum(['question', 'problem', 'safety', 'appeal', 'suggestion']);

export const contactFormSchema = z.object({
  topic: contactTopicSchema,
  body: createRequiredTextSchema(CONTACT_TEXT_MAX_LENGTH),
});
export type ContactForm = z.infer<typeof contactFormSchema>;

/** The input of `moderation-answerContactRequest`. */
export const contactAnswerSchema = z.object({
  requestId: idSchema,
  answerText: createRequiredTextSchema(CONTACT_TEXT_MAX_LENGTH),
});
export type ContactAnswer = z.infer<typeof contactAnswerSchema>;

/** `contactRequests/{id}`. */
export const contactRequestSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  topic: contactTopicSchema,
  body: z.string(),
  status: z.enum(['open', 'answered']),
  answerText: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type ContactRequest = z.infer<typeof contactRequestSchema>;
