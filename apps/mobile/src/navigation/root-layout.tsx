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
import { AppLockGate } from '../features/settings/app-lock/app-lock-gate';
import { useAuthSession } from '../runtime/use-services';
import { AppStack } from './app-stack';

/** Mounted once for each signed-in user. */
function SignedInEffects(): null {
  useUserSynchronization();
  return null;
}

/** Mounted while the user has no deletion request. */
function ActiveAccountEffects(): null {
  usePushNotifications();
  return null;
}

export function RootLayout(): ReactElement {
  const { colorScheme } = useTheme();
  const user = useAuthSession((state) => (state.status === 'signed_in' ? state.user : null));
  const isDeletionPending = !!user?.deletionRequestedAt;
  const role = isDeletionPending ? undefined : user?.role;
  const isAppVersionSupported = useIsAppVersionSupported();
  useAppConfigSynchronization();

  return (
    <Column isFlexible fill="background">
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <AppLockGate>
        <AppStack>
          <Stack.Protected guard={!isAppVersionSupported}>
            <Stack.Screen name="update-required" />
          </Stack.Protected>
          <Stack.Protected guard={isAppVersionSupported}>
            <Stack.Protected guard={isDeletionPending}>
              <Stack.Screen name="deletion-pending" />
            </Stack.Protected>
            <Stack.Protected guard={!user}>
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
      </AppLockGate>
      {user && <SignedInEffects />}
      {role && <ActiveAccountEffects />}
      <ToastHost />
    </Column>
  );
}
