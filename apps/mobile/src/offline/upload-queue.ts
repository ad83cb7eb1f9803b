import {
  ApiError,
  hasErrorCode,
  isRetryableError,
  type ApiClient,
  type RouteName,
} from '@relais/contracts';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { assertFileSize, type FileUploader } from '../api/create-file-uploader';
import type { AppServices } from '../services/app-services';
import type { NewQueueItem, QueuedFile, QueueItem } from './queue-item';
import { loadQueue, saveQueue } from './queue-storage';
import { sendQueueItem } from './send-queue-item';
import { convertToPathSegment, getUserDirectory } from './user-paths';

export interface UploadQueueOptions extends Pick<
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

  /** Resolves with the item's id once it and its files are on disk. */
  async enqueueItem<Name extends RouteName>({
    routeName,
    createBody,
    uploads,
  }: NewQueueItem<Name>): Promise<string> {
    const id = this.options.createUuid();
    const files = uploads ? await this.copyFiles(id, uploads) : [];
    const body = createBody(
      id,
      files.map((file) => file.id),
    );
    const createdAt = this.options.clock.getCurrentTime().toISOString();
    try {
      await this.saveItems([
        ...this.items,
        { id, routeName, body, files, createdAt, status: 'waiting', progress: 0 },
      ]);
    } catch (error) {
      this.items = this.items.filter((item) => item.id !== id);
      throw error;
    }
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

  /** Runs after the previous run, so one item is in flight at a time. */
  sendWaitingItems(): Promise<void> {
    const run = this.lastRun.then(async () => {
      // Items of one route keep their order: none overtakes an earlier one that must wait.
      const blockedRouteNames = new Set<RouteName>();
      for (const { id, routeName, status } of this.items) {
        if (this.isClosed || !onlineManager.isOnline()) return;
        if (status === 'failed' || blockedRouteNames.has(routeName)) continue;
        await this.sendItem(id);
        if (this.findItem(id)?.status === 'waiting') blockedRouteNames.add(routeName);
      }
    });
    this.lastRun = Promise.allSettled([run]);
    return run;
  }

  private async sendItem(itemId: string): Promise<void> {
    const getItem = (): QueueItem => {
      const item = this.findItem(itemId);
      if (!item || this.isClosed)
        throw new Error(`Queue item ${itemId} was discarded or its queue is closed`);
      return item;
    };
    try {
      await this.updateItem(itemId, { status: 'sending' });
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
        canResume ? { status: 'waiting' } : { status: 'failed', failure: { code, values } },
      );
    }
  }

  private async copyFiles(
    itemId: string,
    { purpose, files }: NonNullable<NewQueueItem<RouteName>['uploads']>,
  ): Promise<QueuedFile[]> {
    files.forEach(({ sizeBytes }) => assertFileSize(purpose, sizeBytes));
    return Promise.all(
      files.map(async ({ uri, fileName, contentType, sizeBytes }, index) => {
        const path = `${this.getItemDirectory(itemId)}/${index}-${convertToPathSegment(fileName)}`;
        await this.options.fileStore.copyFile(uri, path);
        return {
          id: this.options.createUuid(),
          path,
          purpose,
          fileName,
          contentType,
          sizeBytes,
          isUploaded: false,
        };
      }),
    );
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
