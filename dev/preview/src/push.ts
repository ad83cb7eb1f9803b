import type { PushService } from '../../../apps/mobile/src/services/push-service';

/** Registers a token, so that pushes appear in the dev server's push log. None is displayed. */
export const push: PushService = {
  // Set the localStorage item `preview-push-permission` to `denied` to see that state.
  getPermission: async () =>
    localStorage.getItem('preview-push-permission') === 'denied' ? 'denied' : 'granted',
  requestPermission: async () => 'granted',
  getDeviceToken: async () => ({ platform: 'android', token: `preview-${crypto.randomUUID()}` }),
  addTapListener: () => () => undefined,
  dismissAllPushes: async () => undefined,
};
