import type { LocalPhoto } from '@onetwo/domain/media/photo';
import type { AlbumUpload } from '@onetwo/domain/profile/albumItem';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { createDocumentId } from '../../services/common/documents';
import { deleteLocalPhoto } from '../../services/media/photos';
import { addAlbumPhoto, storedAlbumUploads } from '../../services/profile/album';
import { useServices } from '../common/useServices';
import { useStoredList } from '../common/useStoredList';
import { getAlbumQueryKey } from './useAlbum';

interface AlbumUploads {
  /** The number of picked photos that are not in the album yet. */
  remainingCount: number;
  isUploading: boolean;
  upload: (photos: LocalPhoto[]) => void;
  retry: () => void;
  discard: () => void;
}

/** Adds photos one at a time. After a failure or a restart, a retry resumes with the rest. */
export function useAlbumUploads(uid: string): AlbumUploads {
  const services = useServices();
  const queryClient = useQueryClient();
  const [remainingUploads, updateUploads] = useStoredList('albumUploads', storedAlbumUploads, uid);

  async function removeUpload({ itemId, photo }: AlbumUpload): Promise<void> {
    await updateUploads((uploads) => uploads.filter((upload) => upload.itemId !== itemId));
    await deleteLocalPhoto(services, photo);
  }

  const mutationKey = ['uploadAlbumPhotos', uid];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: async (uploads: AlbumUpload[]) => {
      await updateUploads(() => uploads);
      for (const upload of uploads) {
        await addAlbumPhoto(services, uid, upload);
        await removeUpload(upload);
      }
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getAlbumQueryKey(uid) }),
  });

  return {
    remainingCount: remainingUploads.length,
    isUploading: useIsMutating({ mutationKey }) > 0,
    upload: (photos) =>
      mutate(photos.map((photo) => ({ itemId: createDocumentId(services.firestore), photo }))),
    retry: () => mutate(remainingUploads),
    discard: () => remainingUploads.forEach((upload) => void removeUpload(upload)),
  };
}
