import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '../../hooks/media/usePhotoPicker';
import { useAlbumUploads } from '../../hooks/profile/useAlbumUploads';
import { requireMember } from '../../store/signInPromptStore';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Column, Row } from '../common/Stack';
import { AlbumVideoSheet } from './AlbumVideoSheet';

const PHOTOS_PER_UPLOAD = 10;
const FILL_STYLE = { flex: 1 };

interface AlbumControlsProps {
  uid: string;

  hasItems: boolean;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

export function AlbumControls({
  uid,
  hasItems,
  isEditing,
  onEditingChange,
}: AlbumControlsProps): ReactElement {
  const { t } = useTranslation();
  const { pickPhotos, isPreparing } = usePhotoPicker();
  const [isVideoSheetOpen, setIsVideoSheetOpen] = useState(false);
  const uploads = useAlbumUploads(uid);
  const count = uploads.remainingCount;

  if (count > 0 && !uploads.isUploading) {
    return (
      <Column gap="sm">
        <Notice
          tone="danger"
          icon="cloud-off"
          message={t('profile.album.uploadFailed', { count })}
        />
        <Row gap="sm">
          <Button
            label={t('common.actions.cancel')}
            variant="secondary"
            style={FILL_STYLE}
            onPress={uploads.discard}
          />
          <Button label={t('common.actions.retry')} style={FILL_STYLE} onPress={uploads.retry} />
        </Row>
      </Column>
    );
  }
  if (count > 0) {
    return (
      <Notice tone="info" icon="cloud-upload" message={t('profile.album.uploading', { count })} />
    );
  }
  return (
    <Row gap="sm">
      <Button
        label={t('profile.album.addPhotos')}
        variant="tonal"
        size="small"
        isLoading={isPreparing}
        style={FILL_STYLE}
        onPress={() =>
          requireMember(async () => uploads.upload(await pickPhotos(PHOTOS_PER_UPLOAD)))
        }
      />
      <Button
        label={t('profile.album.addVideo')}
        variant="tonal"
        size="small"
        style={FILL_STYLE}
        onPress={() => requireMember(() => setIsVideoSheetOpen(true))}
      />
      {hasItems && (
        <Button
          label={t(isEditing ? 'common.actions.done' : 'profile.album.edit')}
          variant={isEditing ? 'primary' : 'secondary'}
          size="small"
          onPress={() => onEditingChange(!isEditing)}
        />
      )}
      <AlbumVideoSheet
        uid={uid}
        isOpen={isVideoSheetOpen}
        onClose={() => setIsVideoSheetOpen(false)}
      />
    </Row>
  );
}
