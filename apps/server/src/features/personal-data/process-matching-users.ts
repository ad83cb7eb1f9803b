import type { RawBuilder } from 'kysely';

import type { Database, Transaction } from '../../database/create-database';

interface MatchingUser {
  id: string;
  deletionRequestedAt: string | null;
  timeZone: string;
}

/**
 * Runs `processUser` for each unpurged user who matches `condition`, one transaction a user, so
 * that one failure does not block the others. `condition` is checked again under the row lock.
 */
export async function processMatchingUsers(
  database: Database,
  condition: RawBuilder<boolean>,
  processUser: (transaction: Transaction, user: MatchingUser) => Promise<void>,
): Promise<void> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('purgedAt', 'is', null)
    .where(condition)
    .execute();
  const errors: unknown[] = [];
  for (const { id } of users) {
    await database
      .transaction()
      .execute(async (transaction) => {
        const user = await transaction
          .selectFrom('users')
          .innerJoin('branches', 'branches.id', 'users.branchId')
          .select(['users.id', 'deletionRequestedAt', 'timeZone'])
          .where('users.id', '=', id)
          .where('purgedAt', 'is', null)
          .where(condition)
          .forNoKeyUpdate('users')
          .executeTakeFirst();
        if (user) await processUser(transaction, user);
      })
      .catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `${errors.length} of ${users.length} users failed; first error: ${String(errors[0])}`,
    );
}
