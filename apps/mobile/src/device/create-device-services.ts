import { LOCALES } from '@relais/contracts';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';

import packageJson from '../../package.json';
import type { AppServices } from '../services/app-services';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { DeviceDateTimePicker } from './date-time-picker';
import { filePicker } from './file-picker';
import { fileStore } from './file-store';
import { playHaptic } from './haptics';
import { imageEditor } from './image-editor';
import { links } from './links';
import { createLocalStore } from './local-store';
import { location } from './location';
import { DeviceMapView, isMapAvailable } from './map-view';
import { applyNativeTheme } from './native-theme';
import { DevicePdfView } from './pdf-view';
import { photoPicker } from './photo-picker';
import { createPushService } from './push';
import { secureStore } from './secure-store';
import { sharing } from './sharing';
import { systemClock } from './system-clock';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    appVersion: packageJson.version,
    deviceName: modelName ?? Platform.OS,
    clock: systemClock,
    connectivity: createConnectivity(),
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    createUuid: randomUUID,
    getDeviceLocale: () => findBestLanguageTag(LOCALES)?.languageTag ?? 'fr',
    playHaptic,
    applyNativeTheme,
    secureStore,
    localStore: createLocalStore(secureStore),
    fileStore,
    filePicker,
    photoPicker,
    camera,
    imageEditor,
    sharing,
    location,
    links,
    biometrics,
    push: createPushService(),
    DateTimePicker: DeviceDateTimePicker,
    PdfView: DevicePdfView,
    MapView: isMapAvailable ? DeviceMapView : null,
  };
}
