import { createContext, use } from 'react';
import { darkColors, heatmaps, lightColors, tones, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  tones: typeof tones;
  heatmap: readonly [string, string, string, string, string];
  isDark: boolean;
  fontScale: number;
}

export function createTheme(isDark: boolean, fontScale: number): Theme {
  return {
    colors: isDark ? darkColors : lightColors,
    tones,
    heatmap: isDark ? heatmaps.dark : heatmaps.light,
    isDark,
    fontScale,
  };
}

export const ThemeContext = createContext(createTheme(false, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}
