import type { CreateAssignmentRequest, StaffAssignment } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { claimRequestId } from '../../database/idempotency';
import { ConflictError, NotFoundError, UnprocessableError } from '../../http/errors';
import { publishUserChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { getLocalDate } from '../../time-zones';
import { recordAuditEvent } from '../audit/record-audit-event';
import { runDecision, type DecisionContext } from '../audit/staff-decisions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getManagedUser, lockUser, type ManagedUser } from '../auth/staff-access';
import { listMissingRequiredTypes } from '../documents/effective-documents';
import {
  assertDocumentWarningConfirmed,
  assertNoDeletion,
  assertValidPeriod,
} from './assignment-checks';
import { buildDetailColumns } from './assignment-rows';
import { getStaffAssignment } from './get-assignment';
import { recordAssignmentChange } from './record-assignment-change';

async function assertApplicationAccepted(
  database: Database,
  userId: string,
  applicationId: string,
): Promise<void> {
  const { status } = await database
    .selectFrom('applications')
    .select('status')
    .where('id', '=', applicationId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Application', applicationId));
  if (status !== 'accepted') {
    throw new ConflictError(
      'assignment_application_not_accepted',
      `Application ${applicationId} has status ${status}; expected accepted`,
    );
  }
}

async function convertCandidate(
  { transaction, staff, currentTime }: DecisionContext,
  { id, emailVerifiedAt, timeZone }: ManagedUser,
): Promise<void> {
  const today = getLocalDate(currentTime, timeZone);
  const documentTypes = await listMissingRequiredTypes(transaction, id, today);
  if (documentTypes.length > 0) {
    throw new UnprocessableError(
      'conversion_documents_missing',
      `User ${id} has no effective document of type ${documentTypes.join(', ')}`,
      { documentTypes },
    );
  }
  if (!emailVerifiedAt)
    throw new UnprocessableError('conversion_email_unverified', `User ${id} has no verified email`);
  await transaction.updateTable('users').set({ role: 'temp' }).where('id', '=', id).execute();
  await recordAuditEvent(transaction, {
    actorId: staff.id,
    action: 'user.converted',
    subjectUserId: id,
    createdAt: currentTime,
  });
  await publishUserChange(transaction, id, ['account', 'users']);
}

export async function createAssignment(
  services: Services,
  staff: AuthenticatedUser,
  { hasConfirmedDocumentWarning, ...request }: CreateAssignmentRequest,
): Promise<StaffAssignment> {
  const { id, userId, applicationId, startDate, endDate } = request;
  assertValidPeriod(request);
  await runDecision(services, staff, async (context) => {
    const { transaction, currentTime } = context;
    if ((await claimRequestId(transaction, staff.id, 'Assignment', request)) === 'repeated') return;
    await lockUser(transaction, userId);
    const worker = await getManagedUser(transaction, staff, userId);
    assertNoDeletion(worker);
    if (applicationId) await assertApplicationAccepted(transaction, userId, applicationId);
    if (worker.role === 'candidate') await convertCandidate(context, worker);
    else
      await assertDocumentWarningConfirmed(transaction, userId, {
        endDate,
        hasConfirmedDocumentWarning,
      });

    const assignment = await transaction
      .insertInto('assignments')
      .values({
        ...buildDetailColumns(request),
        id,
        userId,
        branchId: worker.branchId,
        applicationId,
        startDate,
        endDate,
        createdAt: currentTime,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordAssignmentChange(context, worker, assignment, 'created');
  });
  return getStaffAssignment(services, staff, id);
}
