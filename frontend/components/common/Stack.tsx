import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
}

interface RowProps extends ColumnProps {
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Column({ gap, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[{ gap: gap && spacing[gap] }, style]} />;
}

export function Row({ gap, justify, isWrapping, style, ...props }: RowProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    gap: gap && spacing[gap],
  };
  return <View {...props} style={[layout, style]} />;
}
