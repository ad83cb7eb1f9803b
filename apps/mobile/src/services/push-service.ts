import type { DeviceToken } from '@relais/contracts';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** `channelName` is shown in Android's notification settings. */
  requestPermission(channelName: string): Promise<PushPermission>;
  /** Throws offline, and in an Android build without Firebase configuration. */
  getDeviceToken(): Promise<DeviceToken>;
  /** Reports the data of each tapped push, including the one that started the app. */
  addTapListener(onTap: (payload: unknown) => void): () => void;
  dismissAllPushes(): Promise<void>;
}
