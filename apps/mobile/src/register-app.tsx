import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Suspense, use, useEffect, type ReactElement } from 'react';

import { FONT_SOURCES } from './design-system/theme/typography';
import { AppProviders } from './runtime/app-providers';
import { createAppRuntime } from './runtime/create-app-runtime';
import type { AppServices } from './services/app-services';

const routeContext = require.context('./app');

/** Starts the app with the outside effects that an entry point hands in. */
export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  const runtimePromise = createAppRuntime(services);

  function LoadedApp(): ReactElement {
    const runtime = use(runtimePromise);
    useEffect(() => SplashScreen.hide(), []);
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  function App(): ReactElement {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    return <Suspense>{(areFontsLoaded || fontError) && <LoadedApp />}</Suspense>;
  }

  registerRootComponent(App);
}
