import type { AdvanceStatus } from '@relais/contracts';
import type { Updateable } from 'kysely';

import type { Database } from '../../database/create-database';
import { ConflictError, NotFoundError } from '../../http/errors';
import { matchWorkerWeeks, type WorkerWeek } from '../time-entries/time-entry-rows';
import type { AdvanceRow, AdvancesTables } from './tables';

export function getAdvance(
  database: Database,
  userId: string,
  advanceId: string,
): Promise<AdvanceRow> {
  return database
    .selectFrom('advances')
    .selectAll()
    .where('id', '=', advanceId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Advance', advanceId));
}

export function listWeekAdvances(database: Database, weeks: WorkerWeek[]): Promise<AdvanceRow[]> {
  return database.selectFrom('advances').selectAll().where(matchWorkerWeeks(weeks)).execute();
}

export function assertAdvanceStatus(
  { id, status }: AdvanceRow,
  expectedStatus: AdvanceStatus,
): void {
  if (status !== expectedStatus) {
    throw new ConflictError(
      'advance_status_changed',
      `Advance ${id} has status ${status}; expected ${expectedStatus}`,
      { context: status },
    );
  }
}

export function updateAdvance(
  database: Database,
  advanceId: string,
  columns: Updateable<AdvancesTables['advances']>,
): Promise<AdvanceRow> {
  return database
    .updateTable('advances')
    .set(columns)
    .where('id', '=', advanceId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
