import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { mediaKeySchema } from '../media/mediaKey';
import { localPhotoSchema } from '../media/photo';

const albumPhotoSchema = z.object({
  id: idSchema,
  kind: z.literal('photo'),
  photoKey: mediaKeySchema,
  thumbnailKey: mediaKeySchema,
  createdAt: instantSchema,
});
const albumVideoSchema = z.object({
  id: idSchema,
  kind: z.literal('video'),
  youtubeId: z.string().regex(/^[\w-]{11}$/),
  createdAt: instantSchema,
});
/** `users/{uid}/albumItems/{id}`. */
export const albumItemSchema = z.discriminatedUnion('kind', [albumPhotoSchema, albumVideoSchema]);
export type AlbumItem = z.infer<typeof albumItemSchema>;

/** A picked photo that is not in the album yet. A retry reuses `itemId`. */
export const albumUploadSchema = z.object({ itemId: idSchema, photo: localPhotoSchema });
export type AlbumUpload = z.infer<typeof albumUploadSchema>;

/**
 * Merges the loaded pages of photos and videos, newest first. While a list has further pages, items
 * older than its last loaded item are withheld, because an unloaded item may precede them.
 */
export function mergeAlbumItems(lists: { items: AlbumItem[]; hasMore: boolean }[]): AlbumItem[] {
  const oldestCompleteInstant = Math.max(
    ...lists.map(({ items, hasMore }) => (hasMore ? (items.at(-1)?.createdAt ?? 0) : 0)),
  );
  return lists
    .flatMap(({ items }) => items)
    .filter(({ createdAt }) => createdAt >= oldestCompleteInstant)
    .sort((first, second) => second.createdAt - first.createdAt);
}
