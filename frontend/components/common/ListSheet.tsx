import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, spacing } from '../theme/tokens';
import { SheetModal, SheetTitle } from './SheetModal';

interface ListSheetProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'ListEmptyComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Stays above the list, such as a `SearchField`. */
  header?: ReactNode;
}

export function ListSheet<Item>({
  isOpen,
  onClose,
  title,
  header,
  ...listProps
}: ListSheetProps<Item>): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <SheetModal onClose={onClose} height="92%">
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <SheetTitle title={title} onClose={onClose} />
        {header ? <View style={styles.header}>{header}</View> : null}
        <BottomSheetFlatList
          keyboardShouldPersistTaps="handled"
          initialNumToRender={12}
          windowSize={5}
          {...listProps}
          contentContainerStyle={{
            paddingHorizontal: GUTTER,
            paddingBottom: insets.bottom + spacing.lg,
          }}
        />
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
