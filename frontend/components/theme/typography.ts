import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { Settings } from '@onetwo/domain/account/settings';
import type { TextStyle } from 'react-native';

export const fonts = { PlusJakartaSans_800ExtraBold, ...MaterialIcons.font };

// A weight would make Android replace this font with the system's bold.
const numeralFont: TextStyle = {
  fontFamily: 'PlusJakartaSans_800ExtraBold',
  fontVariant: ['tabular-nums'],
};

export const fontScales: Record<Settings['textScale'], number> = {
  standard: 1,
  large: 1.12,
  extraLarge: 1.25,
};

/** The limit on the system's font scale, which multiplies the app's own. */
export const MAX_SYSTEM_FONT_SCALE = 1.6;

export const textVariants = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700', letterSpacing: -0.3 },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
  numeralSmall: { ...numeralFont, fontSize: 16, lineHeight: 22 },
  numeral: { ...numeralFont, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  numeralLarge: { ...numeralFont, fontSize: 40, lineHeight: 50, letterSpacing: -1 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
