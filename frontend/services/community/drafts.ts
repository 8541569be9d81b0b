import { getSeoulInstant } from '@onetwo/domain/common/calendar';
import type { Post } from '@onetwo/domain/community/post';
import {
  postDraftSchema,
  type PostDraft,
  type ValidPostDraft,
} from '@onetwo/domain/community/postDraft';
import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { parseYouTubeId } from '@onetwo/domain/media/youtube';
import { defineStoredValue, type StoredValue } from '../../lib/database/storedValues';
import { isConnectionError } from '../../lib/errors';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { deleteLocalPhoto, uploadDraftPhotos, uploadFile, uploadThumbnail } from '../media/photos';
import { prepareThumbnail } from '../media/preparePhoto';
import { createPost, updatePost, type Publication } from './posts';

/** A member has one draft of a new post (`editedPost` null) and one for each edited post. */
export interface DraftOwner {
  uid: string;
  editedPost: Post | null;
}

function getStoredDraft({ editedPost }: DraftOwner): StoredValue<PostDraft> {
  return defineStoredValue(`postDraft:${editedPost?.id ?? 'new'}`, postDraftSchema);
}

/** The server deletes uploads that no post uses, so these photos will be uploaded again. */
export function clearUploadedKeys(photos: DraftPhoto[]): DraftPhoto[] {
  return photos.map((photo) => (photo.local ? { ...photo, key: null } : photo));
}

export async function readPostDraft(
  services: Services,
  owner: DraftOwner,
): Promise<PostDraft | null> {
  const draft = await getStoredDraft(owner).read(services.databases, owner.uid);
  return draft && { ...draft, photos: clearUploadedKeys(draft.photos) };
}

export function savePostDraft(
  services: Services,
  owner: DraftOwner,
  draft: PostDraft,
): Promise<void> {
  return getStoredDraft(owner).write(services.databases, owner.uid, draft);
}

export async function deletePostDraft(
  services: Services,
  owner: DraftOwner,
  photos: DraftPhoto[],
): Promise<void> {
  await getStoredDraft(owner).delete(services.databases, owner.uid);
  await Promise.all(
    photos.flatMap(({ local }) => (local ? deleteLocalPhoto(services, local) : [])),
  );
}

async function getThumbnailKey(
  services: Services,
  editedPost: Post | null,
  firstPhoto: DraftPhoto | undefined,
): Promise<string | null> {
  if (firstPhoto?.local) return uploadThumbnail(services, firstPhoto.local);
  if (!firstPhoto?.key) return null;
  if (editedPost?.thumbnailKey && firstPhoto.key === editedPost.photoKeys[0]) {
    return editedPost.thumbnailKey;
  }
  try {
    return await uploadFile(services, await prepareThumbnail(services, firstPhoto.key));
  } catch (error) {
    if (isConnectionError(error)) throw error;
    // A photo that cannot be decoded must not block every edit of its post.
    logError(`Creating the thumbnail of ${firstPhoto.key} failed`, error);
    return null;
  }
}

/** Uploads the photos, then writes the post. `onProgress` reports the photos with their keys. */
export async function publishPostDraft(
  services: Services,
  { uid, editedPost }: DraftOwner,
  draft: ValidPostDraft,
  onProgress: (photos: DraftPhoto[], uploadedCount: number) => void,
): Promise<Publication> {
  const { postId, board, title, body, regionCode, photos, poll } = draft;
  const photoKeys = await uploadDraftPhotos(services, photos, onProgress);
  const thumbnailKey = await getThumbnailKey(services, editedPost, photos[0]);
  const youtubeId = parseYouTubeId(draft.videoLink);
  const content = { board, title, body, regionCode, photoKeys, thumbnailKey, youtubeId };
  if (editedPost) {
    await updatePost(services, postId, content);
    return { postId, hasPollConflict: false };
  }

  const newPoll = poll && {
    options: poll.options.map(({ text }) => text),
    endsAt: getSeoulInstant(poll.endDate, '23:59'),
  };
  return createPost(services, { postId, authorId: uid, poll: newPoll }, content);
}
