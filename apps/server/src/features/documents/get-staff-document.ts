import type { StaffDocument } from '@relais/contracts';

import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getDocumentVersion } from './document-versions';
import { getManagedDocument } from './get-managed-document';
import { listDocuments } from './list-documents';
import { getQueuePosition } from './review-queue';

export async function getStaffDocument(
  services: Services,
  staff: AuthenticatedUser,
  documentId: string,
): Promise<StaffDocument> {
  const { database } = services;
  const document = await getManagedDocument(database, staff, documentId);
  const { userId, timeZone } = document;
  const [version, user, userDocuments, queue] = await Promise.all([
    getDocumentVersion(database, timeZone, documentId),
    database
      .selectFrom('users')
      .select(['id', 'firstName', 'lastName', 'postcode'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
    listDocuments(services, { id: userId, timeZone }),
    getQueuePosition(database, staff, document),
  ]);
  return { ...version, user, userDocuments, queue };
}
