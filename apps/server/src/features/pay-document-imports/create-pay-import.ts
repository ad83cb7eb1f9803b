import type { CreatePayImportRequest } from '@relais/contracts';
import { addDays } from 'date-fns';

import { claimRequestId } from '../../database/idempotency';
import { ConflictError } from '../../http/errors';
import { enqueueJob } from '../../jobs/job';
import type { DecisionContext } from '../audit/staff-decisions';
import { UNREFERENCED_RETENTION_DAYS } from '../files/delete-files';
import { getUploadedFiles } from '../files/file-references';
import { lockProcessedPayImport } from './import-rows';
import { processPayImportJob } from './process-pay-import';

// An item's file has no reference, so that only its uploader reads it. The import must therefore
// expire before the daily job deletes unreferenced files.
const RETENTION_DAYS = UNREFERENCED_RETENTION_DAYS - 1;

async function enqueueSources(
  { transaction, staff }: DecisionContext,
  importId: string,
  fileIds: string[],
): Promise<void> {
  const files = await getUploadedFiles(transaction, staff.id, 'pay_document_import', [
    ...new Set(fileIds),
  ]);
  const sources = await transaction
    .insertInto('payImportSources')
    .values(files.map(({ id }) => ({ fileId: id, importId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('fileId')
    .execute();
  if (sources.length < files.length)
    throw new ConflictError('file_already_imported', 'One of fileIds belongs to another import');
  await enqueueJob(transaction, processPayImportJob, { importId });
}

export async function createPayImport(
  context: DecisionContext,
  request: CreatePayImportRequest,
): Promise<void> {
  const { transaction, staff, currentTime } = context;
  const { fileIds, ...columns } = request;
  if ((await claimRequestId(transaction, staff.id, 'PayImport', request)) === 'repeated') return;
  await transaction
    .insertInto('payImports')
    .values({
      ...columns,
      staffId: staff.id,
      status: 'processing',
      expiresAt: addDays(currentTime, RETENTION_DAYS),
    })
    .execute();
  await enqueueSources(context, request.id, fileIds);
}

export async function addPayImportFiles(
  context: DecisionContext,
  importId: string,
  fileIds: string[],
): Promise<void> {
  const { transaction, staff } = context;
  await lockProcessedPayImport(transaction, staff.id, importId);
  await transaction
    .updateTable('payImports')
    .set({ status: 'processing', errorCode: null })
    .where('id', '=', importId)
    .execute();
  await enqueueSources(context, importId, fileIds);
}
