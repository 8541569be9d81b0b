import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSettingsStore } from '../../store/settingsStore';
import { fontScales } from './typography';
import { createTheme, ThemeContext, type Theme } from './useTheme';

/** The screen's width, divided by the scale of its text, below which the theme is compact. */
const COMPACT_WIDTH = 280;

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const preference = useSettingsStore((settings) => settings.theme);
  const textScale = useSettingsStore((settings) => settings.textScale);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const fontScale = fontScales[textScale];
  const screen = useWindowDimensions();
  const isCompact = screen.width / (fontScale * screen.fontScale) < COMPACT_WIDTH;
  // `createStyles` caches by the theme's identity.
  const theme = useMemo(
    () => createTheme(isDark, fontScale, isCompact),
    [isDark, fontScale, isCompact],
  );

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={createNavigationTheme(theme)}>
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
