import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ThemeProvider } from '../design-system';
import { FONT_SOURCES } from '../design-system/theme/typography';
import type { AppServices } from '../services/app-services';
import { AppProviders } from './app-providers';
import { createAppRuntime, type AppRuntime } from './create-app-runtime';
import { StartFailureScreen } from './start-failure-screen';

interface AppLoaderProps {
  services: AppServices;
  children: ReactNode;
}

/** Keeps the splash screen until the fonts and the stored state are loaded, or have failed. */
export function AppLoader({ services, children }: AppLoaderProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [runtime, setRuntime] = useState<AppRuntime>();
  const [hasFailed, setHasFailed] = useState(false);
  const isSettled = (areFontsLoaded || !!fontError) && (!!runtime || hasFailed);

  const startRuntime = useCallback(() => {
    createAppRuntime(services).then(setRuntime, (error: unknown) => {
      console.warn('createAppRuntime failed', error);
      setHasFailed(true);
    });
  }, [services]);

  function retryStart(): void {
    setHasFailed(false);
    startRuntime();
  }

  useEffect(startRuntime, [startRuntime]);
  useEffect(() => () => runtime?.stopRuntime(), [runtime]);
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (runtime) return <AppProviders runtime={runtime}>{children}</AppProviders>;
  return (
    <ThemeProvider appearance="system">
      <StartFailureScreen locale={services.getDeviceLocale()} onRetry={retryStart} />
    </ThemeProvider>
  );
}
