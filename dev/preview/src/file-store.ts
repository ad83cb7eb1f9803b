import { delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from '../../../apps/mobile/src/services/file-services';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Blobs in IndexedDB, keyed by path and exposed as object URLs. */
export const fileStore: FileStore = {
  async getFileUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async copyFile(sourceUri, path) {
    await set(path, await readBlob(sourceUri));
  },

  async writeResponse(response, path) {
    const blob = await response.blob();
    await set(path, blob);
    return URL.createObjectURL(blob);
  },

  async deleteDirectory(path) {
    await delMany((await keys<string>()).filter((key) => key.startsWith(`${path}/`)));
  },

  // Picked and edited files are object URLs, which end with the page.
  deleteCachedFile: async () => undefined,
  clearCache: async () => undefined,

  async uploadFile({ uri, url, headers, signal, onProgress }) {
    const formData = new FormData();
    formData.append('file', await readBlob(uri));
    // fetch reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onloadend = () => reject(new Error(`PUT ${url} received no response`));
      request.send(formData);
    });
  },
};
