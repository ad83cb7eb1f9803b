import { addPeriodMonths } from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';

/** Matches the `timeEntries` rows that start in the month `period`. */
export function matchPeriodWorkDates(period: string): RawBuilder<boolean> {
  const startDate = `${period}-01`;
  const nextStartDate = `${addPeriodMonths(period, 1)}-01`;
  return sql`(work_date >= ${startDate} and work_date < ${nextStartDate})`;
}
