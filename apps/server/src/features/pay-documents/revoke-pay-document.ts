import type { StaffPayDocument } from '@relais/contracts';

import { ConflictError } from '../../http/errors';
import type { Services } from '../../services';
import { lockRecordOwner, recordDecision, runDecision } from '../audit/staff-decisions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { assertNotPurged } from '../people/assert-not-purged';
import { selectPayDocuments } from './list-pay-documents';
import { buildRevokedNotification } from './pay-document-notifications';

export function revokePayDocument(
  services: Services,
  staff: AuthenticatedUser,
  payDocumentId: string,
): Promise<StaffPayDocument> {
  return runDecision(services, staff, async (context) => {
    const { transaction, currentTime: revokedAt } = context;
    const worker = await lockRecordOwner(context, 'payDocuments', payDocumentId);
    assertNotPurged(worker);
    const payDocument = await selectPayDocuments(transaction)
      .where('id', '=', payDocumentId)
      .executeTakeFirstOrThrow();
    if (payDocument.revokedAt) {
      throw new ConflictError(
        'pay_document_revoked',
        `PayDocument ${payDocumentId} was revoked at ${payDocument.revokedAt}`,
      );
    }

    await transaction
      .updateTable('payDocuments')
      .set({ revokedAt })
      .where('id', '=', payDocumentId)
      .execute();
    await transaction
      .updateTable('fileReferences')
      .set({ isVisibleToUser: false })
      .where('resourceId', '=', payDocumentId)
      .execute();
    await recordDecision(context, worker, {
      action: 'pay_document.revoked',
      resourceIds: [payDocumentId],
      topics: ['pay_documents'],
      notification: buildRevokedNotification(payDocument),
    });
    return { ...payDocument, revokedAt: revokedAt.toISOString() };
  });
}
