import type { PayImport, PayImportSummary } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { NotFoundError } from '../../http/errors';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { matchPeriodWorkDates } from '../time-entries/match-period-work-dates';
import { selectPayImport } from './import-rows';
import { listImportItems } from './list-import-items';
import type { PayImportRow } from './tables';

function listWorkersWithoutPayslip(
  database: Database,
  staff: AuthenticatedUser,
  { id, period }: PayImportRow,
): Promise<PayImport['workersWithoutPayslip']> {
  const workersWithoutItem = database
    .selectFrom('timeEntries')
    .select('userId')
    .where('branchId', 'in', staff.staffBranchIds)
    .where(matchPeriodWorkDates(period))
    .where('status', '!=', 'rejected')
    .except(
      database
        .selectFrom('payImportItems')
        .select('userId')
        .where('importId', '=', id)
        .where('isDiscarded', '=', false)
        .$castTo<{ userId: string }>(),
    );
  return database
    .selectFrom('users')
    .leftJoin('payDocuments', (join) =>
      join
        .onRef('payDocuments.userId', '=', 'users.id')
        .on('kind', '=', 'payslip')
        .on('period', '=', period)
        .on('revokedAt', 'is', null),
    )
    .select(['users.id', 'firstName', 'lastName', 'payrollNumber'])
    .where('users.id', 'in', workersWithoutItem)
    .where('payDocuments.id', 'is', null)
    .orderBy('lastName')
    .orderBy('firstName')
    .execute();
}

export async function getPayImport(
  { database }: Services,
  staff: AuthenticatedUser,
  importId: string,
): Promise<PayImport> {
  const payImport = await selectPayImport(database, importId)
    .where('staffId', '=', staff.id)
    .executeTakeFirstOrThrow(() => new NotFoundError('PayImport', importId));
  const { status, kind, pageCount, readPageCount, splitPageCount } = payImport;
  const hasPreview = status === 'ready' || status === 'published';
  return {
    ...payImport,
    errorCode: payImport.errorCode ?? undefined,
    progressFraction: pageCount === 0 ? 0 : (readPageCount + splitPageCount) / (2 * pageCount),
    items: hasPreview ? await listImportItems(database, staff, payImport) : [],
    workersWithoutPayslip:
      hasPreview && kind === 'payslip'
        ? await listWorkersWithoutPayslip(database, staff, payImport)
        : [],
  };
}

export function listUnfinishedPayImports(
  { database }: Services,
  staffId: string,
): Promise<PayImportSummary[]> {
  return database
    .selectFrom('payImports')
    .selectAll()
    .where('staffId', '=', staffId)
    .where((builder) =>
      builder.or([
        builder('status', 'in', ['processing', 'failed']),
        builder.exists(
          builder
            .selectFrom('payImportItems')
            .select('payImportItems.id')
            .whereRef('importId', '=', 'payImports.id'),
        ),
      ]),
    )
    .orderBy('expiresAt', 'desc')
    .execute();
}
