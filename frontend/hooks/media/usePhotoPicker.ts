import type { LocalPhoto } from '@onetwo/domain/media/photo';
import { useState } from 'react';
import { i18n } from '../../lib/i18n';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { pickPhotoUris, type PhotoSource } from '../../services/media/pickPhotoUris';
import { preparePhoto } from '../../services/media/preparePhoto';
import {
  explainDeniedPermission,
  showActionSheet,
  type SheetAction,
} from '../../store/dialogStore';
import { takeRecoveredPhotoUris, useRecoveredPhotoStore } from '../../store/recoveredPhotoStore';
import { showToast } from '../../store/toastStore';
import { useServices } from '../common/useServices';

function askForSource(): Promise<PhotoSource | 'recovered' | null> {
  const hasRecoveredPhotos = useRecoveredPhotoStore.getState().uris.length > 0;
  return new Promise((resolve) => {
    const recoveryAction: SheetAction = {
      label: i18n.t('media.recovered.use'),
      icon: 'history',
      onPress: () => resolve('recovered'),
    };
    showActionSheet({
      title: i18n.t('media.addPhoto'),
      actions: [
        ...(hasRecoveredPhotos ? [recoveryAction] : []),
        {
          label: i18n.t('media.chooseFromLibrary'),
          icon: 'photo-library',
          onPress: () => resolve('library'),
        },
        {
          label: i18n.t('media.takePhoto'),
          icon: 'photo-camera',
          onPress: () => resolve('camera'),
        },
      ],
      onCancel: () => resolve(null),
    });
  });
}

function reportPhotoFailure(error: unknown): never[] {
  logError('Picking or preparing a photo failed', error);
  showToast('error', i18n.t('media.errors.unreadablePhoto'));
  return [];
}

async function askForPhotoUris(maxCount: number, isSquare: boolean): Promise<string[]> {
  const source = await askForSource();
  if (source === null) return [];
  if (source === 'recovered') return takeRecoveredPhotoUris(maxCount);
  const uris = await pickPhotoUris(source, maxCount, isSquare).catch(reportPhotoFailure);
  if (uris !== 'denied') return uris;
  await explainDeniedPermission(
    i18n.t('media.cameraDenied.title'),
    i18n.t('media.cameraDenied.message'),
  );
  return [];
}

/** Works on one photo at a time, to bound memory, and skips a photo that cannot be read. */
async function preparePhotos(
  services: Services,
  uris: string[],
  isSquare: boolean,
): Promise<LocalPhoto[]> {
  let photos: LocalPhoto[] = [];
  for (const uri of uris) {
    photos = photos.concat(await preparePhoto(services, uri, isSquare).catch(reportPhotoFailure));
  }
  return photos;
}

interface PhotoPicker {
  /** Resolves with no photos if the user cancels. It reports its own failures. */
  pickPhotos: (maxCount: number, options?: { isSquare?: boolean }) => Promise<LocalPhoto[]>;
  isPreparing: boolean;
}

export function usePhotoPicker(): PhotoPicker {
  const services = useServices();
  const [isPreparing, setIsPreparing] = useState(false);

  const pickPhotos: PhotoPicker['pickPhotos'] = async (maxCount, options) => {
    const isSquare = options?.isSquare ?? false;
    const uris = await askForPhotoUris(maxCount, isSquare);
    setIsPreparing(true);
    const photos = await preparePhotos(services, uris, isSquare);
    setIsPreparing(false);
    return photos;
  };

  return { pickPhotos, isPreparing };
}
