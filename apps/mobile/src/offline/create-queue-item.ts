import type { RouteName } from '@relais/contracts';

import { assertFileSize } from '../api/create-file-uploader';
import type { AppServices } from '../services/app-services';
import type { NewQueueItem, QueuedFile, QueueItem } from './queue-item';
import { convertToPathSegment } from './user-paths';

/** Copies the files into `directory`, because the system purges the cache where pickers put them. */
export async function createQueueItem<Name extends RouteName>(
  { clock, createUuid, fileStore }: Pick<AppServices, 'clock' | 'createUuid' | 'fileStore'>,
  { id, directory }: { id: string; directory: string },
  { routeName, createBody, uploads }: NewQueueItem<Name>,
): Promise<QueueItem> {
  const files: QueuedFile[] = [];
  if (uploads) {
    const { purpose } = uploads;
    for (const { uri, fileName, contentType, sizeBytes } of uploads.files) {
      assertFileSize(purpose, sizeBytes);
      const path = `${directory}/${files.length}-${convertToPathSegment(fileName)}`;
      await fileStore.copyFile(uri, path);
      files.push({
        id: createUuid(),
        path,
        purpose,
        fileName,
        contentType,
        sizeBytes,
        isUploaded: false,
      });
    }
  }
  const fileIds = files.map((file) => file.id);
  const createdAt = clock.getCurrentTime().toISOString();
  return {
    id,
    routeName,
    body: createBody(id, fileIds),
    files,
    createdAt,
    status: 'waiting',
    progress: 0,
  };
}
