import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { sendPushJob } from './enqueue-pushes';
import { getPushSettings, updatePushSetting } from './push-settings';
import { registerDeviceToken } from './register-device-token';

export const pushFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.registerDeviceToken, ({ services, user, body }) =>
      registerDeviceToken(services, user.authSessionId, body),
    ),
    implementRoute(apiRoutes.getPushSettings, ({ services, user }) =>
      getPushSettings(services, user.id),
    ),
    implementRoute(apiRoutes.updatePushSetting, ({ services, user, body }) =>
      updatePushSetting(services, user.id, body),
    ),
  ],
  jobs: [sendPushJob],
};
