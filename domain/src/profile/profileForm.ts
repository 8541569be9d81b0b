import * as z from 'zod';
import { nicknameInputSchema } from '../account/signUp';
import { createOptionalTextSchema } from '../common/text';
import { draftPhotoSchema } from '../media/photo';
import { applyContentFilter } from '../moderation/contentFilter';

export const BIO_MAX_LENGTH = 150;

export const profileFormSchema = z.object({
  ...nicknameInputSchema.shape,
  bio: applyContentFilter(createOptionalTextSchema(BIO_MAX_LENGTH)),
  avatar: draftPhotoSchema.nullable(),
});
export type ProfileForm = z.infer<typeof profileFormSchema>;
