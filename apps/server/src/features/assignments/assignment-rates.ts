import type { Database } from '../../database/create-database';
import type { AssignmentRow, PreviousRate } from './tables';

export type AssignmentRates = Pick<AssignmentRow, 'hourlyRateCents' | 'previousRates'>;

export function getHourlyRateCents(assignment: AssignmentRates, workDate: string): number {
  const previousRate = assignment.previousRates.find(({ changeDate }) => workDate < changeDate);
  return (previousRate ?? assignment).hourlyRateCents;
}

/** Before the first time entry, a new rate is a correction and applies to the whole assignment. */
export async function buildPreviousRates(
  database: Database,
  { id, hourlyRateCents, previousRates }: AssignmentRow,
  newRateCents: number,
  today: string,
): Promise<PreviousRate[]> {
  if (newRateCents === hourlyRateCents) return previousRates;
  const timeEntry = await database
    .selectFrom('timeEntries')
    .select('id')
    .where('assignmentId', '=', id)
    .where('status', '!=', 'rejected')
    .limit(1)
    .executeTakeFirst();
  return timeEntry ? [...previousRates, { hourlyRateCents, changeDate: today }] : [];
}
