import type { Person } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getManagedUser } from '../auth/staff-access';
import { getProfile } from '../profile/get-profile';

export async function getPerson(
  database: Database,
  staff: AuthenticatedUser,
  userId: string,
): Promise<Person> {
  const user = await getManagedUser(database, staff, userId);
  const details = await database
    .selectFrom('users')
    .innerJoin('branches', 'branches.id', 'users.branchId')
    .leftJoin('messageThreads', 'messageThreads.userId', 'users.id')
    .select([
      'email',
      'users.phone',
      'postcode',
      'payrollNumber',
      'createdAt',
      'branches.name as branchName',
      'isUnanswered',
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    ...details,
    isEmailVerified: user.emailVerifiedAt !== null,
    hasUnansweredMessage: details.isUnanswered === true,
    profile: await getProfile(database, userId),
  };
}
