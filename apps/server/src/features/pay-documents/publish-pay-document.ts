import {
  addPeriodMonths,
  type PublishPayDocumentRequest,
  type StaffPayDocument,
} from '@relais/contracts';

import type { Transaction } from '../../database/create-database';
import { claimRequestId } from '../../database/idempotency';
import { ConflictError, InvalidFieldError } from '../../http/errors';
import type { Services } from '../../services';
import { recordDecision, runDecision, type DecisionContext } from '../audit/staff-decisions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getManagedUser, lockUser, type ManagedUser } from '../auth/staff-access';
import { addFileReferences, getUploadedFiles } from '../files/file-references';
import { selectPayDocuments } from './list-pay-documents';
import { buildPublishedNotification } from './pay-document-notifications';

/** The named assignment if it is the worker's, or else their only assignment in the period. */
export async function findAssignmentId(
  transaction: Transaction,
  {
    userId,
    assignmentId,
    period,
  }: Pick<PublishPayDocumentRequest, 'userId' | 'assignmentId' | 'period'>,
): Promise<string | undefined> {
  const [assignment, ...otherAssignments] = await transaction
    .selectFrom('assignments')
    .select('id')
    .where('userId', '=', userId)
    .where('cancelledAt', 'is', null)
    .where((builder) =>
      assignmentId
        ? builder('id', '=', assignmentId)
        : builder('endDate', '>=', `${period}-01`).and(
            'startDate',
            '<',
            `${addPeriodMonths(period, 1)}-01`,
          ),
    )
    .execute();
  return otherAssignments.length === 0 ? assignment?.id : undefined;
}

async function resolveAssignmentId(
  transaction: Transaction,
  request: PublishPayDocumentRequest,
): Promise<string> {
  const assignmentId = await findAssignmentId(transaction, request);
  if (!assignmentId) {
    throw new InvalidFieldError(
      { path: 'assignmentId', code: 'required' },
      `assignmentId must name an assignment of user ${request.userId}`,
    );
  }
  return assignmentId;
}

export async function getManagedTempWorker(
  transaction: Transaction,
  staff: AuthenticatedUser,
  userId: string,
): Promise<ManagedUser> {
  const user = await getManagedUser(transaction, staff, userId);
  if (user.role !== 'temp')
    throw new InvalidFieldError(
      { path: 'userId', code: 'not_temp_worker' },
      `User ${userId} has role ${user.role}; expected temp`,
    );
  return user;
}

/** Publishes a file that the caller has checked. A purged worker's last pay slip is still recorded. */
export async function insertPayDocument(
  context: DecisionContext,
  request: PublishPayDocumentRequest,
): Promise<void> {
  const { transaction, staff, currentTime: publishedAt } = context;
  const { id, userId, kind, period, fileId } = request;
  const worker = await getManagedTempWorker(transaction, staff, userId);
  const assignmentId =
    kind === 'certificate' || request.assignmentId
      ? await resolveAssignmentId(transaction, request)
      : null;

  await transaction
    .insertInto('payDocuments')
    .values({ ...request, branchId: worker.branchId, assignmentId, publishedAt })
    .onConflict((conflict) => conflict.column('fileId').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError(
          'file_already_published',
          `File ${fileId} belongs to another pay document`,
        ),
    );
  await addFileReferences(transaction, [fileId], { resourceId: id, userId });
  if (kind === 'certificate')
    await transaction
      .deleteFrom('certificateRequests')
      .where('assignmentId', '=', assignmentId)
      .execute();

  await recordDecision(context, worker, {
    action: 'pay_document.published',
    resourceIds: [id],
    details: { kind, period },
    topics: ['pay_documents'],
    notification: buildPublishedNotification(request),
  });
}

export function publishPayDocument(
  services: Services,
  staff: AuthenticatedUser,
  request: PublishPayDocumentRequest,
): Promise<StaffPayDocument> {
  return runDecision(services, staff, async (context) => {
    const { transaction } = context;
    if ((await claimRequestId(transaction, staff.id, 'PayDocument', request)) === 'new') {
      await lockUser(transaction, request.userId);
      await getUploadedFiles(transaction, staff.id, 'pay_document', [request.fileId]);
      await insertPayDocument(context, request);
    }
    return selectPayDocuments(transaction).where('id', '=', request.id).executeTakeFirstOrThrow();
  });
}
