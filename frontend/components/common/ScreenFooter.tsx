import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { GUTTER, spacing } from '../theme/tokens';

const VERTICAL_PADDING = 10;

interface ScreenFooterProps {
  bottomInset: number;
  children: ReactNode;
}

export function ScreenFooter({ bottomInset, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + VERTICAL_PADDING }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: VERTICAL_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
