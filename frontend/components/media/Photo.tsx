import type { LocalPhoto } from '@onetwo/domain/media/photo';
import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePhotoUri } from '../../hooks/media/usePhotoUri';
import { Icon } from '../common/Icon';
import { createStyles } from '../theme/createStyles';

interface PhotoProps {
  mediaKey?: string | null;
  local?: LocalPhoto | null;
  /** Without a label, the photo is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Must give the photo its size. */
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  mediaKey = null,
  local = null,
  label,
  contentFit = 'cover',
  style,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri({ local, key: mediaKey });
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {uri === null || uri === failedUri ? (
        <Icon name="image-not-supported" size={24} color="borderStrong" />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit={contentFit}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
