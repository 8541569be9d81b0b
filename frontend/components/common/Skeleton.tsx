import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useTranslation } from '../../hooks/common/useTranslation';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.sm,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius, backgroundColor: colors.border }, style]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the skeletons inside it with one animation, and announces them as loading. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Animated.View accessible aria-busy aria-label={t('ui.loading')} style={[style, PULSE]}>
      {children}
    </Animated.View>
  );
}
