import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useServices } from '../../hooks/common/useServices';
import { useSubmitLock } from '../../hooks/common/useSubmitLock';
import { usePhotoPicker } from '../../hooks/media/usePhotoPicker';
import { deleteLocalPhoto } from '../../services/media/photos';
import { Field, type FieldProps } from '../common/Field';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

const TILE_SIZE = 88;

interface PhotoFieldProps extends FieldProps {
  photos: DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
  maxCount: number;
  /** Leaves a removed photo's files on the device, for an owner that still refers to them. */
  keepsRemovedFiles?: boolean;
}

export function PhotoField({
  photos,
  onChange,
  maxCount,
  keepsRemovedFiles = false,
  ...fieldProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const services = useServices();
  const { pickPhotos, isPreparing } = usePhotoPicker();
  useSubmitLock(isPreparing);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  async function addPhotos(): Promise<void> {
    const localPhotos = await pickPhotos(maxCount - photos.length);
    if (localPhotos.length === 0) return;
    onChange([...photos, ...localPhotos.map((local) => ({ local, key: null }))]);
  }

  function removePhoto(photo: DraftPhoto): void {
    onChange(photos.filter((otherPhoto) => otherPhoto !== photo));
    if (photo.local && !keepsRemovedFiles) void deleteLocalPhoto(services, photo.local);
  }

  return (
    <Field {...fieldProps}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tiles}
      >
        <Touchable
          label={t('media.addPhoto')}
          aria-busy={isPreparing}
          disabled={isPreparing || photos.length >= maxCount}
          onPress={addPhotos}
          style={[styles.tile, styles.addTile]}
        >
          {isPreparing ? (
            <ActivityIndicator color={colors.primaryText} />
          ) : (
            <Icon name="add-a-photo" size={24} color="primaryText" />
          )}
          <Text variant="caption" isBold color="textSecondary">
            {`${photos.length}/${maxCount}`}
          </Text>
        </Touchable>
        {photos.map((photo, index) => (
          <View key={index}>
            <Touchable
              label={t('media.photoNumber', { number: index + 1 })}
              onPress={() => setViewerIndex(index)}
            >
              <Photo mediaKey={photo.key} local={photo.local} style={styles.tile} />
            </Touchable>
            <Touchable
              label={t('media.removePhoto', { number: index + 1 })}
              disabled={isPreparing}
              onPress={() => removePhoto(photo)}
              style={styles.removeTarget}
            >
              <View style={styles.removeMark}>
                <Icon name="close" size={16} color="white" />
              </View>
            </Touchable>
          </View>
        ))}
      </ScrollView>
      <PhotoViewer photos={photos} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { gap: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.md },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeMark: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
