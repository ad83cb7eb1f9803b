import type { NotNull } from 'kysely';

import { ConflictError, NotFoundError } from '../../http/errors';
import { publishChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { getLocalDate } from '../../time-zones';
import { runDecision, type DecisionContext } from '../audit/staff-decisions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getManagedUser, lockUser, type ManagedUser } from '../auth/staff-access';
import { assertImportProcessed } from '../pay-document-imports/import-rows';
import { loadPayrollWorkers, type PayrollWorker } from '../people/load-payroll-workers';
import { checkWorkerRows, type CheckedRow } from './check-worker-rows';
import { findRowWorker } from './parsing/parse-row';
import { savePreviewRows, sumPreviewRows } from './preview-rows';
import { recordWorkerRows } from './record-worker-rows';

const UNKNOWN_WORKER_OUTCOME = {
  outcome: 'refusal',
  refusal: { field: 'payrollNumber', errorCode: 'unknown_payroll_number' },
} as const;

interface WorkerRows {
  /** Undefined when the worker's branch or payroll number has changed since the preview. */
  worker: ManagedUser | undefined;
  rows: CheckedRow[];
}

/** Locks a worker, checks their accepted rows again, and saves the outcomes that changed. */
async function refreshWorkerRows(
  { transaction, staff, currentTime }: DecisionContext,
  importId: string,
  userId: string,
  payrollWorkers: Map<string, PayrollWorker>,
): Promise<WorkerRows> {
  await lockUser(transaction, userId);
  const previewRows = await transaction
    .selectFrom('timeEntryImportRows')
    .select(['line', 'cells', 'userId', 'shift', 'outcome'])
    .where('importId', '=', importId)
    .where('userId', '=', userId)
    .where('outcome', '!=', 'refusal')
    .orderBy('line')
    .$narrowType<{ userId: NotNull; shift: NotNull }>()
    .execute();
  const isMatchCurrent = previewRows.every(
    (row) => findRowWorker(row, payrollWorkers)?.id === userId,
  );
  const worker = isMatchCurrent ? await getManagedUser(transaction, staff, userId) : undefined;
  const rows = worker
    ? await checkWorkerRows(
        transaction,
        userId,
        previewRows,
        getLocalDate(currentTime, worker.timeZone),
      )
    : previewRows.map((row) => ({ ...row, ...UNKNOWN_WORKER_OUTCOME, exceededLimits: [] }));
  await savePreviewRows(
    transaction,
    importId,
    rows.filter(({ outcome }, index) => outcome !== previewRows[index]?.outcome),
  );
  return { worker, rows };
}

async function refreshPreview(context: DecisionContext, importId: string): Promise<WorkerRows[]> {
  const workers = await context.transaction
    .selectFrom('timeEntryImportRows')
    .select('userId')
    .distinct()
    .where('importId', '=', importId)
    .where('outcome', '!=', 'refusal')
    // Locking workers in id order prevents a deadlock with another bulk change.
    .orderBy('userId')
    .$narrowType<{ userId: NotNull }>()
    .execute();
  const payrollWorkers = await loadPayrollWorkers(context.transaction, context.staff.id);
  const preview: WorkerRows[] = [];
  for (const { userId } of workers)
    preview.push(await refreshWorkerRows(context, importId, userId, payrollWorkers));
  return preview;
}

async function recordPreview(
  context: DecisionContext,
  importId: string,
): Promise<'published' | 'outdated'> {
  const { transaction, staff } = context;
  const timeEntryImport = await transaction
    .selectFrom('timeEntryImports')
    .select(['id', 'status'])
    .where('id', '=', importId)
    .where('staffId', '=', staff.id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('TimeEntryImport', importId));
  assertImportProcessed(timeEntryImport);
  if (timeEntryImport.status === 'published') return 'published';

  const preview = await refreshPreview(context, importId);
  if (preview.some(({ rows }) => rows.some(({ outcome }) => outcome === 'refusal')))
    return 'outdated';
  for (const { worker, rows } of preview) {
    if (worker) await recordWorkerRows(context, importId, worker, rows);
  }

  const publishedTotals = JSON.stringify(await sumPreviewRows(transaction, importId));
  await transaction
    .updateTable('timeEntryImports')
    .set({ status: 'published', publishedTotals })
    .where('id', '=', importId)
    .execute();
  await transaction.deleteFrom('timeEntryImportRows').where('importId', '=', importId).execute();
  await publishChange(transaction, { topics: ['imports'], userId: staff.id });
  return 'published';
}

export async function publishTimeEntryImport(
  services: Services,
  staff: AuthenticatedUser,
  importId: string,
): Promise<void> {
  const result = await runDecision(services, staff, (context) => recordPreview(context, importId));
  // Thrown after the commit, which saves the new refusals for staff to read.
  if (result === 'outdated') {
    throw new ConflictError(
      'import_preview_outdated',
      `Import ${importId} has rows that became invalid after its preview; no hours were written`,
    );
  }
}
