import {
  getNextReminderDate,
  type ApproveDocumentRequest,
  type RejectDocumentRequest,
} from '@relais/contracts';

import { ConflictError } from '../../http/errors';
import type { Services } from '../../services';
import { getLocalDate } from '../../time-zones';
import { recordDecision, runDecision, type DecisionContext } from '../audit/staff-decisions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { buildApprovalNotification, buildRejectionNotification } from './document-notifications';
import { matchDocumentKey } from './document-versions';
import {
  lockManagedDocument,
  type LockedDocument,
  type ManagedDocument,
} from './get-managed-document';

type Review = Partial<ManagedDocument> & { status: 'approved' | 'rejected' };

async function lockPendingDocument(
  context: DecisionContext,
  documentId: string,
): Promise<LockedDocument> {
  const document = await lockManagedDocument(context, documentId);
  if (document.status !== 'pending') {
    throw new ConflictError(
      document.status === 'superseded' ? 'document_superseded' : 'document_already_reviewed',
      `Document ${documentId} has status ${document.status}; expected pending`,
    );
  }
  return document;
}

async function saveReview(
  context: DecisionContext,
  document: LockedDocument,
  review: Review,
): Promise<void> {
  const { transaction, staff, currentTime } = context;
  await transaction
    .updateTable('documents')
    .set({ ...review, reviewedBy: staff.id, reviewedAt: currentTime })
    .where('id', '=', document.id)
    .execute();
  const buildNotification =
    review.status === 'approved' ? buildApprovalNotification : buildRejectionNotification;
  await recordDecision(context, document.worker, {
    action: `document.${review.status}`,
    resourceIds: [document.id],
    details: { type: document.type, submittedExpiresAt: document.expiresAt },
    topics: ['documents'],
    notification: buildNotification(document),
  });
}

export function approveDocument(
  services: Services,
  staff: AuthenticatedUser,
  documentId: string,
  request: ApproveDocumentRequest,
): Promise<void> {
  return runDecision(services, staff, async (context) => {
    const document = await lockPendingDocument(context, documentId);
    const { expiresAt = document.expiresAt } = request;
    const today = getLocalDate(context.currentTime, document.timeZone);
    await context.transaction
      .updateTable('documents')
      .set({ isLastApproved: false, nextReminderDate: null })
      .where(matchDocumentKey(document))
      .where('isLastApproved', '=', true)
      .execute();
    await saveReview(context, document, {
      status: 'approved',
      isLastApproved: true,
      expiresAt,
      nextReminderDate: getNextReminderDate(document.type, expiresAt, today),
    });
  });
}

export function rejectDocument(
  services: Services,
  staff: AuthenticatedUser,
  documentId: string,
  { reasonCode, comment }: RejectDocumentRequest,
): Promise<void> {
  return runDecision(services, staff, async (context) => {
    const document = await lockPendingDocument(context, documentId);
    await saveReview(context, document, {
      status: 'rejected',
      rejectReasonCode: reasonCode,
      rejectComment: comment,
    });
  });
}
