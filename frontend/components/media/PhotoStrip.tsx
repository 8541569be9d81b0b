import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { DraftPhotos } from '../../hooks/media/useDraftPhotos';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

export const PHOTO_TILE_SIZE = 88;

interface PhotoStripProps {
  draftPhotos: DraftPhotos;
  /** Precedes the photos. */
  children?: ReactNode;
}

/** A form's photos on one scrolling line, each with a button that removes it. */
export function PhotoStrip({ draftPhotos, children }: PhotoStripProps): ReactElement {
  const { photos, isPreparing, removePhoto } = draftPhotos;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tiles}
      >
        {children}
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
        {isPreparing && <ActivityIndicator color={colors.primaryText} style={styles.tile} />}
      </ScrollView>
      <PhotoViewer photos={photos} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { gap: spacing.sm },
  tile: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: radius.md },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeMark: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
