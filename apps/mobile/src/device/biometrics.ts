import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Biometrics } from '../services/app-services';

export const biometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  // The passcode fallback is on unless `disableDeviceFallback` is set.
  authenticateOwner: async (options) => (await authenticateAsync(options)).success,
};
