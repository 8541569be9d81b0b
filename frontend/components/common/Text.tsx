import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '../theme/colors';
import {
  MAX_SYSTEM_FONT_SCALE,
  NUMERAL_FONT_FAMILY,
  numeralFonts,
  textVariants,
  type TextVariant,
} from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const FIXED_LINE_HEIGHT_RATIO = 1.25;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  isBold?: boolean;
  /** A size that ignores the text size settings, for text that is sized to its container. */
  fontSize?: number;
}

/** Uses the system font until the numeral font has loaded, so that launch does not wait for it. */
function NumeralText({ style, ...props }: NativeTextProps): ReactElement {
  const [isLoaded] = useFonts(numeralFonts);
  const font: TextStyle = isLoaded ? { fontFamily: NUMERAL_FONT_FAMILY } : { fontWeight: '800' };
  return <NativeText {...props} style={[font, { fontVariant: ['tabular-nums'] }, style]} />;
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
  const { colors, fontScale } = useTheme();
  const variantStyle = textVariants[variant];
  const textStyle: TextStyle = {
    ...variantStyle,
    ...(isBold && { fontWeight: '700' }),
    color: colors[color],
    textAlign: align,
    fontSize: fontSize ?? Math.round(variantStyle.fontSize * fontScale),
    lineHeight: Math.round(
      fontSize ? fontSize * FIXED_LINE_HEIGHT_RATIO : variantStyle.lineHeight * fontScale,
    ),
  };
  const Component = variant.startsWith('numeral') ? NumeralText : NativeText;
  return (
    <Component
      lineBreakStrategyIOS="hangul-word"
      allowFontScaling={fontSize === undefined}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      {...props}
      style={[textStyle, style]}
    />
  );
}
