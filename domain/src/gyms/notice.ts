import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';
import { applyContentFilter } from '../moderation/contentFilter';
import { gymIdInputSchema } from './gym';

export const NOTICE_TITLE_MAX_LENGTH = 60;
export const NOTICE_BODY_MAX_LENGTH = 2000;

export const noticeContentSchema = z.object({
  title: applyContentFilter(createRequiredTextSchema(NOTICE_TITLE_MAX_LENGTH)),
  body: applyContentFilter(createRequiredTextSchema(NOTICE_BODY_MAX_LENGTH)),
  isPinned: z.boolean(),
});
export type NoticeContent = z.infer<typeof noticeContentSchema>;

/** `gyms/{gymId}/notices/{id}`. */
export const noticeSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  isPinned: z.boolean(),
  createdAt: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeIdInputSchema = gymIdInputSchema.extend({ noticeId: idSchema });
export type NoticeIdInput = z.infer<typeof noticeIdInputSchema>;

export const saveNoticeInputSchema = noticeIdInputSchema.extend({ content: noticeContentSchema });
export type SaveNoticeInput = z.infer<typeof saveNoticeInputSchema>;
