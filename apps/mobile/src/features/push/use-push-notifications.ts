import { parsePushData } from '@relais/contracts';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import { useOpenPathWhenAllowed } from '../../navigation/use-open-path-when-allowed';
import { useApiClient, useCurrentUser, useServices } from '../../runtime/use-services';
import { usePushPermission } from './use-push-permission';
import { usePushPermissionPrompt } from './use-push-permission-prompt';

/** As a query, the registration runs again on reconnection and in the foreground: tokens change. */
function useDeviceTokenRegistration(): void {
  const { t } = useTranslation('push');
  const { push } = useServices();
  const { permission } = usePushPermission();
  const apiClient = useApiClient();
  useQuery({
    queryKey: ['deviceToken'],
    enabled: permission === 'granted',
    async queryFn() {
      const deviceToken = await push.getDeviceToken(t('channelName'));
      await apiClient.registerDeviceToken({ body: deviceToken });
      return deviceToken;
    },
  });
}

function usePushNavigation(): void {
  const { push } = useServices();
  const userId = useCurrentUser().id;
  const { mutate: markNotificationRead } = useApiMutation('markNotificationRead');
  const openPathWhenAllowed = useOpenPathWhenAllowed();

  useEffect(() => {
    let lastNotificationId: string | undefined;
    return push.addTapListener((payload) => {
      const pushData = parsePushData(payload);
      // The tap that starts the app can be reported twice.
      if (pushData?.userId !== userId || pushData.notificationId === lastNotificationId) return;
      lastNotificationId = pushData.notificationId;
      markNotificationRead({ params: { id: pushData.notificationId } });
      openPathWhenAllowed(pushData.path);
    });
  }, [markNotificationRead, openPathWhenAllowed, push, userId]);
}

/** Runs push for the signed-in user, and removes their delivered pushes when the session ends. */
export function usePushNotifications(): void {
  const { authSession, push } = useServices();
  usePushPermissionPrompt();
  useDeviceTokenRegistration();
  usePushNavigation();
  useEffect(
    () =>
      authSession.store.subscribe(({ status }) => {
        if (status !== 'signed_in') void push.dismissAllPushes();
      }),
    [authSession, push],
  );
}
