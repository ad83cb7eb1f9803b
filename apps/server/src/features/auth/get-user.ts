import type { User } from '@relais/contracts';
import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/create-database';

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .innerJoin('branches', 'branches.id', 'users.branchId')
    .select((builder) => [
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
      jsonArrayFrom(
        builder
          .selectFrom('staffBranches')
          .innerJoin('branches as staffBranch', 'staffBranch.id', 'staffBranches.branchId')
          .select(['staffBranch.id', 'staffBranch.name'])
          .whereRef('staffBranches.userId', '=', 'users.id')
          .orderBy('staffBranch.name'),
      ).as('staffBranches'),
    ])
    .where('users.id', '=', userId)
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow();
}
