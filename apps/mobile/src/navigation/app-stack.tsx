import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '../design-system';

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** A stack whose screens draw their own header. A route under `sheets/` opens over the screen. */
export function AppStack({
  unanimatedRouteNames = [],
  children,
}: {
  unanimatedRouteNames?: string[];
  children?: ReactNode;
}): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
        ...(route.name.startsWith('sheets/') && SHEET_OPTIONS),
        ...(unanimatedRouteNames.includes(route.name) && { animation: 'none' }),
      })}
    >
      {children}
    </Stack>
  );
}
