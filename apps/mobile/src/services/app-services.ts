import type { Locale, Position } from '@relais/contracts';
import type { ComponentType } from 'react';

import type { CameraService, ImageEditor, PhotoPicker } from './capture-services';
import type { FilePicker, FileStore, PdfViewProps, Sharing } from './file-services';
import type { MapViewProps } from './map-view';
import type { Permission } from './permission';
import type { PushService } from './push-service';

export interface Clock {
  getCurrentTime(): Date;
  waitForDuration(durationMs: number): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  addListener(onChange: (isOnline: boolean) => void): () => void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocationService {
  getPermission(): Promise<Permission>;
  /** Asks for permission if needed. Returns null when it is denied; throws without a position. */
  requestPosition(): Promise<Position | null>;
}

export interface Biometrics {
  /** False on a phone without a screen lock. */
  isAvailable(): Promise<boolean>;
  /** Asks for a face or a fingerprint, or else the phone's passcode. False when it is cancelled. */
  authenticateOwner(options: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Links {
  openUrl(url: string): Promise<void>;
  openDirections(address: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports each URL that opens the app, including the one that started it. */
  addUrlListener(onUrl: (url: string) => void): () => void;
}

export interface NativeTheme {
  /** Applies to system dialogs, pickers and Android's navigation bar. */
  appearance: 'system' | 'light' | 'dark';
  /** The window's colour, which shows during a rotation. */
  backgroundColor: string;
}

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** Every outside effect of the app. Only `src/device/` imports native modules for these. */
export interface AppServices {
  apiUrl: string;
  appVersion: string;
  deviceName: string;
  clock: Clock;
  connectivity: Connectivity;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  createUuid: () => string;
  getDeviceLocale: () => Locale;
  playHaptic: (effect: HapticEffect) => void;
  applyNativeTheme: (theme: NativeTheme) => void;
  /** The keychain: tokens only. */
  secureStore: KeyValueStore;
  /** Encrypted storage for the cache, the queue and preferences. */
  localStore: KeyValueStore;
  fileStore: FileStore;
  filePicker: FilePicker;
  photoPicker: PhotoPicker;
  camera: CameraService;
  imageEditor: ImageEditor;
  sharing: Sharing;
  location: LocationService;
  links: Links;
  biometrics: Biometrics;
  push: PushService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** Null in an Android build without a Google Maps API key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Extra content under the actions of the Welcome screen. */
  WelcomeFooter?: ComponentType;
}
