import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../common/Icon';
import { createStyles } from '../theme/createStyles';
import { shareCardGradients } from '../theme/fixedColors';
import { radius } from '../theme/tokens';

interface YouTubeThumbnailProps {
  youtubeId: string;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** The gradient shows until the image loads, and stays if it does not. */
export function YouTubeThumbnail({
  youtubeId,
  iconSize = 22,
  style,
}: YouTubeThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient colors={shareCardGradients.night} style={[styles.frame, style]}>
      <Image
        source={`https://i.ytimg.com/vi/${youtubeId}/hqdefault.jpg`}
        recyclingKey={youtubeId}
        accessibilityLabel=""
        // Another member's video must not stay on the device after they turn on tournament mode.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.playMark, { padding: iconSize / 3 }]}>
        <Icon name="play-arrow" size={iconSize} color="black" />
      </View>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  playMark: { borderRadius: radius.pill, backgroundColor: colors.white, opacity: 0.92 },
}));
