import * as z from 'zod';

/** About four times the size of a prepared photo. */
export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;

/** The input of `uploads-createUpload`. */
export const uploadRequestSchema = z.object({
  contentType: z.literal('image/jpeg'),
  byteLength: z.int().min(1).max(MAX_UPLOAD_BYTES),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

/** `url` accepts a `PUT` of exactly the requested type and length, and stores it as `key`. */
export interface SignedUpload {
  key: string;
  url: string;
}
