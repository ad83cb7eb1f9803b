import {
  ApiError,
  hasErrorCode,
  isRetryableError,
  type ApiClient,
  type RouteName,
} from '@relais/contracts';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { FileUploader } from '../api/create-file-uploader';
import type { AppServices } from '../services/app-services';
import { createQueueItem } from './create-queue-item';
import type { NewQueueItem, QueueItem } from './queue-item';
import { loadQueue, saveQueue } from './queue-storage';
import { sendQueueItem } from './send-queue-item';
import { getUserDirectory } from './user-paths';

interface UploadQueueOptions extends Pick<
  AppServices,
  'clock' | 'createUuid' | 'fileStore' | 'localStore'
> {
  userId: string;
  /** `apiClient` and `uploadFile` authenticate as `userId` only. */
  apiClient: ApiClient;
  uploadFile: FileUploader;
  /** Awaited before the item leaves the queue, so a screen never shows neither of them. */
  onItemSent: (item: QueueItem) => Promise<void>;
}

/** One user's persistent queue of writes. Each write is idempotent, so sending twice is safe. */
export class UploadQueue {
  readonly store = createStore<{ items: QueueItem[] }>(() => ({ items: [] }));
  /** The items being saved; `store` receives them once they are on disk. */
  private items: QueueItem[] = [];
  private lastRun: Promise<unknown> = Promise.resolve();
  private nextRun: Promise<void> | undefined;
  private isClosed = false;

  constructor(private readonly options: UploadQueueOptions) {}

  async loadItems(): Promise<void> {
    this.items = await loadQueue(this.options.localStore, this.options.userId);
    this.store.setState({ items: this.items });
  }

  /** Stops sending and saving. The stored items stay. */
  closeQueue(): void {
    this.isClosed = true;
  }

  /** Resolves with the item's id once it and its files are on disk. Deletes the source files. */
  async enqueueItem<Name extends RouteName>(newItem: NewQueueItem<Name>): Promise<string> {
    const id = this.options.createUuid();
    const directory = this.getItemDirectory(id);
    try {
      const item = await createQueueItem(this.options, { id, directory }, newItem);
      if (this.isClosed) throw new Error(`Queue item ${id} was not saved: its queue is closed`);
      await this.saveItems([...this.items, item]);
    } catch (error) {
      this.items = this.items.filter((item) => item.id !== id);
      await this.options.fileStore.deleteDirectory(directory);
      throw error;
    }
    for (const { uri } of newItem.uploads?.files ?? [])
      void this.options.fileStore.deleteCachedFile(uri);
    void this.sendWaitingItems();
    return id;
  }

  async retryItem(itemId: string): Promise<void> {
    await this.updateItem(itemId, { status: 'waiting', failure: undefined });
    await this.sendWaitingItems();
  }

  async removeItem(itemId: string): Promise<void> {
    await this.saveItems(this.items.filter(({ id }) => id !== itemId));
    if (!this.isClosed) await this.options.fileStore.deleteDirectory(this.getItemDirectory(itemId));
  }

  /**
   * Runs after the current run, so one item is in flight at a time. Calls made meanwhile share one
   * run: each would otherwise repeat the whole backoff.
   */
  sendWaitingItems(): Promise<void> {
    if (!this.nextRun) {
      this.nextRun = this.lastRun.then(() => {
        this.nextRun = undefined;
        return this.sendItemsInOrder();
      });
      this.lastRun = Promise.allSettled([this.nextRun]);
    }
    return this.nextRun;
  }

  /** Items of one route keep their order: none overtakes an earlier one that must wait. */
  private async sendItemsInOrder(): Promise<void> {
    const blockedRouteNames = new Set<RouteName>();
    for (const { id, routeName, status } of this.items) {
      if (this.isClosed || !onlineManager.isOnline()) return;
      if (status === 'failed' || blockedRouteNames.has(routeName)) continue;
      await this.sendItem(id);
      if (this.findItem(id)?.status === 'waiting') blockedRouteNames.add(routeName);
    }
  }

  private async sendItem(itemId: string): Promise<void> {
    const getItem = (): QueueItem => {
      const item = this.findItem(itemId);
      if (!item || this.isClosed)
        throw new Error(`Queue item ${itemId} was discarded or its queue is closed`);
      return item;
    };
    try {
      await this.updateItem(itemId, { status: 'sending', hasTemporaryFailure: false });
      await sendQueueItem({
        ...this.options,
        getItem,
        saveFiles: (files) => this.updateItem(itemId, { files }),
        reportProgress: (progress) => this.reportProgress(itemId, progress),
      });
      await this.options.onItemSent(getItem());
      await this.removeItem(itemId);
    } catch (error) {
      const { code, values } =
        error instanceof ApiError ? error : { code: 'internal_error' as const, values: {} };
      const canResume = isRetryableError(error) || hasErrorCode(error, 'unauthenticated');
      await this.updateItem(
        itemId,
        canResume
          ? { status: 'waiting', hasTemporaryFailure: true }
          : { status: 'failed', failure: { code, values } },
      );
    }
  }

  private getItemDirectory(itemId: string): string {
    return `${getUserDirectory(this.options.userId)}/queue/${itemId}`;
  }

  private findItem(itemId: string): QueueItem | undefined {
    return this.items.find(({ id }) => id === itemId);
  }

  private reportProgress(itemId: string, progress: number): void {
    this.items = applyChanges(this.items, itemId, { progress });
    this.store.setState(({ items }) => ({ items: applyChanges(items, itemId, { progress }) }));
  }

  private updateItem(itemId: string, changes: Partial<QueueItem>): Promise<void> {
    return this.saveItems(applyChanges(this.items, itemId, changes));
  }

  private async saveItems(items: QueueItem[]): Promise<void> {
    if (this.isClosed) return;
    this.items = items;
    await saveQueue(this.options.localStore, this.options.userId, items);
    this.store.setState({ items });
  }
}

function applyChanges(
  items: QueueItem[],
  itemId: string,
  changes: Partial<QueueItem>,
): QueueItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
}
