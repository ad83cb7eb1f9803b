import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { FileStore } from '../services/file-services';

const DOWNLOAD_DIRECTORY_NAME = 'PartialDownloads';
/** Named by the Expo modules that write them. The rest of the cache holds fonts that are in use. */
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  DOWNLOAD_DIRECTORY_NAME,
];

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  async getFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },

  async writeResponse(response, path) {
    const partialFile = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
    partialFile.create({ intermediates: true });
    await response.body?.pipeTo(partialFile.writableStream());
    const destination = prepareDestination(path);
    await partialFile.move(destination, { overwrite: true });
    return destination.uri;
  },

  async deleteDirectory(path) {
    deleteIfExists(new Directory(Paths.document, path));
  },

  async deleteCachedFile(uri) {
    deleteIfExists(new File(uri));
  },

  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },

  uploadFile: ({ uri, url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // An iOS background session waits for a connection instead of failing; the queue retries.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
