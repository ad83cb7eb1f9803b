import packageJson from '../../../apps/mobile/package.json';
import { systemClock } from '../../../apps/mobile/src/device/system-clock';
import { SchematicMap } from '../../../apps/mobile/src/features/map/schematic-map';
import type {
  AppServices,
  Connectivity,
  KeyValueStore,
  Links,
} from '../../../apps/mobile/src/services/app-services';
import { DemoAccountPicker } from '../../mobile/demo-account-picker';
import { getDevApiUrl } from '../../mobile/get-dev-api-url';
import { camera } from './camera';
import { PreviewDateTimePicker } from './date-time-picker';
import { filePicker } from './file-picker';
import { fileStore } from './file-store';
import { imageEditor } from './image-editor';
import { location } from './location';
import { PreviewPdfView } from './pdf-view';
import { photoPicker } from './photo-picker';
import { push } from './push';
import { sharing } from './sharing';

const browserStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const connectivity: Connectivity = {
  addListener(onChange) {
    const abortController = new AbortController();
    const reportState = (): void => onChange(navigator.onLine);
    window.addEventListener('online', reportState, { signal: abortController.signal });
    window.addEventListener('offline', reportState, { signal: abortController.signal });
    reportState();
    return () => abortController.abort();
  },
};

const links: Links = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openDirections: (address) =>
    links.openUrl(`https://www.openstreetmap.org/search?query=${encodeURIComponent(address)}`),
  openSystemSettings: async () =>
    window.alert('On a phone, this opens the system settings of the app.'),
  // A browser receives no link with the app's scheme.
  addUrlListener: () => () => undefined,
};

/** Browser stand-ins for the phone's services. */
export function createPreviewServices(): AppServices {
  return {
    // Playwright sets the item, so that one exported bundle serves any API port.
    apiUrl: localStorage.getItem('preview-api-url') ?? getDevApiUrl(window.location.hostname),
    appVersion: packageJson.version,
    deviceName: 'Chromium',
    clock: systemClock,
    connectivity,
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    createUuid: () => crypto.randomUUID(),
    getDeviceLocale: () => (navigator.language.startsWith('en') ? 'en' : 'fr'),
    playHaptic: () => undefined,
    applyNativeTheme({ backgroundColor }) {
      document.body.style.backgroundColor = backgroundColor;
    },
    secureStore: browserStore,
    localStore: browserStore,
    fileStore,
    filePicker,
    photoPicker,
    camera,
    imageEditor,
    sharing,
    location,
    links,
    push,
    biometrics: {
      isAvailable: async () => true,
      authenticateOwner: async () =>
        window.confirm('On a phone, this asks for a face, a fingerprint or the passcode.'),
    },
    DateTimePicker: PreviewDateTimePicker,
    PdfView: PreviewPdfView,
    // The preview works without internet access, so it has no tiles.
    MapView: SchematicMap,
    WelcomeFooter: DemoAccountPicker,
  };
}
