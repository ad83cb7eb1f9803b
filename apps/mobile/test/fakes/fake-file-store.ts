import { randomUUID } from 'node:crypto';

const DOCUMENTS_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

/** The phone's file system, as Buffers by URI. */
export class FakeFileStore {
  contents = new Map();

  constructor(network) {
    this.network = network;
  }

  /** Creates the LocalFile that a picker or the camera would return. */
  createLocalFile({ fileName, contentType = 'application/pdf', content }) {
    const uri = CACHE_URI + randomUUID();
    this.contents.set(uri, Buffer.from(content));
    return { uri, fileName, contentType, sizeBytes: content.length };
  }

  async getFileUri(path) {
    return this.contents.has(DOCUMENTS_URI + path) ? DOCUMENTS_URI + path : null;
  }

  async copyFile(sourceUri, path) {
    this.contents.set(DOCUMENTS_URI + path, this.contents.get(sourceUri));
  }

  async writeResponse(response, path) {
    this.contents.set(DOCUMENTS_URI + path, Buffer.from(await response.arrayBuffer()));
    return DOCUMENTS_URI + path;
  }

  async deleteDirectory(path) {
    for (const uri of this.contents.keys()) {
      if (uri.startsWith(`${DOCUMENTS_URI}${path}/`)) this.contents.delete(uri);
    }
  }

  listCachedUris() {
    return [...this.contents.keys()].filter((uri) => uri.startsWith(CACHE_URI));
  }

  async deleteCachedFile(uri) {
    this.contents.delete(uri);
  }

  async clearCache() {
    this.listCachedUris().forEach((uri) => this.contents.delete(uri));
  }

  async uploadFile({ uri, url, headers, onProgress }) {
    const body = new nodeGlobals.FormData();
    body.append('file', new nodeGlobals.Blob([this.contents.get(uri)]), 'upload');
    const response = await this.network.sendRequest(url, { method: 'PUT', headers, body });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  }
}
