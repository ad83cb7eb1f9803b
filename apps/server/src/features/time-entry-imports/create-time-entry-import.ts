import type { CreateTimeEntryImportRequest } from '@relais/contracts';

import { claimRequestId } from '../../database/idempotency';
import { ConflictError } from '../../http/errors';
import { enqueueJob } from '../../jobs/job';
import type { DecisionContext } from '../audit/staff-decisions';
import { getUploadedFiles } from '../files/file-references';
import { processTimeEntryImportJob } from './process-time-entry-import';

export async function createTimeEntryImport(
  { transaction, staff, currentTime }: DecisionContext,
  request: CreateTimeEntryImportRequest,
): Promise<void> {
  const { id, fileId } = request;
  if ((await claimRequestId(transaction, staff.id, 'TimeEntryImport', request)) === 'repeated')
    return;
  await getUploadedFiles(transaction, staff.id, 'time_entry_import', [fileId]);
  await transaction
    .insertInto('timeEntryImports')
    .values({ id, fileId, staffId: staff.id, status: 'processing', createdAt: currentTime })
    .onConflict((conflict) => conflict.column('fileId').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ConflictError('file_already_imported', `File ${fileId} belongs to another import`),
    );
  await enqueueJob(transaction, processTimeEntryImportJob, { importId: id });
}
