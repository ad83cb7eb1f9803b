import type { KeyValueStore } from '../services/app-services';
import type { QueueItem } from './queue-item';
import { readJson } from './read-json';

/** A change to QueueItem or to a queued body needs a new version and a migration in loadQueue. */
const QUEUE_FORMAT_VERSION = 1;

export function getQueueKey(userId: string): string {
  return `upload-queue.${userId}`;
}

export async function loadQueue(localStore: KeyValueStore, userId: string): Promise<QueueItem[]> {
  const storedQueue = await readJson<{ items: QueueItem[] }>(localStore, getQueueKey(userId));
  // An item stored as `sending` was interrupted by the app's termination.
  return (storedQueue?.items ?? []).map((item) =>
    item.status === 'sending' ? { ...item, status: 'waiting' } : item,
  );
}

export function saveQueue(
  localStore: KeyValueStore,
  userId: string,
  items: QueueItem[],
): Promise<void> {
  return localStore.setItem(
    getQueueKey(userId),
    JSON.stringify({ version: QUEUE_FORMAT_VERSION, items }),
  );
}
