import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../media/Photo';
import { photoOverlayGradient, shareCardGradients, timerColors } from '../../theme/fixedColors';
import { Sunburst } from '../Sunburst';
import type { CardBackground } from './ShareCard';

/** Where the headline's centre is, as a fraction of the card's height. */
const HEADLINE_POSITION = 0.36;

interface CardBackdropProps {
  background: CardBackground;
  width: number;
  height: number;
}

export function CardBackdrop({ background, width, height }: CardBackdropProps): ReactElement {
  const burstSize = 1.6 * height;
  const burstPosition = {
    left: (width - burstSize) / 2,
    top: HEADLINE_POSITION * height - burstSize / 2,
  };

  return (
    <View style={styles.backdrop}>
      {typeof background === 'string' ? (
        <>
          <LinearGradient colors={shareCardGradients[background]} style={styles.backdrop} />
          <View style={[styles.burst, burstPosition]}>
            <Sunburst size={burstSize} color={timerColors.finished.foreground} opacity={0.16} />
          </View>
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
  burst: { position: 'absolute' },
  frame: {
    ...StyleSheet.absoluteFillObject,
    margin: 8,
    borderWidth: 1,
    borderColor: timerColors.rest.track,
    borderRadius: 10,
  },
});
