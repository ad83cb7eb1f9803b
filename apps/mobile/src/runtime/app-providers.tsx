import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ThemeProvider } from '../design-system';
import type { AppRuntime } from './create-app-runtime';
import { ServicesContext } from './use-services';

export function AppProviders({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactElement {
  const appearance = useStore(runtime.preferences, (preferences) => preferences.appearance);
  return (
    <ServicesContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={runtime.i18n}>
          <ThemeProvider appearance={appearance}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
