import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { mediaKeySchema } from '../media/mediaKey';

const roleSchema = z.enum(['member', 'coach', 'operator']);
export type Role = z.infer<typeof roleSchema>;

/** `users/{uid}`: the public profile. */
export const profileSchema = z.object({
  id: idSchema,
  nickname: z.string(),
  normalizedNickname: z.string(),
  bio: z.string(),
  avatarKey: mediaKeySchema.nullable(),
  roles: z.array(roleSchema),
  gymIds: z.array(idSchema),
  coachedGymIds: z.array(idSchema),
  followerCount: z.number(),
  followingCount: z.number(),
  suspended: z.boolean(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
