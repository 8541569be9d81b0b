import type { LocalPhoto } from '@onetwo/domain/media/photo';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { createDocumentId } from '../../services/common/documents';
import { deleteLocalPhoto } from '../../services/media/photos';
import { addAlbumPhoto } from '../../services/profile/album';
import { useServices } from '../common/useServices';
import { getAlbumQueryKey } from './useAlbum';

interface Upload {
  itemId: string;
  photo: LocalPhoto;
}

export interface AlbumUploads {
  /** The number of picked photos that are not in the album yet. */
  remainingCount: number;
  hasFailed: boolean;
  upload: (photos: LocalPhoto[]) => void;
  retry: () => void;
  discard: () => void;
}

/** Adds photos one at a time. After a failure the rest wait, so that a retry resumes with them. */
export function useAlbumUploads(uid: string): AlbumUploads {
  const services = useServices();
  const queryClient = useQueryClient();
  const [remainingUploads, setRemainingUploads] = useState<Upload[]>([]);

  async function releaseUpload(upload: Upload): Promise<void> {
    setRemainingUploads((uploads) => uploads.filter((other) => other !== upload));
    await deleteLocalPhoto(services, upload.photo);
  }

  const mutation = useMutation({
    mutationFn: async (uploads: Upload[]) => {
      setRemainingUploads(uploads);
      for (const upload of uploads) {
        await addAlbumPhoto(services, uid, upload.itemId, upload.photo);
        await releaseUpload(upload);
      }
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getAlbumQueryKey(uid) }),
  });

  return {
    remainingCount: remainingUploads.length,
    hasFailed: mutation.isError,
    upload: (photos) =>
      mutation.mutate(
        photos.map((photo) => ({ itemId: createDocumentId(services.firestore), photo })),
      ),
    retry: () => mutation.mutate(remainingUploads),
    discard: () => remainingUploads.forEach((upload) => void releaseUpload(upload)),
  };
}
