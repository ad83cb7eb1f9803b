import { formatFullName } from '@relais/contracts';

import type { Transaction } from '../../database/create-database';
import { publishUserChange } from '../../live-events/publish-change';
import { enqueueMail } from '../../mail/enqueue-mail';
import type { Services } from '../../services';
import { updateApplicationStatus } from '../applications/update-application-status';
import { recordAuditEvent } from '../audit/record-audit-event';
import { revokeAllAuthSessions } from '../auth/auth-sessions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { assertPassword } from '../auth/passwords';
import { notifyBranch } from '../notifications/notify-user';
import {
  buildDeletionMail,
  buildDeletionNotification,
  DELETION_NOTIFICATION_TYPE,
} from './deletion-notifications';
import { getPurgeDate } from './get-purge-date';

async function withdrawOpenApplications(
  transaction: Transaction,
  userId: string,
  createdAt: Date,
): Promise<void> {
  const applications = await transaction
    .selectFrom('applications')
    .select(['id', 'userId', 'branchId'])
    .where('userId', '=', userId)
    .where('isOpen', '=', true)
    .forNoKeyUpdate()
    .execute();
  for (const application of applications)
    await updateApplicationStatus(transaction, application, { status: 'withdrawn', createdAt });
}

async function recordRequestChange(
  transaction: Transaction,
  userId: string,
  action: 'deletion.requested' | 'deletion.cancelled',
  createdAt: Date,
): Promise<void> {
  await recordAuditEvent(transaction, {
    actorId: userId,
    action,
    subjectUserId: userId,
    createdAt,
  });
  await publishUserChange(transaction, userId, [
    'account',
    'deletion_requests',
    'notifications',
    'users',
  ]);
}

export async function requestDeletion(
  services: Services,
  { id: userId, timeZone }: AuthenticatedUser,
  password: string,
): Promise<void> {
  await assertPassword(services, userId, password);
  const currentTime = services.clock.getCurrentTime();
  await services.database.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set({ deletionRequestedAt: currentTime })
      .where('id', '=', userId)
      .where('deletionRequestedAt', 'is', null)
      .returning(['firstName', 'lastName', 'branchId'])
      .executeTakeFirst();
    // A concurrent duplicate has recorded the request.
    if (!user) return;

    await revokeAllAuthSessions(transaction, userId);
    await withdrawOpenApplications(transaction, userId, currentTime);
    await notifyBranch(
      transaction,
      user.branchId,
      buildDeletionNotification(userId, formatFullName(user)),
      currentTime,
    );
    await enqueueMail(
      transaction,
      services.config,
      userId,
      buildDeletionMail(getPurgeDate(currentTime, timeZone)),
    );
    await recordRequestChange(transaction, userId, 'deletion.requested', currentTime);
  });
}

/** Does nothing without a pending request. Withdrawn applications stay withdrawn. */
export function cancelDeletion({ database, clock }: Services, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set({ deletionRequestedAt: null })
      .where('id', '=', userId)
      .where('deletionRequestedAt', 'is not', null)
      .where('purgedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!user) return;

    await transaction
      .deleteFrom('notifications')
      .where('subjectUserId', '=', userId)
      .where('type', '=', DELETION_NOTIFICATION_TYPE)
      .execute();
    await recordRequestChange(transaction, userId, 'deletion.cancelled', clock.getCurrentTime());
  });
}
