import * as z from 'zod';
import { mediaKeySchema } from './mediaKey';

/** A re-encoded photo and its square thumbnail, by their names in the device's file store. */
export const localPhotoSchema = z.object({
  fileName: z.string(),
  thumbnailFileName: z.string(),
  width: z.number(),
  height: z.number(),
});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

/** A photo in a form: on the device, uploaded, or both. */
export const draftPhotoSchema = z.object({
  local: localPhotoSchema.nullable(),
  key: mediaKeySchema.nullable(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export function toDraftPhoto(key: string): DraftPhoto {
  return { local: null, key };
}
