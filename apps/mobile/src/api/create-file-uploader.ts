import {
  ApiError,
  apiRoutes,
  buildRequestPath,
  BYTES_PER_MEBIBYTE,
  FILE_RULES,
  NetworkError,
  parseResponseBody,
  type FilePurpose,
  type StoredFile,
} from '@relais/contracts';

import type { AppServices } from '../services/app-services';
import type { LocalFile } from '../services/file-services';
import type { Authorizer } from './auth-tokens';
import { assertOnline } from './create-app-client';

/** An upload is aborted after this long without progress, however long it has run. */
const STALL_TIMEOUT_MS = 60_000;

export type FileUploader = (
  file: LocalFile & { id: string; purpose: FilePurpose },
  onProgress?: (fraction: number) => void,
) => Promise<StoredFile>;

/** Gives the server's answer to an oversized file without sending it. */
export function assertFileSize(purpose: FilePurpose, sizeBytes: number): void {
  const { maxSizeBytes } = FILE_RULES[purpose];
  if (sizeBytes <= maxSizeBytes) return;
  throw new ApiError({
    status: 413,
    code: 'file_too_large',
    title: 'Payload Too Large',
    detail: `sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`,
    values: { limit: maxSizeBytes / BYTES_PER_MEBIBYTE },
  });
}

export function createFileUploader(
  { apiUrl, fileStore }: Pick<AppServices, 'apiUrl' | 'fileStore'>,
  authorizeRequest: Authorizer,
): FileUploader {
  return async ({ id, uri, purpose, fileName, sizeBytes }, onProgress) => {
    assertFileSize(purpose, sizeBytes);
    assertOnline();
    const url =
      apiUrl +
      buildRequestPath(apiRoutes.uploadFile, { params: { id }, query: { purpose, fileName } });

    return authorizeRequest(async (accessToken) => {
      const abortController = new AbortController();
      const abortUpload = (): void => abortController.abort();
      let stallTimeout = setTimeout(abortUpload, STALL_TIMEOUT_MS);
      const reportProgress = (fraction: number): void => {
        clearTimeout(stallTimeout);
        stallTimeout = setTimeout(abortUpload, STALL_TIMEOUT_MS);
        onProgress?.(fraction);
      };
      const { status, body } = await fileStore
        .uploadFile({
          uri,
          url,
          headers: { authorization: `Bearer ${accessToken}` },
          signal: abortController.signal,
          onProgress: reportProgress,
        })
        .catch((cause: unknown) => {
          throw new NetworkError(`Upload of file ${id} received no response`, { cause });
        })
        .finally(() => clearTimeout(stallTimeout));
      return parseResponseBody(apiRoutes.uploadFile, status, body) as StoredFile;
    });
  };
}
