import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, spacing } from '../theme/tokens';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFooter } from './ScreenFooter';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  /** A `TabHeader`, `BackHeader` or `StaffHeader`, which covers the top inset. */
  header?: ReactNode;
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Scrolls the children inside the gutter. Otherwise they fill the screen. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** The tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Shrinks the content so that the footer stays above the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  floatingButton,
  isScrollable = false,
  onRefresh,
  isTab = false,
  avoidsKeyboard = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = useRefreshControl(onRefresh);
  const bottomInset = isTab ? 0 : insets.bottom;

  const layout = (
    <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner />
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
            contentContainerStyle={[styles.content, Boolean(floatingButton) && styles.clearance]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {floatingButton}
      </View>
      {footer ? <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter> : null}
    </View>
  );

  if (!avoidsKeyboard) return layout;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {layout}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
}));
