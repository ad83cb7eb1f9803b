import type { RouteName } from '@relais/contracts';
import { useEffect } from 'react';

import { useUploadQueue } from '../../offline/use-upload-queue';
import { useServices } from '../../runtime/use-services';
import { usePushPermission } from './use-push-permission';

/** Like every queued write, these requests lead to an answer that a push reports. */
const ANSWERED_ROUTE_NAMES: unknown[] = [
  'createApplication',
  'createSearchAlert',
  'requestAdvance',
] satisfies RouteName[];

/** Asks for the permission once, the first time that the user sends something to be answered. */
export function usePushPermissionPrompt(): void {
  const { queryClient, preferences } = useServices();
  const { requestPermission } = usePushPermission();
  const uploadQueue = useUploadQueue();

  useEffect(() => {
    function requestPermissionOnce(): void {
      if (!preferences.getState().hasRequestedPushPermission) requestPermission();
    }

    const subscriptions = [
      uploadQueue.store.subscribe(({ items }) => {
        if (items.length > 0) requestPermissionOnce();
      }),
      queryClient.getMutationCache().subscribe(({ mutation }) => {
        if (
          mutation?.state.status === 'success' &&
          ANSWERED_ROUTE_NAMES.includes(mutation.options.mutationKey?.[0])
        )
          requestPermissionOnce();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [preferences, queryClient, requestPermission, uploadQueue]);
}
