import { randomUUID } from 'node:crypto';

import type { FilePurpose, StoredFile } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { decryptBytes, encryptBytes } from '../../encryption';
import type { Services } from '../../services';

export const STORED_FILE_COLUMNS = [
  'files.id',
  'files.fileName',
  'files.contentType',
  'files.sizeBytes',
] as const;

export interface FileContent {
  fileName: string;
  contentType: string;
  content: Buffer;
}

interface NewFile extends FileContent {
  id: string;
  uploaderId: string;
  purpose: FilePurpose;
}

/** Encrypts and stores the bytes, then inserts the row, so that a row always has its bytes. */
export async function storeFile(
  { config, clock, fileStorage }: Services,
  database: Database,
  { content, ...columns }: NewFile,
): Promise<StoredFile> {
  const storageKey = randomUUID();
  await fileStorage.writeFile(storageKey, encryptBytes(config.encryptionKey, content));
  return database
    .insertInto('files')
    .values({
      ...columns,
      storageKey,
      sizeBytes: content.length,
      createdAt: clock.getCurrentTime(),
    })
    .returning(STORED_FILE_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns the decrypted bytes. The caller has checked access. */
export async function readStoredContent(
  { config, fileStorage }: Services,
  storageKey: string,
): Promise<Buffer> {
  return decryptBytes(config.encryptionKey, await fileStorage.readFile(storageKey));
}
