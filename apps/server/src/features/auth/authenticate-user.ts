import type { Locale, Role } from '@relais/contracts';
import { sql } from 'kysely';

import { UnauthenticatedError } from '../../http/errors';
import type { Services } from '../../services';
import { verifyToken } from './tokens';

export interface AuthenticatedUser {
  id: string;
  authSessionId: string;
  role: Role;
  isAdministrator: boolean;
  locale: Locale;
  communeCode: string | null;
  branchId: string;
  /** The time zone of `branchId`. */
  timeZone: string;
  /** The branches where a staff member works (at least one); empty for other roles. */
  staffBranchIds: string[];
}

/** Reads the stored authSession and role, so that revocation and conversion apply at once. */
export async function authenticateUser(
  services: Services,
  accessToken: string,
): Promise<AuthenticatedUser & { deletionRequestedAt: string | null }> {
  const { sid } = await verifyToken(services, 'access', accessToken);
  const user = await services.database
    .selectFrom('authSessions')
    .innerJoin('users', 'users.id', 'authSessions.userId')
    .innerJoin('branches', 'branches.id', 'users.branchId')
    .select([
      'users.id',
      'authSessions.id as authSessionId',
      'users.role',
      'users.isAdministrator',
      'users.locale',
      'users.communeCode',
      'users.branchId',
      'users.deletionRequestedAt',
      'branches.timeZone',
      sql<string[]>`array(select branch_id from staff_branches where user_id = users.id)`.as(
        'staffBranchIds',
      ),
    ])
    .where('authSessions.id', '=', sid)
    .where('users.deactivatedAt', 'is', null)
    .executeTakeFirst();
  if (!user) throw new UnauthenticatedError(`authSession ${sid} is revoked`);
  return user;
}
