import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import {
  deactivateStaffMember,
  reactivateStaffMember,
  resetStaffTotp,
  updateStaffMember,
} from './change-staff-member';
import { editBranch } from './edit-branch';
import { inviteStaffMember, resendInvitation } from './invite-staff-member';
import { moveUser } from './move-user';
import { getStaffMember, listStaffMembers } from './staff-members';
import { getWorkerAccount, listWorkerAccounts } from './worker-accounts';

export const administrationFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.saveBranch, ({ services, user, params, body }) =>
      editBranch(services, user.id, params.id, body),
    ),
    implementRoute(apiRoutes.listStaffMembers, ({ services, query }) =>
      listStaffMembers(services.database, query),
    ),
    implementRoute(apiRoutes.getStaffMember, ({ services, params }) =>
      getStaffMember(services.database, params.id),
    ),
    implementRoute(apiRoutes.inviteStaffMember, ({ services, user, body }) =>
      inviteStaffMember(services, user, body),
    ),
    implementRoute(apiRoutes.resendInvitation, ({ services, user, params }) =>
      resendInvitation(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.updateStaffMember, ({ services, user, params, body }) =>
      updateStaffMember(services, user.id, params.id, body),
    ),
    implementRoute(apiRoutes.deactivateStaffMember, ({ services, user, params }) =>
      deactivateStaffMember(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.reactivateStaffMember, ({ services, user, params }) =>
      reactivateStaffMember(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.resetStaffTotp, ({ services, user, params }) =>
      resetStaffTotp(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.listWorkerAccounts, ({ services, query }) =>
      listWorkerAccounts(services.database, query),
    ),
    implementRoute(apiRoutes.getWorkerAccount, ({ services, params }) =>
      getWorkerAccount(services.database, params.id),
    ),
    implementRoute(apiRoutes.moveUser, ({ services, user, params, body }) =>
      moveUser(services, user.id, params.id, body.branchId),
    ),
  ],
};
