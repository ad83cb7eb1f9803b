import type { RouteName } from '@relais/contracts';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserScope } from '../runtime/use-services';
import type { QueuedBody, QueueItem } from './queue-item';
import type { UploadQueue } from './upload-queue';

export function useUploadQueue(): UploadQueue {
  return useUserScope().uploadQueue;
}

/** The unsent items of one route, oldest first. Screens merge them with server data by `id`. */
export function useQueuedItems<Name extends RouteName>(
  routeName: Name,
): QueueItem<QueuedBody<Name>>[] {
  const items = useStore(
    useUploadQueue().store,
    useShallow((state) => state.items.filter((item) => item.routeName === routeName)),
  );
  return items as QueueItem<QueuedBody<Name>>[];
}
