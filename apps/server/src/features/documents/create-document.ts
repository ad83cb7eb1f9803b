import type { CreateDocumentRequest, DocumentVersion } from '@relais/contracts';
import { sql } from 'kysely';

import type { Transaction } from '../../database/create-database';
import { claimRequestId } from '../../database/idempotency';
import { publishUserChange } from '../../live-events/publish-change';
import { enqueueMail } from '../../mail/enqueue-mail';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { lockUser, selectUserBranchId } from '../auth/staff-access';
import { addFileReferences, getUploadedFiles } from '../files/file-references';
import { BANK_DOCUMENT_REPLACED_MAIL } from './document-notifications';
import { getDocumentVersion, matchDocumentKey, type DocumentKey } from './document-versions';

/** Returns the version that was the latest, if there is one. */
function supersedeLatestVersion(
  transaction: Transaction,
  key: DocumentKey,
): Promise<{ label: string | null } | undefined> {
  return transaction
    .updateTable('documents')
    .set({
      isLatest: false,
      status: sql`case status when 'pending' then 'superseded' else status end`,
    })
    .where(matchDocumentKey(key))
    .where('isLatest', '=', true)
    .returning('label')
    .executeTakeFirst();
}

export async function createDocument(
  { database, clock, config }: Services,
  user: AuthenticatedUser,
  request: CreateDocumentRequest,
): Promise<DocumentVersion> {
  const { id, type, fileIds, expiresAt } = request;
  const label = type === 'other' ? (request.label ?? null) : null;

  await database.transaction().execute(async (transaction) => {
    if ((await claimRequestId(transaction, user.id, 'Document', request)) === 'repeated') return;
    await lockUser(transaction, user.id);
    await getUploadedFiles(transaction, user.id, 'document', fileIds);
    const previousVersion = await supersedeLatestVersion(transaction, {
      userId: user.id,
      type,
      label,
    });
    await transaction
      .insertInto('documents')
      .values({
        id,
        userId: user.id,
        branchId: selectUserBranchId(user.id),
        type,
        // Labels match without case; every version keeps the first spelling.
        label: previousVersion?.label ?? label,
        fileIds,
        expiresAt,
        status: 'pending',
        uploadedAt: clock.getCurrentTime(),
      })
      .execute();
    await addFileReferences(transaction, fileIds, { resourceId: id, userId: user.id });
    if (type === 'bank' && previousVersion)
      await enqueueMail(transaction, config, user.id, BANK_DOCUMENT_REPLACED_MAIL);
    await publishUserChange(transaction, user.id, ['documents'], id);
  });
  return getDocumentVersion(database, user.timeZone, id);
}
