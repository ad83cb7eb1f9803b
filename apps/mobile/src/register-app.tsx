import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { routeContext } from './navigation/route-context';
import { AppLoader } from './runtime/app-loader';
import type { AppServices } from './services/app-services';

/** Starts the app with the outside effects that an entry point hands in. */
export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <AppLoader services={services}>
        <ExpoRoot context={routeContext} />
      </AppLoader>
    );
  }

  registerRootComponent(App);
}
