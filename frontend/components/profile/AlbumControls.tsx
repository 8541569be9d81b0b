import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { usePhotoPicker } from '../../hooks/media/usePhotoPicker';
import { useAlbumUploads } from '../../hooks/profile/useAlbumUploads';
import { requireMember } from '../../store/signInPromptStore';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';
import { Column, Row } from '../common/Stack';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AlbumVideoSheet } from './AlbumVideoSheet';

const PHOTOS_PER_UPLOAD = 10;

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
  const { isCompact } = useTheme();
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
            style={styles.fill}
            onPress={uploads.discard}
          />
          <Button label={t('common.actions.retry')} style={styles.fill} onPress={uploads.retry} />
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
    <Row gap="xs" isWrapping style={styles.controls}>
      <Chip
        label={t('profile.album.addPhotos')}
        icon={isCompact ? undefined : 'add-photo-alternate'}
        size="small"
        disabled={isPreparing}
        onPress={() =>
          requireMember(async () => uploads.upload(await pickPhotos(PHOTOS_PER_UPLOAD)))
        }
      />
      <Chip
        label={t('profile.album.addVideo')}
        icon={isCompact ? undefined : 'video-call'}
        size="small"
        onPress={() => requireMember(() => setIsVideoSheetOpen(true))}
      />
      {hasItems && (
        <Button
          label={t(isEditing ? 'common.actions.done' : 'profile.album.edit')}
          variant="ghost"
          size="small"
          style={styles.editButton}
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The touch targets are taller than the chips.
  controls: { marginVertical: -spacing.sm },
  editButton: { marginLeft: 'auto' },
});
