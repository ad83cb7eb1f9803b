import { PUSH_CHANNEL_ID } from '@relais/contracts';
import * as Notifications from 'expo-notifications';

import type { PushPermission, PushService } from '../services/push-service';

/** Android 13 reports `denied` before the first request; `canAskAgain` tells the two apart. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createPushService(): PushService {
  // Without a handler, a push that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android shows its permission dialog only once a channel exists; iOS ignores this call.
      await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async getDeviceToken() {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
    },

    addTapListener(onTap) {
      function reportResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        onTap(response.notification.request.content.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      reportResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    dismissAllPushes: () => Notifications.dismissAllNotificationsAsync(),
  };
}
