import {
  getAssignmentStatus,
  isEvaluationOpen,
  normalizeSearchText,
  type AssignmentDetails,
  type PersonSummary,
  type StaffAssignment,
} from '@relais/contracts';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../database/create-database';
import type { Tables } from '../../database/tables';
import { getLocalDate } from '../../time-zones';
import { selectPersonSummary } from '../people/select-person-summary';
import type { AssignmentRow } from './tables';

type SelectedRow = AssignmentRow & { user: PersonSummary; timeZone: string; isEvaluated: boolean };

export function selectAssignments(
  database: Database,
): SelectQueryBuilder<Tables, 'assignments', SelectedRow> {
  return database
    .selectFrom('assignments')
    .selectAll()
    .select([
      selectPersonSummary('assignments.userId').as('user'),
      sql<string>`(select time_zone from branches where id = assignments.branch_id)`.as('timeZone'),
      sql<boolean>`exists (select from evaluations where assignment_id = assignments.id)`.as(
        'isEvaluated',
      ),
    ]);
}

export function convertAssignmentRow(row: SelectedRow, currentTime: Date): StaffAssignment {
  const today = getLocalDate(currentTime, row.timeZone);
  return {
    ...row,
    status: getAssignmentStatus(row, today),
    canEvaluate: !row.isEvaluated && isEvaluationOpen(row, today),
  };
}

/** An absent detail becomes null, so that an update clears it. */
export function buildDetailColumns(
  details: AssignmentDetails,
): Pick<Insertable<Tables['assignments']>, keyof AssignmentDetails | 'clientKey'> {
  return {
    clientName: details.clientName,
    clientKey: normalizeSearchText(details.clientName).replaceAll(' ', '-'),
    jobTitle: details.jobTitle,
    hourlyRateCents: details.hourlyRateCents,
    sector: details.sector ?? null,
    city: details.city ?? null,
    address: details.address ?? null,
    usualHours: details.usualHours ? JSON.stringify(details.usualHours) : null,
    contactName: details.contactName ?? null,
    contactPhone: details.contactPhone ?? null,
    instructions: details.instructions ?? null,
  };
}
