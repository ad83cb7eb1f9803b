import type { PayrollExportKind } from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';

import { matchPeriodWorkDates } from '../time-entries/match-period-work-dates';

export type AdvanceExportKind = Exclude<PayrollExportKind, 'approved_hours'>;

export interface ExportScope {
  branchIds: string[];
  period: string;
}

/** The date of an instant of `advances` in the time zone of the joined `branches` row. */
export function selectAdvanceDate(
  column: 'createdAt' | 'decidedAt' | 'paidAt',
): RawBuilder<string | null> {
  return sql`(${sql.ref(`advances.${column}`)} at time zone branches.time_zone)::date`;
}

export function matchPeriodEntries({ branchIds, period }: ExportScope): RawBuilder<boolean> {
  return sql`time_entries.branch_id = any(${branchIds}) and ${matchPeriodWorkDates(period)}`;
}

/** An unpaid advance stays due in later periods; a paid one is deducted in the month of payment. */
export function matchExportedAdvances(
  kind: AdvanceExportKind,
  { branchIds, period }: ExportScope,
): RawBuilder<boolean> {
  const isInExport =
    kind === 'advances_to_pay'
      ? sql`advances.status = 'approved' and to_char(${selectAdvanceDate('createdAt')}, 'YYYY-MM') <= ${period}`
      : sql`advances.status = 'paid' and to_char(${selectAdvanceDate('paidAt')}, 'YYYY-MM') = ${period}`;
  return sql`advances.branch_id = any(${branchIds}) and ${isInExport}`;
}
