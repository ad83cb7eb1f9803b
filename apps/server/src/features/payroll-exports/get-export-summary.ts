import type { PayrollExportSummary } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/create-database';
import type { Services } from '../../services';
import {
  matchExportedAdvances,
  matchPeriodEntries,
  type AdvanceExportKind,
  type ExportScope,
} from './export-filters';

function sumAdvances(
  database: Database,
  kind: AdvanceExportKind,
  scope: ExportScope,
): Promise<PayrollExportSummary['advancesToPay']> {
  return database
    .selectFrom('advances')
    .innerJoin('branches', 'branches.id', 'advances.branchId')
    .select([
      sql<number>`count(*)`.as('rowCount'),
      sql<number>`coalesce(sum(amount_cents), 0)`.as('amountCents'),
    ])
    .where(matchExportedAdvances(kind, scope))
    .executeTakeFirstOrThrow();
}

export async function getPayrollExportSummary(
  { database }: Services,
  scope: ExportScope,
): Promise<PayrollExportSummary> {
  const [{ submittedEntryCount, ...approvedHours }, advancesToPay, advancesToDeduct] =
    await Promise.all([
      database
        .selectFrom('timeEntries')
        .select([
          sql<number>`count(*) filter (where status = 'approved')`.as('rowCount'),
          sql<number>`coalesce(sum(worked_minutes) filter (where status = 'approved'), 0)`.as(
            'workedMinutes',
          ),
          sql<number>`count(*) filter (where status = 'submitted')`.as('submittedEntryCount'),
        ])
        .where(matchPeriodEntries(scope))
        .executeTakeFirstOrThrow(),
      sumAdvances(database, 'advances_to_pay', scope),
      sumAdvances(database, 'advances_to_deduct', scope),
    ]);
  return { approvedHours, submittedEntryCount, advancesToPay, advancesToDeduct };
}
