import { normalizePayrollNumber, type PersonSummary } from '@relais/contracts';
import type { NotNull } from 'kysely';

import type { Database } from '../../database/create-database';

export interface PayrollWorker extends PersonSummary {
  payrollNumber: string;
  timeZone: string;
}

/** The temp workers of a staff member's branches, by normalized payroll number. */
export async function loadPayrollWorkers(
  database: Database,
  staffId: string,
): Promise<Map<string, PayrollWorker>> {
  const workers = await database
    .selectFrom('staffBranches')
    .innerJoin('branches', 'branches.id', 'staffBranches.branchId')
    .innerJoin('users', 'users.branchId', 'branches.id')
    .select(['users.id', 'firstName', 'lastName', 'payrollNumber', 'timeZone'])
    .where('staffBranches.userId', '=', staffId)
    .where('role', '=', 'temp')
    .where('payrollNumber', 'is not', null)
    .$narrowType<{ payrollNumber: NotNull }>()
    .execute();
  return new Map(workers.map((worker) => [normalizePayrollNumber(worker.payrollNumber), worker]));
}
