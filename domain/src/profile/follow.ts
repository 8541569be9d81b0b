import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';

/** Bounds the number of queries that one page of the Following feed needs. */
export const FOLLOWING_MAX_COUNT = 300;

/** `users/{followerId}/following/{followeeId}`. */
export const followSchema = z.object({
  followerId: idSchema,
  followeeId: idSchema,
  createdAt: instantSchema,
});
export type Follow = z.infer<typeof followSchema>;

export const removeFollowerInputSchema = z.object({ followerId: idSchema });
export type RemoveFollowerInput = z.infer<typeof removeFollowerInputSchema>;
