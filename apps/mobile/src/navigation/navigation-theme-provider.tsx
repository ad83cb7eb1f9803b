import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useTheme } from '../design-system';
import { useServices } from '../runtime/use-services';

/** Applies the theme to what the navigators and the system draw around the screens. */
export function NavigationThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { applyNativeTheme, preferences } = useServices();
  const appearance = useStore(preferences, (state) => state.appearance);
  const { colorScheme, colors } = useTheme();
  const { background } = colors;
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [background, colorScheme]);
  useEffect(
    () => applyNativeTheme({ appearance, backgroundColor: background }),
    [appearance, applyNativeTheme, background],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
