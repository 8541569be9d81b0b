import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  outlined: 'text',
  filled: 'onPrimary',
  overlay: 'white',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` is for a button over a photo. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  count?: number;
  isSelected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  count = 0,
  isSelected,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={count > 0 ? `${label}, ${count}` : label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={24} color={color ?? ICON_COLORS[variant]} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  filled: { backgroundColor: colors.primary },
  overlay: { borderRadius: radius.pill, backgroundColor: colors.scrim },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xxs },
}));
