import { allowSignedIn } from '../expected-statuses';

export const accessCases = {
  registerDeviceToken: {
    expected: allowSignedIn(204),
    createInput: () => ({ body: { platform: 'ios', token: 'abc' } }),
  },
  getPushSettings: { expected: allowSignedIn(200) },
  updatePushSetting: {
    expected: allowSignedIn(204),
    createInput: () => ({ body: { category: 'pay', isMuted: true } }),
  },
};
