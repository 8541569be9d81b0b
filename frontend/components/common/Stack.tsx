import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
}

interface RowProps extends ColumnProps {
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Column({ gap, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[gap && gapStyles[gap], style]} />;
}

export function Row({ gap, justify, isWrapping, style, ...props }: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        gap && gapStyles[gap],
        justify && { justifyContent: justify },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);
