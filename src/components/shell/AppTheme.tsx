import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { PaletteContext, palettes } from '@/theme';

const COLOR_SCHEME_BY_PREFERENCE = {
  system: 'unspecified',
  light: 'light',
  dark: 'dark',
  black: 'dark',
} as const;

/** Applies the user's theme to components, navigators and the system's bars. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const preference = usePreferencesStore((state) => state.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = palettes[preference === 'system' ? systemTheme : preference];
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background: palette.background, primary: palette.accent };

  // The photo picker, the share sheet and text menus follow the app's native color scheme.
  const colorScheme = COLOR_SCHEME_BY_PREFERENCE[preference];
  useEffect(() => Appearance.setColorScheme(colorScheme), [colorScheme]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palette.background);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <ThemeProvider value={{ ...baseTheme, colors }}>{children}</ThemeProvider>
    </PaletteContext>
  );
}
