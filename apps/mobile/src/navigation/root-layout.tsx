import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { Column, ToastHost, useTheme } from '../design-system';
import { useUserSynchronization } from '../features/auth/use-user-synchronization';
import {
  useAppConfigSynchronization,
  useIsAppVersionSupported,
} from '../features/config/use-app-config';
import { usePushNotifications } from '../features/push/use-push-notifications';
import { useAuthSession } from '../runtime/use-services';
import { AppStack } from './app-stack';

/** Mounted once for each signed-in user. */
function SignedInEffects(): null {
  useUserSynchronization();
  usePushNotifications();
  return null;
}

export function RootLayout(): ReactElement {
  const { colorScheme } = useTheme();
  const role = useAuthSession(({ status, user }) =>
    status === 'signed_in' ? user?.role : undefined,
  );
  const isAppVersionSupported = useIsAppVersionSupported();
  useAppConfigSynchronization();

  return (
    <Column isFlexible fill="background">
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <AppStack>
        <Stack.Protected guard={!isAppVersionSupported}>
          <Stack.Screen name="update-required" />
        </Stack.Protected>
        <Stack.Protected guard={isAppVersionSupported}>
          <Stack.Protected guard={!role}>
            <Stack.Screen name="(guest)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'candidate' || role === 'temp'}>
            <Stack.Screen name="(worker)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'staff'}>
            <Stack.Screen name="staff" />
          </Stack.Protected>
          <Stack.Protected guard={!!role}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
        </Stack.Protected>
      </AppStack>
      {role && <SignedInEffects />}
      <ToastHost />
    </Column>
  );
}
