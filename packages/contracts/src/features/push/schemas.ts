import { array, object, string, type InferType } from 'yup';

import { createEnumSchema, createTextSchema } from '../../validation/fields';
import { NOTIFICATION_CATEGORIES } from '../notifications';

/** The Android notification channel that the app creates and the server names. */
export const PUSH_CHANNEL_ID = 'default';

export const deviceTokenSchema = object({
  platform: createEnumSchema(['ios', 'android']).required(),
  // An APNs token becomes part of a request path.
  token: createTextSchema(1000)
    .matches(/^[\w:-]+$/)
    .required(),
});
export type DeviceToken = InferType<typeof deviceTokenSchema>;

const pushDataSchema = object({
  notificationId: string().required(),
  userId: string().required(),
  path: string()
    .matches(/^\/(?!\/)/)
    .required(),
}).required();
export type PushData = InferType<typeof pushDataSchema>;

/** Returns undefined for a payload that this server did not build. */
export function parsePushData(payload: unknown): PushData | undefined {
  return pushDataSchema.isValidSync(payload, { strict: true }) ? payload : undefined;
}

export const pushSettingsSchema = object({
  mutedCategories: array(createEnumSchema(NOTIFICATION_CATEGORIES).required()).required(),
});
export type PushSettings = InferType<typeof pushSettingsSchema>;
