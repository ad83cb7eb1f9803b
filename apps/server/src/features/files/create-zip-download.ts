import path from 'node:path';
import { Readable } from 'node:stream';

import { CONTENT_TYPES } from '@relais/contracts';
import { ZipFile } from 'yazl';

import type { Download } from '../../http/implement-route';
import type { Services } from '../../services';
import { readStoredContent } from './store-file';

/** `name` may contain directories. The content is a stored file, or is given. */
export type ZipEntry = { name: string } & ({ storageKey: string } | { content: Buffer });

/** Appends ` (2)`, ` (3)`… Names are compared without case, as on Windows and macOS. */
function reserveUniqueName(usedNames: Set<string>, name: string): string {
  const extension = path.posix.extname(name);
  let uniqueName = name;
  for (let copyNumber = 2; usedNames.has(uniqueName.toLowerCase()); copyNumber++) {
    uniqueName = `${name.slice(0, name.length - extension.length)} (${copyNumber})${extension}`;
  }
  usedNames.add(uniqueName.toLowerCase());
  return uniqueName;
}

/** Streams a ZIP file, holding one entry in memory at a time. */
export function createZipDownload(
  services: Services,
  fileName: string,
  entries: ZipEntry[],
): Download {
  const zipFile = new ZipFile();
  const outputStream = zipFile.outputStream as Readable;
  zipFile.on('error', (error: Error) => outputStream.destroy(error));
  const readEntry = async (entry: ZipEntry): Promise<Buffer> =>
    'content' in entry ? entry.content : readStoredContent(services, entry.storageKey);

  const usedNames = new Set<string>();
  for (const entry of entries) {
    // Stored files are PDFs and images, which are already compressed.
    const options = { compress: 'content' in entry, mtime: services.clock.getCurrentTime() };
    zipFile.addReadStreamLazy(
      reserveUniqueName(usedNames, entry.name.replace(/[\\:*?"<>|]/g, '_')),
      options,
      (provideStream) => {
        readEntry(entry)
          .then((content) => provideStream(null, Readable.from(content)))
          .catch((error: Error) => outputStream.destroy(error));
      },
    );
  }
  zipFile.end();
  return { fileName, contentType: CONTENT_TYPES.zip, content: outputStream };
}
