import type { DeletionRequest, DeletionRequestsQuery, Page } from '@relais/contracts';
import { sql, type NotNull, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../database/create-database';
import { fetchPage, mapPage } from '../../database/fetch-page';
import type { Tables } from '../../database/tables';
import { NotFoundError } from '../../http/errors';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getPurgeDate } from './get-purge-date';
import { HAS_PAYROLL_RECORDS } from './purge-user';

type RequestRow = Omit<DeletionRequest, 'dueDate'> & { timeZone: string };

function sumAdvanceCents(status: 'requested' | 'approved'): RawBuilder<number> {
  return sql`(select coalesce(sum(amount_cents), 0) from advances where user_id = users.id and status = ${status})`;
}

function selectRequests(
  database: Database,
  staff: AuthenticatedUser,
): SelectQueryBuilder<Tables, 'users' | 'branches', RequestRow> {
  return database
    .selectFrom('users')
    .innerJoin('branches', 'branches.id', 'users.branchId')
    .select(['users.id', 'firstName', 'lastName', 'payrollNumber', 'purgedAt', 'timeZone'])
    .select([
      'deletionRequestedAt as requestedAt',
      sql<number>`(select coalesce(sum(worked_minutes), 0) from time_entries where user_id = users.id and status = 'submitted')`.as(
        'submittedMinutes',
      ),
      sumAdvanceCents('requested').as('requestedAdvanceCents'),
      sumAdvanceCents('approved').as('approvedAdvanceCents'),
      HAS_PAYROLL_RECORDS.as('hasPayrollRecords'),
    ])
    .where('branchId', 'in', staff.staffBranchIds)
    .where('deletionRequestedAt', 'is not', null)
    .$narrowType<{ requestedAt: NotNull }>();
}

function convertRequestRow({ timeZone, ...row }: RequestRow): DeletionRequest {
  return { ...row, dueDate: getPurgeDate(row.requestedAt, timeZone) };
}

export async function listDeletionRequests(
  database: Database,
  staff: AuthenticatedUser,
  { stage, cursor }: DeletionRequestsQuery,
): Promise<Page<DeletionRequest>> {
  const requests = selectRequests(database, staff);
  const page =
    stage === 'purged'
      ? await fetchPage(requests.where('purgedAt', 'is not', null).where('lastName', '!=', ''), {
          cursor,
          sortKeys: ['purgedAt', 'users.id'],
          direction: 'desc',
        })
      : await fetchPage(requests.where('purgedAt', 'is', null), {
          cursor,
          sortKeys: ['deletionRequestedAt', 'users.id'],
          direction: 'asc',
        });
  return mapPage(page, convertRequestRow);
}

export async function getDeletionRequest(
  database: Database,
  staff: AuthenticatedUser,
  userId: string,
): Promise<DeletionRequest> {
  const row = await selectRequests(database, staff)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Deletion request of user', userId));
  return convertRequestRow(row);
}
