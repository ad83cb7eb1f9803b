import {
  emailSchema,
  type Page,
  type WorkerAccount,
  type WorkerAccountsQuery,
} from '@relais/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import type { Tables } from '../../database/tables';
import { NotFoundError } from '../../http/errors';
import { buildPersonFilter } from '../people/list-people';

/** A purged person is included while retained records keep their name. */
function selectWorkerAccounts(
  database: Database,
): SelectQueryBuilder<Tables, 'users' | 'branches', WorkerAccount> {
  return database
    .selectFrom('users')
    .innerJoin('branches', 'branches.id', 'users.branchId')
    .select([
      'users.id',
      'firstName',
      'lastName',
      'role',
      'email',
      'branchId',
      'name as branchName',
    ])
    .where('role', '!=', 'staff')
    .where('lastName', '!=', '');
}

export function getWorkerAccount(database: Database, userId: string): Promise<WorkerAccount> {
  return selectWorkerAccounts(database)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('User', userId));
}

export function listWorkerAccounts(
  database: Database,
  { branchId, query, cursor }: WorkerAccountsQuery,
): Promise<Page<WorkerAccount>> {
  let accounts = selectWorkerAccounts(database);
  if (query && emailSchema.isValidSync(query)) {
    accounts = accounts.where('email', '=', query.toLowerCase());
  } else {
    accounts = accounts.where('branchId', '=', branchId);
    if (query) accounts = accounts.where(buildPersonFilter(query));
  }
  return fetchPage(accounts, {
    cursor,
    sortKeys: [sql`lower(unaccent(last_name))`, 'users.id'],
    direction: 'asc',
  });
}
