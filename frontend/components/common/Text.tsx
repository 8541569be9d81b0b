import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { MAX_SYSTEM_FONT_SCALE, textVariants, type TextVariant } from '../theme/typography';

const FIXED_LINE_HEIGHT_RATIO = 1.25;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  isBold?: boolean;
  /** A size that ignores the text size settings, for text that is sized to its container. */
  fontSize?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isBold = false,
  fontSize,
  style,
  ...props
}: TextProps): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      allowFontScaling={fontSize === undefined}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        styles[color],
        isBold && styles.bold,
        align && { textAlign: align },
        fontSize !== undefined && {
          fontSize,
          lineHeight: Math.round(fontSize * FIXED_LINE_HEIGHT_RATIO),
        },
        style,
      ]}
    />
  );
}

function mapToStyles<Key extends string, Value>(
  values: Record<Key, Value>,
  createStyle: (value: Value) => TextStyle,
): Record<Key, TextStyle> {
  const entries = Object.entries<Value>(values).map(([key, value]) => [key, createStyle(value)]);
  return Object.fromEntries(entries);
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  ...mapToStyles(textVariants, (variant) => ({
    ...variant,
    fontSize: Math.round(variant.fontSize * fontScale),
    lineHeight: Math.round(variant.lineHeight * fontScale),
  })),
  ...mapToStyles(colors, (color) => ({ color })),
  bold: { fontWeight: '700' },
}));
