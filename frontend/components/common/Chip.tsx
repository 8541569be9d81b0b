import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playHaptic } from '../../lib/haptics';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SELECTED_COLORS = { small: 'primaryText', medium: 'onPrimary' } as const;

interface ChipProps extends ButtonAction {
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A small chip is a secondary filter: selection tints it instead of filling it. */
  size?: 'small' | 'medium';
  role?: 'button' | 'radio';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  size = 'medium',
  role = 'button',
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? SELECTED_COLORS[size] : 'textSecondary';
  const selectedStyle = size === 'small' ? styles.tinted : styles.filled;

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={label}
      {...(role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected })}
      disabled={disabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, styles[size], isSelected && selectedStyle]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant={size === 'small' ? 'caption' : 'label'}
          isBold={isSelected || size === 'small'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  small: { minHeight: 30, paddingHorizontal: 10 },
  medium: { minHeight: 36, paddingHorizontal: 14 },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  tinted: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
