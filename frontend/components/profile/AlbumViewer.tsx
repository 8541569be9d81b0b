import { toDraftPhoto } from '@onetwo/domain/media/photo';
import type { AlbumItem } from '@onetwo/domain/profile/albumItem';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Sheet } from '../common/Sheet';
import { PhotoViewer } from '../media/PhotoViewer';
import { YouTubePlayer } from '../media/YouTubePlayer';

interface AlbumViewerProps {
  items: AlbumItem[];
  openItem: AlbumItem | null;
  onClose: () => void;
}

/** Opens a photo in the zoomable pager, and a video in a sheet with the player. */
export function AlbumViewer({ items, openItem, onClose }: AlbumViewerProps): ReactElement {
  const { t } = useTranslation();
  const photos = items.filter((item) => item.kind === 'photo');
  const photoIndex = photos.findIndex(({ id }) => id === openItem?.id);
  return (
    <>
      <PhotoViewer
        photos={photos.map(({ photoKey }) => toDraftPhoto(photoKey))}
        index={photoIndex === -1 ? null : photoIndex}
        onClose={onClose}
      />
      <Sheet isOpen={openItem?.kind === 'video'} onClose={onClose} title={t('profile.album.video')}>
        {openItem?.kind === 'video' && <YouTubePlayer youtubeId={openItem.youtubeId} />}
      </Sheet>
    </>
  );
}
