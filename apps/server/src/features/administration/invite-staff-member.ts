import type { InviteStaffRequest, StaffMember } from '@relais/contracts';

import { claimRequestId } from '../../database/idempotency';
import { ConflictError } from '../../http/errors';
import type { Services } from '../../services';
import { recordAuditEvent } from '../audit/record-audit-event';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { sendEmailCode } from '../auth/email-codes';
import { rethrowEmailConflict } from '../auth/email-conflict';
import { runStaffChange } from './run-staff-change';
import { checkBranchIds, saveStaffBranches } from './save-staff-branches';
import { getStaffMember } from './staff-members';

export function inviteStaffMember(
  services: Services,
  administrator: AuthenticatedUser,
  request: InviteStaffRequest,
): Promise<StaffMember> {
  const { id: userId, branchIds, ...columns } = request;
  const { id: actorId, locale } = administrator;
  const createdAt = services.clock.getCurrentTime();

  return services.database.transaction().execute(async (transaction) => {
    if ((await claimRequestId(transaction, actorId, 'Staff member', request)) === 'repeated')
      return getStaffMember(transaction, userId);

    const branchId = await checkBranchIds(transaction, branchIds);
    await transaction
      .insertInto('users')
      .values({
        ...columns,
        id: userId,
        role: 'staff',
        branchId,
        locale,
        createdAt,
        lastActiveAt: createdAt,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ConflictError('id_conflict', `id ${userId} belongs to another user`),
      )
      .catch(rethrowEmailConflict);
    await saveStaffBranches(transaction, userId, branchIds);
    await sendEmailCode(services, transaction, userId, 'invitation');
    await recordAuditEvent(transaction, {
      actorId,
      action: 'staff.invited',
      subjectUserId: userId,
      details: { isAdministrator: columns.isAdministrator },
      createdAt,
    });
    return getStaffMember(transaction, userId);
  });
}

export function resendInvitation(
  services: Services,
  actorId: string,
  userId: string,
): Promise<void> {
  return runStaffChange(services, actorId, userId, async (transaction, { status }) => {
    if (status !== 'invited') {
      throw new ConflictError(
        'invitation_not_pending',
        `Staff member ${userId} has status ${status}; expected invited`,
      );
    }
    await sendEmailCode(services, transaction, userId, 'invitation');
    return 'staff.invited';
  });
}
