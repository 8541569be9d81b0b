import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

interface LetterTileProps extends ComponentProps<typeof Text> {
  size: number;
  fontSize: number;
  backgroundColor: string;
}

/** One or two letters on a rounded square. It is a single view, because lists hold many. */
export function LetterTile({ size, backgroundColor, ...props }: LetterTileProps): ReactElement {
  const shape = { width: size, height: size, lineHeight: size, borderRadius: size * 0.28 };
  return <Text isBold {...props} style={[styles.tile, shape, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  tile: { flexShrink: 0, overflow: 'hidden', textAlign: 'center' },
});
