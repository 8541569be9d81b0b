import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useTranslation } from '../../hooks/common/useTranslation';
import { usePhotoUri } from '../../hooks/media/usePhotoUri';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';

function ZoomablePhoto({ photo, label }: { photo: DraftPhoto; label: string }): ReactElement {
  const uri = usePhotoUri(photo);
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      contentFit="contain"
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, { width, height })}
    />
  );
}

interface PhotoViewerProps {
  photos: DraftPhoto[];
  /** The photo to open at. Null closes the viewer. */
  index: number | null;
  onClose: () => void;
  /** Icon buttons for the top bar. */
  actions?: ReactNode;
}

function PhotoGallery({ photos, index, onClose, actions }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(index ?? 0);

  return (
    <GestureHandlerRootView style={styles.viewer}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={index ?? 0}
        tapOnEdgeToItem={false}
        onIndexChange={setCurrentIndex}
        onSwipe={(direction) => direction === 'down' && onClose()}
        renderItem={(photo, photoIndex) => (
          <ZoomablePhoto photo={photo} label={t('media.photoNumber', { number: photoIndex + 1 })} />
        )}
      />
      <Row justify="space-between" style={[styles.bar, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon="close"
          variant="overlay"
          label={t('common.actions.close')}
          onPress={onClose}
        />
        <Row gap="sm">{actions}</Row>
      </Row>
      {photos.length > 1 && (
        <Row gap="lg" justify="center" style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-left"
            variant="overlay"
            label={t('media.previousPhoto')}
            disabled={currentIndex === 0}
            onPress={() => galleryRef.current?.setIndex(currentIndex - 1)}
          />
          <Text variant="numeralSmall" color="white">
            {`${currentIndex + 1} / ${photos.length}`}
          </Text>
          <IconButton
            icon="chevron-right"
            variant="overlay"
            label={t('media.nextPhoto')}
            disabled={currentIndex === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(currentIndex + 1)}
          />
        </Row>
      )}
    </GestureHandlerRootView>
  );
}

export function PhotoViewer(props: PhotoViewerProps): ReactElement | null {
  if (props.index === null) return null;
  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={props.onClose}>
      <PhotoGallery {...props} />
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
  bar: { position: 'absolute', left: spacing.md, right: spacing.md },
}));
