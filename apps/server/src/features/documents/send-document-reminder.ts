import { ConflictError } from '../../http/errors';
import type { Services } from '../../services';
import { getLocalDate } from '../../time-zones';
import { recordDecision, runDecision } from '../audit/staff-decisions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { buildExpiryNotification } from './document-notifications';
import { lockManagedDocument } from './get-managed-document';

/** A second reminder on the same local date succeeds without notifying again. */
export function sendDocumentReminder(
  services: Services,
  staff: AuthenticatedUser,
  documentId: string,
): Promise<void> {
  return runDecision(services, staff, async (context) => {
    const { transaction, currentTime } = context;
    const document = await lockManagedDocument(context, documentId);
    const { worker, expiresAt, isLastApproved, remindedAt, timeZone } = document;
    if (!isLastApproved || !expiresAt) {
      throw new ConflictError(
        'document_not_expiring',
        `Document ${documentId} has isLastApproved ${isLastApproved} and expiresAt ${expiresAt}`,
      );
    }
    const today = getLocalDate(currentTime, timeZone);
    if (remindedAt && getLocalDate(new Date(remindedAt), timeZone) === today) return;

    await transaction
      .updateTable('documents')
      .set({ remindedAt: currentTime })
      .where('id', '=', documentId)
      .execute();
    await recordDecision(context, worker, {
      action: 'document.reminded',
      resourceIds: [documentId],
      topics: ['documents'],
      notification: buildExpiryNotification(document, expiresAt, today),
    });
  });
}
