import type { Page, StaffMember, StaffMembersQuery } from '@relais/contracts';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import type { Tables } from '../../database/tables';
import { NotFoundError } from '../../http/errors';
import { selectStaffBranches } from '../auth/get-user';
import { HAS_TOTP_COLUMN } from '../auth/verify-credentials';
import { buildPersonFilter } from '../people/list-people';

const STATUS_COLUMN = sql<StaffMember['status']>`case
  when deactivated_at is not null then 'deactivated'
  when password_hash is null then 'invited'
  else 'active'
end`.as('status');

function selectStaffMembers(database: Database): SelectQueryBuilder<Tables, 'users', StaffMember> {
  return database
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName', 'email', 'isAdministrator', 'lastActiveAt'])
    .select([STATUS_COLUMN, HAS_TOTP_COLUMN, selectStaffBranches(database)])
    .where('role', '=', 'staff')
    .$narrowType<{ email: NotNull }>();
}

export function getStaffMember(database: Database, userId: string): Promise<StaffMember> {
  return selectStaffMembers(database)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Staff member', userId));
}

export function listStaffMembers(
  database: Database,
  { query, cursor }: StaffMembersQuery,
): Promise<Page<StaffMember>> {
  const staffMembers = selectStaffMembers(database);
  return fetchPage(query ? staffMembers.where(buildPersonFilter(query)) : staffMembers, {
    cursor,
    sortKeys: [sql`lower(last_name)`, 'id'],
    direction: 'asc',
  });
}
