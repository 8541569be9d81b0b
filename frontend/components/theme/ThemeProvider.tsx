import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSettingsStore } from '../../store/settingsStore';
import { fontScales } from './typography';
import { createTheme, ThemeContext, type Theme } from './useTheme';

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
  // `createStyles` caches by the theme's identity.
  const theme = useMemo(() => createTheme(isDark, fontScales[textScale]), [isDark, textScale]);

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
