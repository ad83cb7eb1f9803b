import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useRevokedFileRemoval } from '../features/pay-documents/use-revoked-file-removal';
import { useCurrentUser } from '../runtime/use-services';
import { AppStack } from './app-stack';

export function WorkerLayout(): ReactElement {
  const { role } = useCurrentUser();
  useRevokedFileRemoval();
  return (
    <AppStack>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={role === 'temp'}>
        <Stack.Screen name="(temp)" />
      </Stack.Protected>
    </AppStack>
  );
}
