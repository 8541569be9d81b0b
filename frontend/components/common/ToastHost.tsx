import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../store/toastStore';
import { createStyles } from '../theme/createStyles';
import { GUTTER, radius, shadows, spacing, TRANSITION_DURATION_MS } from '../theme/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';

const APPEARANCES = {
  success: { icon: 'check-circle', tone: 'primary', durationMs: 3000 },
  info: { icon: 'info', tone: 'info', durationMs: 4000 },
  error: { icon: 'error', tone: 'danger', durationMs: 5000 },
} as const;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, APPEARANCES[toast.tone].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (toast === null) return null;
  const { icon, tone } = APPEARANCES[toast.tone];
  return (
    <Animated.View
      key={toast.message}
      accessible
      role="alert"
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <IconTile icon={icon} tone={tone} size={36} />
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    // The header's buttons stay usable under the toast.
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
