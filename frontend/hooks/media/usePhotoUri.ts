import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { useServices } from '../common/useServices';

/** Prefers the file on the device to the uploaded copy. */
export function usePhotoUri({ local, key }: DraftPhoto): string | null {
  const { fileStore, mediaStore } = useServices();
  if (local) return fileStore.getUri(local.fileName);
  return key === null ? null : mediaStore.urlFor(key);
}
