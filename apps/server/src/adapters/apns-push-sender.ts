import { createPrivateKey } from 'node:crypto';

import { Notification, Provider } from '@parse/node-apn';
import { brand } from '@relais/contracts';
import { object, string } from 'yup';

import {
  createIntegerVariable,
  parseEnvironment,
  requiredVariable,
  type Environment,
} from '../environment';
import type { PushSender } from '../services';
import { readCredentialsFile } from './read-credentials-file';

/** Apple lists these reasons as not to be retried; the app registers its token at each start. */
const INVALID_TOKEN_REASONS = [
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
  'ExpiredToken',
  'Unregistered',
];
const TIME_TO_LIVE_SECONDS = 7 * 24 * 60 * 60;

const environmentSchema = object({
  APNS_KEY_FILE: requiredVariable,
  APNS_KEY_ID: requiredVariable,
  APNS_TEAM_ID: requiredVariable,
  APNS_HOST: string().default('api.push.apple.com'),
  APNS_PORT: createIntegerVariable(1, 65_535).default(443),
});

/** `trustedCertificates` replaces Node's certificate authorities. */
export function createApnsPushSender(
  environment: Environment,
  trustedCertificates?: string[],
): PushSender {
  const variables = parseEnvironment(environmentSchema, environment);
  const key = readCredentialsFile('APNS_KEY_FILE', variables.APNS_KEY_FILE, (text) =>
    createPrivateKey(text).export({ type: 'pkcs8', format: 'pem' }),
  );
  const provider = new Provider({
    token: { key, keyId: variables.APNS_KEY_ID, teamId: variables.APNS_TEAM_ID },
    address: variables.APNS_HOST,
    port: variables.APNS_PORT,
    ca: trustedCertificates,
    // One immediate retry renews an expired provider token; the job queue does the others.
    connectionRetryLimit: 1,
  });

  return {
    async sendPush({ token, title, body, data }) {
      const notification = new Notification({
        topic: brand.applicationId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        collapseId: data.notificationId,
        expiry: Math.floor(Date.now() / 1000) + TIME_TO_LIVE_SECONDS,
        // expo-notifications exposes the top-level `body` object as the notification's data.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? failure.error?.message ?? 'unknown';
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid_token';
      throw new Error(`APNs request failed with status ${failure.status ?? 'none'}: ${reason}`);
    },
  };
}
