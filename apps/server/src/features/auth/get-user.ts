import type { User } from '@relais/contracts';
import { sql, type AliasedRawBuilder, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/create-database';
import { getPurgeDate } from '../personal-data/get-purge-date';

/** Selects, from `users`, the branches where the user works. */
export function selectStaffBranches(
  database: Database,
): AliasedRawBuilder<User['staffBranches'], 'staffBranches'> {
  return jsonArrayFrom(
    database
      .selectFrom('staffBranches')
      .innerJoin('branches', 'branches.id', 'staffBranches.branchId')
      .select(['branches.id', 'branches.name'])
      .where('staffBranches.userId', '=', sql.ref<string>('users.id'))
      .orderBy('branches.name'),
  ).as('staffBranches');
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const { timeZone, ...user } = await database
    .selectFrom('users')
    .innerJoin('branches', 'branches.id', 'users.branchId')
    .select([
      'users.id',
      'role',
      'isAdministrator',
      'email',
      sql<boolean>`email_verified_at is not null`.as('isEmailVerified'),
      'firstName',
      'lastName',
      'users.phone',
      'postcode',
      'locale',
      'branchId',
      'branches.name as branchName',
      'users.createdAt',
      'deletionRequestedAt',
      'timeZone',
      selectStaffBranches(database),
    ])
    .where('users.id', '=', userId)
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow();
  return {
    ...user,
    deletionDueDate: user.deletionRequestedAt && getPurgeDate(user.deletionRequestedAt, timeZone),
  };
}
