import { useUploadQueue } from '../../offline/use-upload-queue';
import type { LocalFile } from '../../services/file-services';

/** Queues a new CV: one PDF or DOCX, or the images of its pages. */
export function useEnqueueCv(): (files: LocalFile[]) => Promise<string> {
  const uploadQueue = useUploadQueue();
  return (files) =>
    uploadQueue.enqueueItem({
      routeName: 'createCv',
      uploads: { purpose: 'cv', files },
      createBody: (id, fileIds) => ({ id, fileIds }),
    });
}
