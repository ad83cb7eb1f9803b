import { PUSH_CHANNEL_ID } from '@relais/contracts';
import * as Notifications from 'expo-notifications';

import type { PushService } from '../services/push-service';
import { convertPermission } from './convert-permission';

/** Creates or renames the Android channel. iOS ignores this call. */
async function saveChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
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
      // Android shows its permission dialog only once a channel exists.
      await saveChannel(channelName);
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async getDeviceToken(channelName) {
      // Before Android 13 the permission is granted without a call to requestPermission.
      await saveChannel(channelName);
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
