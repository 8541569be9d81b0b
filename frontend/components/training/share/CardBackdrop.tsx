import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Photo } from '../../media/Photo';
import { photoOverlayGradient, shareCardGradients, timerColors } from '../../theme/fixedColors';
import { Glow } from '../Glow';
import type { CardBackground } from './ShareCard';

/** Where the headline's centre is, as a fraction of the card's height. */
const HEADLINE_POSITION = 0.36;
/** The ropes behind the headline, which rise as it does. Both are fractions of the card's width. */
const ROPE_OFFSETS = [-0.1, 0.02, 0.14];
const ROPE_RISE = 0.1;

interface CardBackdropProps {
  background: CardBackground;
  width: number;
  height: number;
}

export function CardBackdrop({ background, width, height }: CardBackdropProps): ReactElement {
  const glowSize = 1.3 * width;
  const headlineY = HEADLINE_POSITION * height;
  const glowPosition = { left: (width - glowSize) / 2, top: headlineY - glowSize / 2 };
  const ropesPath = ROPE_OFFSETS.map(
    (offset) => `M0 ${headlineY + (offset + ROPE_RISE / 2) * width}l${width} ${-ROPE_RISE * width}`,
  ).join('');

  return (
    <View style={styles.backdrop}>
      {typeof background === 'string' ? (
        <>
          <LinearGradient colors={shareCardGradients[background]} style={styles.backdrop} />
          <View style={[styles.glow, glowPosition]}>
            <Glow size={glowSize} color={timerColors.finished.foreground} opacity={0.2} />
          </View>
          <Svg width={width} height={height} style={styles.backdrop}>
            <Path
              d={ropesPath}
              stroke={timerColors.finished.background}
              strokeWidth={0.03 * width}
              strokeLinecap="square"
              opacity={0.25}
            />
          </Svg>
        </>
      ) : (
        <>
          <Photo mediaKey={background.key} local={background.local} style={styles.backdrop} />
          <LinearGradient colors={photoOverlayGradient} style={styles.backdrop} />
        </>
      )}
      <View style={styles.frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
  glow: { position: 'absolute' },
  frame: {
    ...StyleSheet.absoluteFillObject,
    margin: 8,
    borderWidth: 1,
    borderColor: timerColors.rest.track,
    borderRadius: 10,
  },
});
