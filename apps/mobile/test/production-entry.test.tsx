import { render, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry, Linking } from 'react-native';

import { createLocalStore } from '../src/device/local-store';
import { secureStore } from '../src/device/secure-store';
import { FakeNetwork } from './fakes/fake-network';
import { fillField, pressButton } from './user-actions';

// jest-expo mocks the native side of the other Expo modules.
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({
    execAsync: async () => undefined,
    runAsync: async () => undefined,
    getFirstAsync: async () => null,
  })),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => undefined,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: () => ({ languageTag: 'fr' }) }));
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
jest.mock('react-native-maps', () => 'MapView');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// `require.context` exists only in Metro.
jest.mock('../src/navigation/route-context', () => ({
  routeContext: jest.requireActual('./render-app').createRouteContext(),
}));

const network = new FakeNetwork();
let App;

function setLaunchUrl(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  jest.spyOn(jest.requireActual('expo-linking'), 'getLinkingURL').mockReturnValue(url);
}

function failNextKeychainRead() {
  getItemAsync.mockRejectedValueOnce(new Error('Keychain is unavailable'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = server.testServer.url;
  global.fetch = (url, init) => network.sendRequest(url, init);
  global.WebSocket = nodeGlobals.WebSocket;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  App = getRootComponent();
});

beforeEach(() => setLaunchUrl('relais://'));
afterEach(() => network.waitUntilIdle());

describe('production entry', () => {
  it('reaches Welcome with the device adapters', async () => {
    render(<App />);

    expect(await screen.findByRole('button', { name: 'Créer mon compte' })).toBeOnTheScreen();
  });

  it('opens the offer of the launch URL after sign-in', async () => {
    const { email, password } = await server.createCandidate();
    setLaunchUrl(`relais://offers/${(await server.createOffer()).id}`);
    render(<App />);

    await pressButton('Me connecter');
    await fillField('Adresse e-mail', email);
    await fillField('Mot de passe', password);
    await pressButton('Me connecter');

    expect(await screen.findByRole('button', { name: 'Postuler' })).toBeOnTheScreen();
  });

  it('replaces the splash screen with an error when the keychain fails', async () => {
    hideSplashScreen.mockClear();
    failNextKeychainRead();

    render(<App />);

    await screen.findByText('Impossible de démarrer');
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  });

  it('starts on retry after the keychain has failed', async () => {
    failNextKeychainRead();
    render(<App />);

    await pressButton('Réessayer');

    expect(await screen.findByRole('button', { name: 'Créer mon compte' })).toBeOnTheScreen();
  });
});

describe('createLocalStore', () => {
  it('opens the database again after a failure', async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error('Disk is full'));
    const localStore = createLocalStore(secureStore);

    await expect(localStore.getItem('key')).rejects.toThrow('Disk is full');
    await expect(localStore.getItem('key')).resolves.toBeNull();
  });
});
