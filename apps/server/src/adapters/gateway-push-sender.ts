import type { Environment } from '../environment';
import type { PushSender } from '../services';
import { createApnsPushSender } from './apns-push-sender';
import { createFcmPushSender } from './fcm-push-sender';

/** Sends through APNs or FCM. A platform whose credentials file is not set receives no push. */
export function createGatewayPushSender(environment: Environment): PushSender {
  const senders = {
    ios: environment.APNS_KEY_FILE ? createApnsPushSender(environment) : undefined,
    android: environment.FCM_SERVICE_ACCOUNT_FILE ? createFcmPushSender(environment) : undefined,
  };
  return {
    sendPush: async (push) => (await senders[push.platform]?.sendPush(push)) ?? 'not_configured',
  };
}
