import type { StaffFields } from '@relais/contracts';

import { disconnectUser } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { revokeAllAuthSessions } from '../auth/auth-sessions';
import { sendEmailCode } from '../auth/email-codes';
import { resetTotp } from '../auth/totp';
import { runStaffChange } from './run-staff-change';
import { checkBranchIds, saveStaffBranches } from './save-staff-branches';

export function updateStaffMember(
  services: Services,
  actorId: string,
  userId: string,
  { branchIds, ...columns }: StaffFields,
): Promise<void> {
  return runStaffChange(services, actorId, userId, async (transaction, staffMember) => {
    const firstBranchId = await checkBranchIds(transaction, branchIds);
    const userUpdate = transaction.updateTable('users').where('id', '=', userId);
    await userUpdate.set(columns).execute();
    await userUpdate
      .set({ branchId: firstBranchId })
      .where('branchId', 'not in', branchIds)
      .execute();
    await saveStaffBranches(transaction, userId, branchIds);
    // A WebSocket subscribes to its branches when it authenticates.
    await disconnectUser(transaction, userId);

    if (columns.isAdministrator === staffMember.isAdministrator) return 'staff.updated';
    return columns.isAdministrator ? 'administrator.granted' : 'administrator.revoked';
  });
}

export function deactivateStaffMember(
  services: Services,
  actorId: string,
  userId: string,
): Promise<void> {
  return runStaffChange(services, actorId, userId, async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ deactivatedAt: services.clock.getCurrentTime() })
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('emailCodes').where('userId', '=', userId).execute();
    await revokeAllAuthSessions(transaction, userId);
    return 'staff.deactivated';
  });
}

export function reactivateStaffMember(
  services: Services,
  actorId: string,
  userId: string,
): Promise<void> {
  return runStaffChange(services, actorId, userId, async (transaction) => {
    const { passwordHash } = await transaction
      .updateTable('users')
      .set({ deactivatedAt: null })
      .where('id', '=', userId)
      .returning('passwordHash')
      .executeTakeFirstOrThrow();
    // The deactivation deleted the pending invitation.
    if (!passwordHash) await sendEmailCode(services, transaction, userId, 'invitation');
    return 'staff.reactivated';
  });
}

export function resetStaffTotp(services: Services, actorId: string, userId: string): Promise<void> {
  return runStaffChange(services, actorId, userId, async (transaction) => {
    await resetTotp(transaction, userId);
    return 'totp.reset';
  });
}
