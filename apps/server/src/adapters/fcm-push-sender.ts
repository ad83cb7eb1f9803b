import { PUSH_CHANNEL_ID } from '@relais/contracts';
import { object, string } from 'yup';

import { parseEnvironment, requiredVariable, type Environment } from '../environment';
import type { Push, PushSender } from '../services';
import {
  GOOGLE_TIMEOUT_MS,
  parseServiceAccount,
  requestAccessToken,
  type GoogleAccessToken,
} from './google-access-token';
import { readCredentialsFile } from './read-credentials-file';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const INVALID_TOKEN_CODES = ['UNREGISTERED', 'SENDER_ID_MISMATCH', 'INVALID_ARGUMENT'];

const environmentSchema = object({
  FCM_SERVICE_ACCOUNT_FILE: requiredVariable,
  FCM_URL: string().default('https://fcm.googleapis.com'),
});

interface ErrorDetail {
  errorCode?: string;
  fieldViolations?: { field: string }[];
}

/** A data message: expo-notifications builds the notification from these keys. */
function buildMessage({ token, title, body, data }: Push): object {
  return {
    token,
    android: { priority: 'high' },
    data: {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: PUSH_CHANNEL_ID,
      tag: data.notificationId,
    },
  };
}

/** INVALID_ARGUMENT also reports an invalid payload, which a field violation then names. */
function isTokenInvalid(details: ErrorDetail[]): boolean {
  const hasTokenErrorCode = details.some(({ errorCode = '' }) =>
    INVALID_TOKEN_CODES.includes(errorCode),
  );
  return (
    hasTokenErrorCode &&
    details
      .flatMap(({ fieldViolations = [] }) => fieldViolations)
      .every(({ field }) => field === 'message.token')
  );
}

export function createFcmPushSender(environment: Environment): PushSender {
  const variables = parseEnvironment(environmentSchema, environment);
  const serviceAccount = readCredentialsFile(
    'FCM_SERVICE_ACCOUNT_FILE',
    variables.FCM_SERVICE_ACCOUNT_FILE,
    parseServiceAccount,
  );
  let accessToken: GoogleAccessToken | undefined;

  return {
    async sendPush(push) {
      if (!accessToken || accessToken.renewalTimeMs <= Date.now())
        accessToken = await requestAccessToken(serviceAccount, MESSAGING_SCOPE);
      const response = await fetch(
        `${variables.FCM_URL}/v1/projects/${serviceAccount.projectId}/messages:send`,
        {
          method: 'POST',
          headers: {
            authorization: `Bearer ${accessToken.value}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify({ message: buildMessage(push) }),
          signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
        },
      );
      if (response.status === 401) accessToken = undefined;
      const { error } = (await response.json()) as {
        error?: { status?: string; details?: ErrorDetail[] };
      };
      if (response.ok) return 'sent';
      if (isTokenInvalid(error?.details ?? [])) return 'invalid_token';
      throw new Error(`FCM request failed with status ${response.status}: ${error?.status}`);
    },
  };
}
