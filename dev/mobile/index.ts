import Constants from 'expo-constants';

import { createDeviceServices } from '../../apps/mobile/src/device/create-device-services';
import { registerApp } from '../../apps/mobile/src/register-app';
import { DemoAccountPicker } from './demo-account-picker';
import { getDevApiUrl } from './get-dev-api-url';

// `hostUri` is Metro's address as the phone reaches it; the dev API runs on the same computer.
const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

registerApp({
  ...createDeviceServices(getDevApiUrl(metroHostname)),
  WelcomeFooter: DemoAccountPicker,
});
