import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { deleteLocalPhoto } from '../../services/media/photos';
import { useServices } from '../common/useServices';
import { usePhotoPicker } from './usePhotoPicker';

export interface DraftPhotoOptions {
  photos: DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
  maxCount: number;
  /** Leaves a removed photo's files on the device, for an owner that still refers to them. */
  keepsRemovedFiles?: boolean;
}

export interface DraftPhotos {
  photos: DraftPhoto[];
  isPreparing: boolean;
  canAdd: boolean;
  addPhotos: () => Promise<void>;
  removePhoto: (photo: DraftPhoto) => void;
}

/** Adds photos to a form's value, and removes them. */
export function useDraftPhotos(options: DraftPhotoOptions): DraftPhotos {
  const { photos, onChange, maxCount, keepsRemovedFiles = false } = options;
  const services = useServices();
  const { pickPhotos, isPreparing } = usePhotoPicker();

  async function addPhotos(): Promise<void> {
    const localPhotos = await pickPhotos(maxCount - photos.length);
    if (localPhotos.length === 0) return;
    onChange([...photos, ...localPhotos.map((local) => ({ local, key: null }))]);
  }

  function removePhoto(photo: DraftPhoto): void {
    onChange(photos.filter((otherPhoto) => otherPhoto !== photo));
    if (photo.local && !keepsRemovedFiles) void deleteLocalPhoto(services, photo.local);
  }

  const canAdd = !isPreparing && photos.length < maxCount;
  return { photos, isPreparing, canAdd, addPhotos, removePhoto };
}
