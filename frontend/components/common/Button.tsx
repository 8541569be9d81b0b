import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  tonal: { foreground: 'primaryText', background: 'primaryTint' },
  ghost: { foreground: 'primaryText' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, ButtonColors>;

const SIZES = {
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  medium: { minHeight: 48, paddingHorizontal: spacing.lg },
  large: { minHeight: 54, paddingHorizontal: spacing.xl },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, isCompact } = useTheme();
  const { foreground, background, border }: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        SIZES[size],
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && !isCompact && icon && (
        <Icon name={icon} size={size === 'small' ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'subheading'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  compact: { paddingHorizontal: spacing.sm },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
