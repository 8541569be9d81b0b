import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, spacing } from '../theme/tokens';
import { SheetModal, SheetTitle } from './SheetModal';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Rendered in a portal at the root, so they do not see the screen's React contexts. */
  children: ReactNode;
}

export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <SheetModal onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
          <SheetTitle title={title} onClose={onClose} />
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            {children}
          </View>
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});
