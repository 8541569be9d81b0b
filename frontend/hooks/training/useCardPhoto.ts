import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { useEffect, useState } from 'react';
import { deleteLocalPhoto } from '../../services/media/photos';
import { useServices } from '../common/useServices';
import { usePhotoPicker } from '../media/usePhotoPicker';

interface CardPhoto {
  photo: DraftPhoto | undefined;
  pickPhoto: () => Promise<void>;
  isPreparing: boolean;
}

/** A photo for the share card alone. It is never uploaded, and its files go with the screen. */
export function useCardPhoto(onPick: (photo: DraftPhoto) => void): CardPhoto {
  const services = useServices();
  const { pickPhotos, isPreparing } = usePhotoPicker();
  const [photo, setPhoto] = useState<DraftPhoto>();

  useEffect(
    () => () => {
      if (photo?.local) void deleteLocalPhoto(services, photo.local);
    },
    [services, photo],
  );

  async function pickPhoto(): Promise<void> {
    const [local] = await pickPhotos(1);
    if (!local) return;
    setPhoto({ local, key: null });
    onPick({ local, key: null });
  }

  return { photo, pickPhoto, isPreparing };
}
