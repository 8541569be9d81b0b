import * as z from 'zod';
import { calendarDateSchema } from '../common/calendar';
import { idSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';
import { draftPhotoSchema } from '../media/photo';
import { parseYouTubeId } from '../media/youtube';
import { applyContentFilter } from '../moderation/contentFilter';
import { POLL_OPTION_MAX_COUNT, POLL_OPTION_MAX_LENGTH, POLL_OPTION_MIN_COUNT } from './poll';
import {
  boardSchema,
  POST_BODY_MAX_LENGTH,
  POST_PHOTO_MAX_COUNT,
  POST_TITLE_MAX_LENGTH,
} from './post';

/** What the compose form holds and the device stores. Unlike a post, it may break the limits. */
export const postDraftSchema = z.object({
  /** Chosen once, so that a retry cannot post twice. */
  postId: idSchema,
  board: boardSchema.nullable(),
  title: z.string(),
  body: z.string(),
  photos: z.array(draftPhotoSchema),
  videoLink: z.string(),
  regionCode: z.string().nullable(),
  poll: z
    .object({ options: z.array(z.object({ text: z.string() })), endDate: z.string() })
    .nullable(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export type ValidPostDraft = PostDraft & { board: z.infer<typeof boardSchema> };

const pollOptionsSchema = z
  .array(z.object({ text: applyContentFilter(createRequiredTextSchema(POLL_OPTION_MAX_LENGTH)) }))
  .min(POLL_OPTION_MIN_COUNT)
  .max(POLL_OPTION_MAX_COUNT)
  .superRefine((options, context) => {
    options.forEach(({ text }, index) => {
      if (text !== '' && options.findIndex((option) => option.text === text) < index) {
        const message = 'community.errors.duplicateOption';
        context.addIssue({ code: 'custom', message, path: [index, 'text'] });
      }
    });
  });

/** Creates the schema of a draft that is ready to post. `today` is the date in Seoul. */
export function createPostFormSchema(today: string): z.ZodType<ValidPostDraft, PostDraft> {
  const endDateSchema = calendarDateSchema.refine(
    (endDate) => endDate >= today,
    'community.errors.pollEndDate',
  );
  return postDraftSchema.extend({
    board: boardSchema.nullable().pipe(z.enum(boardSchema.options, 'community.errors.board')),
    title: applyContentFilter(createRequiredTextSchema(POST_TITLE_MAX_LENGTH)),
    body: applyContentFilter(createRequiredTextSchema(POST_BODY_MAX_LENGTH)),
    photos: z.array(draftPhotoSchema).max(POST_PHOTO_MAX_COUNT),
    videoLink: z
      .string()
      .refine(
        (link) => link.trim() === '' || parseYouTubeId(link) !== null,
        'community.errors.invalidVideoLink',
      ),
    poll: z.object({ options: pollOptionsSchema, endDate: endDateSchema }).nullable(),
  });
}

/** Returns whether the draft holds anything that its author would miss. */
export function hasDraftContent({ title, body, videoLink, photos, poll }: PostDraft): boolean {
  return `${title}${body}${videoLink}`.trim() !== '' || photos.length > 0 || poll !== null;
}
