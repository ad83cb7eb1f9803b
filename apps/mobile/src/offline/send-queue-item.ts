import {
  ApiError,
  callRoute,
  hasErrorCode,
  isRetryableError,
  type ApiClient,
} from '@relais/contracts';
import { onlineManager } from '@tanstack/react-query';

import type { FileUploader } from '../api/create-file-uploader';
import type { AppServices } from '../services/app-services';
import type { QueuedFile, QueueItem } from './queue-item';

const RETRY_DELAYS_MS = [1000, 3000, 9000];

interface SendContext extends Pick<AppServices, 'clock' | 'fileStore'> {
  apiClient: ApiClient;
  uploadFile: FileUploader;
  /** Throws when the item was discarded or the queue was closed. */
  getItem: () => QueueItem;
  saveFiles: (files: QueuedFile[]) => Promise<void>;
  reportProgress: (progress: number) => void;
}

async function uploadAndCommit({
  fileStore,
  apiClient,
  uploadFile,
  getItem,
  saveFiles,
  reportProgress,
}: SendContext): Promise<void> {
  const { files } = getItem();
  for (const [index, file] of files.entries()) {
    if (file.isUploaded) continue;
    const uri = await fileStore.getFileUri(file.path);
    if (!uri) {
      const detail = `Queued file ${file.path} is missing`;
      throw new ApiError({
        status: 422,
        code: 'unreadable_file',
        title: 'Unprocessable Content',
        detail,
      });
    }
    await uploadFile({ ...file, uri }, (fraction) =>
      reportProgress((index + fraction) / files.length),
    );
    await saveFiles(
      getItem().files.map((otherFile) =>
        otherFile.id === file.id ? { ...file, isUploaded: true } : otherFile,
      ),
    );
  }
  const { routeName, body } = getItem();
  await callRoute(apiClient, routeName, { body });
}

async function sendOnce(context: SendContext): Promise<void> {
  try {
    await uploadAndCommit(context);
  } catch (error) {
    // The server deletes files that stay uncommitted for 7 days.
    if (!hasErrorCode(error, 'file_not_found')) throw error;
    await context.saveFiles(
      context.getItem().files.map((file) => ({ ...file, isUploaded: false })),
    );
    await uploadAndCommit(context);
  }
}

/** Sends the item, and retries a temporary failure three times with backoff. */
export async function sendQueueItem(context: SendContext): Promise<void> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendOnce(context);
    } catch (error) {
      if (!isRetryableError(error) || !onlineManager.isOnline()) throw error;
      await context.clock.waitForDuration(delayMs);
    }
  }
  return sendOnce(context);
}
