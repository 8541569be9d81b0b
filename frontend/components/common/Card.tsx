import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** The accessible name of a pressable card. */
  label?: string;
  tone?: Tone;
  isPadded?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  tone,
  isPadded = true,
  testID,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const tint = tone && colors[tones[tone].tint];
  const cardStyle = [
    styles.card,
    isPadded ? styles.padded : styles.clipped,
    tint !== undefined && { backgroundColor: tint, borderColor: tint },
    style,
  ];
  if (!onPress)
    return (
      <View testID={testID} style={cardStyle}>
        {children}
      </View>
    );
  return (
    <Touchable testID={testID} label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
