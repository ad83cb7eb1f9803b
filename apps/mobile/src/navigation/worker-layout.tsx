import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useDocumentsPrefetch } from '../features/documents/use-documents-prefetch';
import { useCurrentUser } from '../runtime/use-services';
import { AppStack } from './app-stack';

export function WorkerLayout(): ReactElement {
  const { role } = useCurrentUser();
  useDocumentsPrefetch();
  return (
    <AppStack>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={role === 'temp'}>
        <Stack.Screen name="(temp)" />
      </Stack.Protected>
    </AppStack>
  );
}
