import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Overrides the theme's status bar style while its screen is focused. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
