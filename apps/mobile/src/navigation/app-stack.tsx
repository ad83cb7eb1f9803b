import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '../design-system';

/** A stack whose screens draw their own header. */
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
        ...(unanimatedRouteNames.includes(route.name) && { animation: 'none' }),
      })}
    >
      {children}
    </Stack>
  );
}
