import { CONTENT_TYPES, type StoredFile } from '@relais/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  convertToPathSegment,
  getDownloadDirectory,
  getTemporaryDirectory,
} from '../../offline/user-paths';
import { useApiClient, useCurrentUser, useServices } from '../../runtime/use-services';
import type { SharedFile } from '../../services/file-services';

export type FileDescriptor = Omit<StoredFile, 'sizeBytes'>;

export function canPreviewFile({ contentType }: Pick<StoredFile, 'contentType'>): boolean {
  return contentType === CONTENT_TYPES.pdf || contentType.startsWith('image/');
}

/**
 * A worker's download stays on the phone and opens offline. Staff download on every opening, which
 * the server audits, into a directory that is emptied at the next start.
 */
export function useFileDownloader(): (file: FileDescriptor) => Promise<SharedFile> {
  const { fileStore } = useServices();
  const apiClient = useApiClient();
  const user = useCurrentUser();
  const isStaff = user.role === 'staff';

  return async ({ id, fileName, contentType }) => {
    const directory = isStaff
      ? `${getTemporaryDirectory(user.id)}/${convertToPathSegment(id)}`
      : getDownloadDirectory(user.id, id);
    const path = `${directory}/${convertToPathSegment(fileName)}`;
    const cachedUri = isStaff ? null : await fileStore.getFileUri(path);
    const uri =
      cachedUri ??
      (await fileStore.writeResponse(await apiClient.getFileContent({ params: { id } }), path));
    return { uri, fileName, contentType };
  };
}

export function useLocalFile(file: FileDescriptor): UseQueryResult<SharedFile> {
  const downloadFile = useFileDownloader();
  // A stored file never changes, and a cached copy needs no connection.
  return useQuery({
    queryKey: ['localFile', file.id],
    queryFn: () => downloadFile(file),
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'offlineFirst',
  });
}
