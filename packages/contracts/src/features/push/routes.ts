import { boolean, object } from 'yup';

import { defineRoute, ROLES } from '../../api/route';
import { createEnumSchema } from '../../validation/fields';
import { NOTIFICATION_CATEGORIES } from '../notifications';
import { deviceTokenSchema, pushSettingsSchema } from './schemas';

export const pushRoutes = {
  registerDeviceToken: defineRoute({
    method: 'PUT',
    path: '/v1/me/device-token',
    summary: 'Attach a push token to this authSession, and detach it from any other',
    allowedRoles: ROLES,
    topics: [],
    body: deviceTokenSchema,
  }),
  getPushSettings: defineRoute({
    method: 'GET',
    path: '/v1/me/push-settings',
    summary: 'List the notification categories that send no push',
    allowedRoles: ROLES,
    topics: ['account'],
    response: pushSettingsSchema,
  }),
  updatePushSetting: defineRoute({
    method: 'PATCH',
    path: '/v1/me/push-settings',
    summary: 'Mute or unmute the pushes of one notification category',
    allowedRoles: ROLES,
    topics: ['account'],
    body: object({
      category: createEnumSchema(NOTIFICATION_CATEGORIES).required(),
      isMuted: boolean().required(),
    }),
  }),
};
