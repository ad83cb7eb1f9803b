/** Set `launchPayload` before renderApp to start the app from a tap. */
export function createFakePush() {
  const tapListeners = new Set();
  return {
    permission: 'undetermined',
    requestCount: 0,
    launchPayload: undefined,
    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      this.requestCount++;
      if (this.permission === 'undetermined') this.permission = 'granted';
      return this.permission;
    },
    getDeviceToken: async () => ({ platform: 'ios', token: 'phone-token' }),
    addTapListener(onTap) {
      tapListeners.add(onTap);
      if (this.launchPayload) onTap(this.launchPayload);
      this.launchPayload = undefined;
      return () => tapListeners.delete(onTap);
    },
    tapPush: (payload) => tapListeners.forEach((onTap) => onTap(payload)),
    dismissAllPushes: jest.fn(async () => undefined),
  };
}
