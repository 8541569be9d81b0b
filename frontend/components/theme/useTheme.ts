import { createContext, use } from 'react';
import { darkColors, heatmaps, lightColors, tones, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  tones: typeof tones;
  heatmap: readonly [string, string, string, string, string];
  isDark: boolean;
  fontScale: number;
  /** Whether the text is so large for the screen that decorative icons must make room. */
  isCompact: boolean;
}

export function createTheme(isDark: boolean, fontScale: number, isCompact: boolean): Theme {
  return {
    colors: isDark ? darkColors : lightColors,
    tones,
    heatmap: isDark ? heatmaps.dark : heatmaps.light,
    isDark,
    fontScale,
    isCompact,
  };
}

export const ThemeContext = createContext(createTheme(false, 1, false));

export function useTheme(): Theme {
  return use(ThemeContext);
}
