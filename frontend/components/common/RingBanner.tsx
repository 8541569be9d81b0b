import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';

const CORNER_POST_PATH = 'M196 34V200';
const ROPES_PATH = 'M0 190 196 52l60 22M60 200 196 96l60 24M122 200l74-60 60 26';

interface RingBannerProps {
  /** A background for white text. It defaults to the theme's `band`. */
  backgroundColor?: string;
  /** Sits under the coloured part, on the card's surface. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The coloured card that heads a screen, with the corner of a ring drawn behind its content. */
export function RingBanner({ backgroundColor, footer, children }: RingBannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card isPadded={false} style={!footer && styles.borderless}>
      <View style={[styles.banner, { backgroundColor: backgroundColor ?? colors.band }]}>
        <Svg
          aria-hidden
          width={176}
          height={132}
          viewBox="0 0 240 180"
          opacity={0.16}
          style={styles.drawing}
        >
          <Path d={ROPES_PATH} fill="none" stroke={colors.black} strokeWidth={7} />
          <Path d={CORNER_POST_PATH} stroke={colors.black} strokeWidth={22} strokeLinecap="round" />
        </Svg>
        {children}
      </View>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  borderless: { borderWidth: 0 },
  banner: { overflow: 'hidden', gap: spacing.lg, padding: spacing.xl },
  drawing: { position: 'absolute', right: 0, bottom: 0 },
});
