import type { DeviceToken } from '@relais/contracts';

import type { Permission } from './permission';

export interface PushService {
  getPermission(): Promise<Permission>;
  /** `channelName` is shown in Android's notification settings. */
  requestPermission(channelName: string): Promise<Permission>;
  /** Throws offline, and in an Android build without Firebase configuration. */
  getDeviceToken(channelName: string): Promise<DeviceToken>;
  /** Reports the data of each tapped push, including the one that started the app. */
  addTapListener(onTap: (payload: unknown) => void): () => void;
  dismissAllPushes(): Promise<void>;
}
