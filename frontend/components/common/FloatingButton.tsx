import type { ReactElement } from 'react';
import { playHaptic } from '../../lib/haptics';
import { createStyles } from '../theme/createStyles';
import { GUTTER, radius, shadows, spacing } from '../theme/tokens';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FloatingButtonProps extends ButtonAction {
  icon: IconName;
  showsLabel?: boolean;
}

export function FloatingButton({
  icon,
  label,
  onPress,
  showsLabel = false,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    playHaptic('medium');
    onPress();
  }

  return (
    <Touchable label={label} onPress={handlePress} style={styles.button}>
      <Icon name={icon} size={24} color="onPrimary" />
      {showsLabel && (
        <Text variant="subheading" color="onPrimary" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  label: { marginLeft: 6, marginRight: spacing.xs },
}));
