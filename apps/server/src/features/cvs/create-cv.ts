import { randomUUID } from 'node:crypto';

import {
  CONTENT_TYPES,
  PREVIOUS_CV_COUNT,
  type CreateCvRequest,
  type Cv,
  type StoredFile,
} from '@relais/contracts';

import type { Database, Transaction } from '../../database/create-database';
import { claimRequestId } from '../../database/idempotency';
import { NotFoundError, UnprocessableError } from '../../http/errors';
import { publishUserChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { lockUser } from '../auth/staff-access';
import {
  addFileReferences,
  getUploadedFiles,
  removeFileReferences,
} from '../files/file-references';
import { readStoredContent, storeFile } from '../files/store-file';
import { listCvs } from './list-cvs';
import { mergeImages } from './merge-images';

const MERGED_FILE_NAME = 'CV.pdf';

export function storeCvPdf(
  services: Services,
  database: Database,
  userId: string,
  pdf: { fileName: string; content: Buffer },
): Promise<StoredFile> {
  return storeFile(services, database, {
    ...pdf,
    id: randomUUID(),
    uploaderId: userId,
    purpose: 'cv',
    contentType: CONTENT_TYPES.pdf,
  });
}

/** Returns the uploaded PDF or DOCX, or stores the uploaded images as one PDF. */
async function resolveCvFile(
  services: Services,
  transaction: Transaction,
  userId: string,
  fileIds: string[],
): Promise<StoredFile> {
  const files = await getUploadedFiles(transaction, userId, 'cv', fileIds);
  const nonImageFile = files.find(({ contentType }) => contentType !== CONTENT_TYPES.jpeg);
  if (nonImageFile && files.length > 1) {
    throw new UnprocessableError(
      'cv_files_not_mergeable',
      `fileIds has ${files.length} files and ${nonImageFile.id} is ${nonImageFile.contentType}; only images are merged`,
    );
  }
  if (nonImageFile) return nonImageFile;

  const jpegs = await Promise.all(
    files.map(({ storageKey }) => readStoredContent(services, storageKey)),
  );
  return storeCvPdf(services, transaction, userId, {
    fileName: MERGED_FILE_NAME,
    content: await mergeImages(jpegs),
  });
}

/** An application has its own file reference, so the version that it was sent with stays stored. */
async function deleteOldVersions(transaction: Transaction, userId: string): Promise<void> {
  const versions = await listCvs(transaction, userId);
  for (const { id } of versions.slice(1 + PREVIOUS_CV_COUNT)) {
    await transaction.deleteFrom('cvs').where('id', '=', id).execute();
    await removeFileReferences(transaction, id);
  }
}

/** Makes the file that `resolveFile` returns the current CV. A repeated `request` adds nothing. */
export function addCvVersion(
  services: Services,
  userId: string,
  request: { id: string },
  resolveFile: (transaction: Transaction) => Promise<StoredFile>,
): Promise<Cv> {
  const { id } = request;
  return services.database.transaction().execute(async (transaction) => {
    if ((await claimRequestId(transaction, userId, 'Cv', request)) === 'new') {
      await lockUser(transaction, userId);
      const file = await resolveFile(transaction);
      await transaction
        .insertInto('cvs')
        .values({ id, userId, fileId: file.id, uploadedAt: services.clock.getCurrentTime() })
        .execute();
      await addFileReferences(transaction, [file.id], { resourceId: id, userId });
      await deleteOldVersions(transaction, userId);
      await publishUserChange(transaction, userId, ['cvs'], id);
    }
    const cv = (await listCvs(transaction, userId)).find((version) => version.id === id);
    if (!cv) throw new NotFoundError('Cv', id);
    return cv;
  });
}

export function createCv(
  services: Services,
  userId: string,
  request: CreateCvRequest,
): Promise<Cv> {
  return addCvVersion(services, userId, request, (transaction) =>
    resolveCvFile(services, transaction, userId, request.fileIds),
  );
}
