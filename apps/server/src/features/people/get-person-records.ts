import type { PersonRecords } from '@relais/contracts';
import { sql } from 'kysely';

import type { Services } from '../../services';
import { selectApplicationSummaries } from '../applications/get-application';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getManagedUser } from '../auth/staff-access';
import { findCurrentCv } from '../cvs/list-cvs';
import { listDocuments } from '../documents/list-documents';

const MAX_APPLICATION_COUNT = 100;

export async function getPersonRecords(
  services: Services,
  staff: AuthenticatedUser,
  userId: string,
): Promise<PersonRecords> {
  const user = await getManagedUser(services.database, staff, userId);
  const [documents, cv, applications] = await Promise.all([
    listDocuments(services, user),
    findCurrentCv(services.database, userId),
    selectApplicationSummaries(services.database)
      .select(sql<boolean>`branch_id = any(${staff.staffBranchIds})`.as('isOwnBranch'))
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .limit(MAX_APPLICATION_COUNT)
      .execute(),
  ]);
  return { documents, cv: cv ?? null, applications };
}
