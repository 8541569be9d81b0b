import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { mediaKeySchema } from '../media/mediaKey';

export const POST_TITLE_MAX_LENGTH = 100;
export const POST_BODY_MAX_LENGTH = 5000;
export const POST_PHOTO_MAX_COUNT = 10;

export const boardSchema = z.enum([
  'beginner',
  'technique',
  'sparring',
  'gear',
  'diet',
  'tournament',
]);
export type Board = z.infer<typeof boardSchema>;

/** `removed` is an operator's decision and can be reversed; `deleted` is a blank tombstone. */
export const contentStatusSchema = z.enum(['visible', 'auto_hidden', 'removed', 'deleted']);

const pollSchema = z.object({ options: z.array(z.string()), endsAt: instantSchema });
export type Poll = z.infer<typeof pollSchema>;

/** `posts/{id}`. */
export const postSchema = z.object({
  id: idSchema,
  /** Null once the author has deleted the account. */
  authorId: idSchema.nullable(),
  board: boardSchema,
  title: z.string(),
  body: z.string(),
  photoKeys: z.array(mediaKeySchema),
  /** A small copy of the first photo. */
  thumbnailKey: mediaKeySchema.nullable(),
  /** The video's id is in `attachments/video`, which tournament mode can hide. */
  hasVideo: z.boolean(),
  regionCode: z.string().nullable(),
  poll: pollSchema.nullable(),
  /** The tally by option index. Empty until the first vote. */
  pollVoteCounts: z.array(z.number()),
  /** The uids of the members whom the body mentions. */
  mentions: z.array(idSchema),
  likeCount: z.number(),
  commentCount: z.number(),
  score: z.number(),
  status: contentStatusSchema,
  /** 0 at creation; each edit adds 1. */
  revision: z.number(),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

/** `posts/{id}/attachments/video`. */
export const postVideoSchema = z.object({ youtubeId: z.string() });

export const deletePostInputSchema = z.object({ postId: idSchema });
