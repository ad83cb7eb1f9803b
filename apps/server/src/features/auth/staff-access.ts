import type { Locale, Role } from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';

import type { Database, Transaction } from '../../database/create-database';
import { NotFoundError } from '../../http/errors';
import type { AuthenticatedUser } from './authenticate-user';

/** A candidate or temp worker of one of a staff member's branches. */
export interface ManagedUser {
  id: string;
  role: Role;
  firstName: string;
  lastName: string;
  locale: Locale;
  branchId: string;
  timeZone: string;
  emailVerifiedAt: string | null;
  deletionRequestedAt: string | null;
  purgedAt: string | null;
}

/** Throws 404 unless `userId` belongs to a branch of `staff`. A purged user is returned too. */
export function getManagedUser(
  database: Database,
  staff: AuthenticatedUser,
  userId: string,
): Promise<ManagedUser> {
  return database
    .selectFrom('users')
    .innerJoin('branches', 'branches.id', 'users.branchId')
    .select([
      'users.id',
      'role',
      'firstName',
      'lastName',
      'locale',
      'branchId',
      'timeZone',
      'emailVerifiedAt',
      'deletionRequestedAt',
      'purgedAt',
    ])
    .where('users.id', '=', userId)
    .where('role', '!=', 'staff')
    .where('branchId', 'in', staff.staffBranchIds)
    .executeTakeFirstOrThrow(() => new NotFoundError('User', userId));
}

export function assertBranchMember(staff: AuthenticatedUser, branchId: string): void {
  if (!staff.staffBranchIds.includes(branchId)) throw new NotFoundError('Branch', branchId);
}

/** Serializes the transactions that change one user's records. Foreign keys are not blocked. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

/** The user's current branch, for a row written under `lockUser`: a move may follow authentication. */
export function selectUserBranchId(userId: string): RawBuilder<string> {
  return sql`(select branch_id from users where id = ${userId})`;
}
