import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const shape = { height, borderRadius: radius.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[shape, { alignSelf: 'stretch', backgroundColor: colors.border }]}
    >
      <View style={[shape, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
