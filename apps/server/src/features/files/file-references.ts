import type { FilePurpose, StoredFile } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { HttpError } from '../../http/errors';
import { STORED_FILE_COLUMNS } from './store-file';

type UploadedFile = StoredFile & { storageKey: string };

/**
 * Returns the files in the order of `fileIds`. Throws 404 `file_not_found` unless `uploaderId`
 * uploaded each one for `purpose`; the app's queue then uploads its files again.
 */
export async function getUploadedFiles(
  database: Database,
  uploaderId: string,
  purpose: FilePurpose,
  fileIds: string[],
): Promise<UploadedFile[]> {
  const files = await database
    .selectFrom('files')
    .select([...STORED_FILE_COLUMNS, 'storageKey'])
    .where('id', 'in', fileIds)
    .where('uploaderId', '=', uploaderId)
    .where('purpose', '=', purpose)
    .forKeyShare()
    .execute();
  return fileIds.map((fileId) => {
    const file = files.find(({ id }) => id === fileId);
    if (!file)
      throw new HttpError(
        404,
        'file_not_found',
        `File ${fileId} with purpose ${purpose} was not found`,
      );
    return file;
  });
}

/** Keeps the files stored, and readable by `userId`, their branch and the optional `branchId`. */
export async function addFileReferences(
  database: Database,
  fileIds: string[],
  reference: { resourceId: string; userId: string; branchId?: string },
): Promise<void> {
  await database
    .insertInto('fileReferences')
    .values(fileIds.map((fileId) => ({ fileId, ...reference })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The daily job then deletes the files that have no other reference. */
export async function removeFileReferences(database: Database, resourceId: string): Promise<void> {
  await database.deleteFrom('fileReferences').where('resourceId', '=', resourceId).execute();
}
