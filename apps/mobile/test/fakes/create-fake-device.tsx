import { randomUUID } from 'node:crypto';

import { parseISO } from 'date-fns/parseISO';
import { Text, TextInput } from 'react-native';

import { createFakeCamera, createFakeImageEditor } from './fake-capture-services';
import { FakeFileStore } from './fake-file-store';
import { FakeMapView } from './fake-map-view';
import { FakeNetwork } from './fake-network';
import { createFakePush } from './fake-push';

function createMemoryStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Set `nextFiles` to `[{fileName, content, contentType?}]`; left empty, the user cancels. */
function createFakeFilePicker(fileStore) {
  return {
    nextFiles: [],
    async pickFiles() {
      return this.nextFiles.splice(0).map((file) => fileStore.createLocalFile(file));
    },
  };
}

/** Set `position` to null to deny the permission when it is asked. */
function createFakeLocation() {
  return {
    permission: 'undetermined',
    position: { latitude: 45.7606, longitude: 4.8593 },
    async getPermission() {
      return this.permission;
    },
    async requestPosition() {
      this.permission = this.position ? 'granted' : 'denied';
      return this.position;
    },
  };
}

/** Set `launchUrl` before renderApp to start the app from a link. */
function createFakeLinks() {
  return {
    launchUrl: undefined,
    openUrl: jest.fn(async () => undefined),
    openDirections: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    addUrlListener(onUrl) {
      if (this.launchUrl) onUrl(this.launchUrl);
      return () => undefined;
    },
  };
}

function FakeDateTimePicker({ mode, onConfirm }) {
  return (
    <TextInput
      aria-label="Date and time picker"
      onChangeText={(value) => onConfirm(parseISO(mode === 'date' ? value : `2000-01-03T${value}`))}
    />
  );
}

/** AppServices for tests, with `network` to control the connection. */
export function createFakeDevice(overrides = {}) {
  const network = new FakeNetwork();
  const fileStore = new FakeFileStore(network);
  const filePicker = createFakeFilePicker(fileStore);
  return {
    network,
    apiUrl: server.testServer.url,
    appVersion: '1.0.0',
    deviceName: 'Test phone',
    clock: {
      getCurrentTime: () => new Date(server.testServer.clock.getCurrentTime()),
      waitForDuration: jest.fn(async () => undefined),
    },
    connectivity: network,
    fetch: (url, init) => network.sendRequest(url, init),
    createWebSocket: (url) => new nodeGlobals.WebSocket(url),
    createUuid: () => randomUUID(),
    getDeviceLocale: () => 'fr',
    playHaptic: jest.fn(),
    applyNativeTheme: jest.fn(),
    secureStore: createMemoryStore(),
    localStore: createMemoryStore(),
    fileStore,
    filePicker,
    // Both pickers return `filePicker.nextFiles`.
    photoPicker: { pickPhotos: () => filePicker.pickFiles() },
    camera: createFakeCamera(fileStore),
    imageEditor: createFakeImageEditor(fileStore),
    sharing: {
      shareFile: jest.fn(async () => undefined),
      saveFile: jest.fn(async () => true),
      shareText: jest.fn(async () => undefined),
    },
    location: createFakeLocation(),
    biometrics: {
      isAvailable: jest.fn(async () => true),
      authenticateOwner: jest.fn(async () => true),
    },
    push: createFakePush(),
    links: createFakeLinks(),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    // Shows the signature of the file that it was given: `%PDF` for a PDF.
    PdfView: ({ uri }) => <Text>{fileStore.contents.get(uri)?.subarray(0, 4).toString()}</Text>,
    ...overrides,
  };
}
