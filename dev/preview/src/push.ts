import type { PushService } from '../../../apps/mobile/src/services/push-service';

/** Registers a token, so that pushes appear in the dev server's push log. None is displayed. */
export const push: PushService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  getDeviceToken: async () => ({ platform: 'android', token: `preview-${crypto.randomUUID()}` }),
  addTapListener: () => () => undefined,
  dismissAllPushes: async () => undefined,
};
