import { useEffect } from 'react';
import { i18n } from '../../lib/i18n';
import { logError } from '../../lib/logError';
import { readPendingPhotoUris } from '../../services/media/pickPhotoUris';
import { useRecoveredPhotoStore } from '../../store/recoveredPhotoStore';
import { showToast } from '../../store/toastStore';

async function recoverPhotos(): Promise<void> {
  const uris = await readPendingPhotoUris();
  if (uris.length === 0) return;
  useRecoveredPhotoStore.setState({ uris });
  showToast('info', i18n.t('media.recovered.notice'));
}

/** Keeps the result of a picker that outlived the app, for `usePhotoPicker` to offer. */
export function usePhotoRecovery(): void {
  useEffect(() => {
    recoverPhotos().catch((error) => logError('Reading the pending picker result failed', error));
  }, []);
}
