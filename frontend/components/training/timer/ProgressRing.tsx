import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { TimerPalette } from './TimerFace';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const CIRCLE = { cx: 50, cy: 50, r: 47.5, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface ProgressRingProps {
  size: number;
  remainingMs: number;
  durationMs: number;
  isPaused: boolean;
  palette: TimerPalette;
}

/** Drains on the UI thread between ticks. With Reduce Motion it moves once a tick instead. */
export function ProgressRing({
  size,
  remainingMs,
  durationMs,
  isPaused,
  palette,
}: ProgressRingProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const remainingFraction = useSharedValue(remainingMs / durationMs);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.get()),
  }));

  useEffect(() => {
    remainingFraction.set(remainingMs / durationMs);
    if (isPaused || isMotionReduced) return;
    remainingFraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear }));
  }, [remainingFraction, remainingMs, durationMs, isPaused, isMotionReduced]);

  return (
    <View style={styles.ring}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...CIRCLE} stroke={palette.track} />
        <AnimatedCircle
          {...CIRCLE}
          stroke={palette.foreground}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

// A circle's stroke starts at three o'clock.
const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
