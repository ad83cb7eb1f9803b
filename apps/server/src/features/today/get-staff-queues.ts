import type { QueueSummary, StaffQueues } from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../database/create-database';
import type { Tables } from '../../database/tables';
import type { AuthenticatedUser } from '../auth/authenticate-user';

export function getStaffQueues(
  database: Database,
  { staffBranchIds }: AuthenticatedUser,
): Promise<StaffQueues> {
  function summarizeQueue<Table extends keyof Tables>(
    table: Table,
    timeColumn: keyof Tables[Table] & string,
    condition: RawBuilder<unknown>,
    countedItem = sql`*`,
  ): RawBuilder<QueueSummary> {
    return sql`(
      select json_build_object('itemCount', count(${countedItem}), 'oldestAt', min(${sql.ref(timeColumn)}))
      from ${sql.table(table)}
      where branch_id in (${sql.join(staffBranchIds)}) and ${condition}
    )`;
  }

  return database
    .selectNoFrom([
      summarizeQueue('documents', 'uploadedAt', sql`status = 'pending'`).as('documents'),
      summarizeQueue('applications', 'createdAt', sql`is_open and status = 'sent'`).as(
        'applications',
      ),
      // Staff approve hours one worker's week at a time.
      summarizeQueue(
        'timeEntries',
        'createdAt',
        sql`status = 'submitted'`,
        sql`distinct (user_id, week_start)`,
      ).as('timeEntries'),
      summarizeQueue('advances', 'createdAt', sql`status in ('requested', 'approved')`).as(
        'advances',
      ),
      summarizeQueue('messageThreads', 'lastMessageAt', sql`is_unanswered`).as('messages'),
      summarizeQueue('certificateRequests', 'requestedAt', sql`true`).as('pay'),
      summarizeQueue(
        'users',
        'deletionRequestedAt',
        sql`deletion_requested_at is not null and purged_at is null`,
      ).as('deletionRequests'),
    ])
    .executeTakeFirstOrThrow();
}
