import { AppError } from '@onetwo/domain/common/errors';
import type { DraftPhoto, LocalPhoto } from '@onetwo/domain/media/photo';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { sendRequest } from '../common/request';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Resolves with the media key. */
export async function uploadFile(
  { fileStore, mediaStore }: Services,
  uri: string,
): Promise<string> {
  const bytes = await fileStore.readBytes(uri).catch(() => {
    throw new AppError('media.errors.missingPhoto');
  });
  return sendRequest(() => mediaStore.put(bytes, 'image/jpeg'), UPLOAD_TIMEOUT_MS);
}

export function uploadPhoto(services: Services, photo: LocalPhoto): Promise<string> {
  return uploadFile(services, services.fileStore.getUri(photo.fileName));
}

export function uploadThumbnail(services: Services, photo: LocalPhoto): Promise<string> {
  return uploadFile(services, services.fileStore.getUri(photo.thumbnailFileName));
}

/**
 * Uploads the photos that have no key, and resolves with all keys in order. `onProgress` receives
 * the drafts after each upload; a retry with those skips what is already uploaded.
 */
export async function uploadDraftPhotos(
  services: Services,
  photos: DraftPhoto[],
  onProgress?: (photos: DraftPhoto[], doneCount: number) => void,
): Promise<string[]> {
  const drafts = [...photos];
  for (const [index, { local, key }] of photos.entries()) {
    if (key !== null || local === null) continue;
    drafts[index] = { local, key: await uploadPhoto(services, local) };
    onProgress?.([...drafts], index + 1);
  }
  return drafts.flatMap(({ key }) => key ?? []);
}

/** Never rejects: a file that stays behind must not fail a save that has succeeded. */
export async function deleteLocalPhoto({ fileStore }: Services, photo: LocalPhoto): Promise<void> {
  await Promise.all([
    fileStore.deleteFile(photo.fileName),
    fileStore.deleteFile(photo.thumbnailFileName),
  ]).catch((error) => logError(`Deleting the photo ${photo.fileName} failed`, error));
}
