import { brand } from '@relais/contracts';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import type { ColorScheme } from './colors';
import { createPalette, type Palette } from './create-palette';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  isMotionReduced: boolean;
}

const PALETTES = {
  light: createPalette('light', brand.color),
  dark: createPalette('dark', brand.color),
};
const ThemeContext = createContext<Theme>({
  colorScheme: 'light',
  colors: PALETTES.light,
  isMotionReduced: false,
});

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo<Theme>(
    () => ({ colorScheme, colors: PALETTES[colorScheme], isMotionReduced }),
    [colorScheme, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
