import path from 'node:path';

import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppProviders } from '../src/runtime/app-providers';
import { TOKENS_KEY, USER_KEY } from '../src/runtime/auth-session';
import { createAppRuntime } from '../src/runtime/create-app-runtime';
import { createFakeDevice } from './fakes/create-fake-device';
import { recordScreenFaults } from './screen-checks';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');
export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

let runningApp;

export function createRouteContext() {
  return getMockContext(ROUTES_DIRECTORY);
}

/** Terminates the running app. What it stored stays in its `device`. */
export async function closeApp() {
  const app = runningApp;
  runningApp = undefined;
  if (!app) return;
  recordScreenFaults();
  app.view.unmount();
  app.runtime.stopRuntime();
  await app.device.network.waitUntilIdle();
}

/**
 * Starts the real route tree against the test server, and returns the fake device.
 * `user` is a server fixture's user, already signed in. Pass a previous `device` to restart the app.
 */
export async function renderApp({
  user,
  path: initialUrl = '/',
  device = createFakeDevice(),
  window = PHONE_WINDOW,
} = {}) {
  await closeApp();
  if (user) {
    const { accessToken, refreshToken } = user.authResult;
    await device.secureStore.setItem(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }));
    await device.localStore.setItem(USER_KEY, JSON.stringify(await user.client.getMe()));
  }
  Dimensions.set({ window, screen: window });
  const runtime = await createAppRuntime(device);

  // Not renderRouter: its fake timers would drop the timers that the first render starts.
  const view = render(
    <AppProviders runtime={runtime}>
      <ExpoRoot context={createRouteContext()} location={initialUrl} />
    </AppProviders>,
  );

  runningApp = { view, runtime, device };
  return device;
}
