import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { Column, ToastHost } from '../design-system';
import { useUserSynchronization } from '../features/auth/use-user-synchronization';
import {
  useAppConfigSynchronization,
  useIsAppVersionSupported,
} from '../features/config/use-app-config';
import { usePushNotifications } from '../features/push/use-push-notifications';
import { AppLockGate } from '../features/settings/app-lock/app-lock-gate';
import { useAuthSession } from '../runtime/use-services';
import { AppStack } from './app-stack';
import { NavigationThemeProvider } from './navigation-theme-provider';
import { usePendingOfferLink } from './use-pending-offer-link';

/** A separate component, so that a change of path does not render the layout again. */
function LinkEffects(): null {
  usePendingOfferLink();
  return null;
}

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
  const user = useAuthSession((state) => (state.status === 'signed_in' ? state.user : null));
  const isDeletionPending = !!user?.deletionRequestedAt;
  const role = isDeletionPending ? undefined : user?.role;
  const isAppVersionSupported = useIsAppVersionSupported();
  useAppConfigSynchronization();

  return (
    <Column isFlexible fill="background">
      <NavigationThemeProvider>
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
      </NavigationThemeProvider>
      <LinkEffects />
      {user && <SignedInEffects />}
      {role && <ActiveAccountEffects />}
      <ToastHost />
    </Column>
  );
}
