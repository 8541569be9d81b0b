import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER } from '../theme/tokens';

interface ChipRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls from edge to edge, so its parent must not have a gutter. */
export function ChipRow({ children, style }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: 6, paddingHorizontal: GUTTER },
});
