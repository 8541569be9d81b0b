import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { View } from 'react-native';
import { i18n } from '../../lib/i18n';
import { explainDeniedPermission } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import { useServices } from '../common/useServices';

const IMAGE_WIDTH_PX = 1080;

interface ShareRequest {
  view: View;
  aspectRatio: number;
  destination: 'shareSheet' | 'gallery';
}

/** Renders a view to an image, and sends that to the share sheet or the gallery. */
export function useShareImage(): UseMutationResult<void, Error, ShareRequest> {
  const { viewCapturer, sharer } = useServices();
  return useMutation({
    mutationFn: async ({ view, aspectRatio, destination }) => {
      const uri = await viewCapturer.captureView(
        view,
        IMAGE_WIDTH_PX,
        Math.round(IMAGE_WIDTH_PX / aspectRatio),
      );
      if (destination === 'shareSheet') {
        await sharer.shareImage(uri);
      } else if ((await sharer.saveToGallery(uri)) === 'saved') {
        showToast('success', i18n.t('training.share.imageSaved'));
      } else {
        void explainDeniedPermission(
          i18n.t('training.share.deniedTitle'),
          i18n.t('training.share.deniedMessage'),
        );
      }
    },
  });
}
