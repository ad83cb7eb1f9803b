import { createPageSchema, idParamsSchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import { branchFieldsSchema } from '../branches/schemas';
import {
  inviteStaffSchema,
  moveUserSchema,
  staffFieldsSchema,
  staffMemberSchema,
  staffMembersQuerySchema,
  workerAccountSchema,
  workerAccountsQuerySchema,
} from './schemas';

export type AdministrationErrorCode = 'invitation_not_pending' | 'last_administrator';

const USERS_ROUTE = { allowedRoles: ['administrator'], topics: ['users'] } as const;
const USER_ROUTE = { ...USERS_ROUTE, params: idParamsSchema };

export const administrationRoutes = {
  saveBranch: defineRoute({
    method: 'PUT',
    path: '/v1/administration/branches/:id',
    summary: 'Create a branch, or replace its fields',
    allowedRoles: ['administrator'],
    topics: ['branches', 'users'],
    params: idParamsSchema,
    body: branchFieldsSchema,
  }),
  listStaffMembers: defineRoute({
    ...USERS_ROUTE,
    method: 'GET',
    path: '/v1/administration/staff',
    summary: "Search the agency's staff by name or email",
    query: staffMembersQuerySchema,
    response: createPageSchema(staffMemberSchema),
  }),
  inviteStaffMember: defineRoute({
    ...USERS_ROUTE,
    method: 'POST',
    path: '/v1/administration/staff',
    summary: 'Create a staff member and email their invitation',
    body: inviteStaffSchema,
    response: staffMemberSchema,
    successStatus: 201,
  }),
  getStaffMember: defineRoute({
    ...USER_ROUTE,
    method: 'GET',
    path: '/v1/administration/staff/:id',
    summary: 'Get a staff member',
    response: staffMemberSchema,
  }),
  updateStaffMember: defineRoute({
    ...USER_ROUTE,
    method: 'PUT',
    path: '/v1/administration/staff/:id',
    summary: "Set a staff member's name, branches and administrator flag",
    body: staffFieldsSchema,
  }),
  resendInvitation: defineRoute({
    ...USER_ROUTE,
    method: 'POST',
    path: '/v1/administration/staff/:id/resend-invitation',
    summary: 'Email a new invitation code and link',
  }),
  deactivateStaffMember: defineRoute({
    ...USER_ROUTE,
    method: 'POST',
    path: '/v1/administration/staff/:id/deactivate',
    summary: "Block a staff member's sign-in and revoke every authSession",
  }),
  reactivateStaffMember: defineRoute({
    ...USER_ROUTE,
    method: 'POST',
    path: '/v1/administration/staff/:id/reactivate',
    summary: 'Let a deactivated staff member sign in again',
  }),
  resetStaffTotp: defineRoute({
    ...USER_ROUTE,
    method: 'POST',
    path: '/v1/administration/staff/:id/reset-totp',
    summary: "Delete a staff member's TOTP secret and revoke every authSession",
  }),
  listWorkerAccounts: defineRoute({
    ...USERS_ROUTE,
    method: 'GET',
    path: '/v1/administration/users',
    summary: "Search one branch's candidates and temp workers, or every branch by email",
    query: workerAccountsQuerySchema,
    response: createPageSchema(workerAccountSchema),
  }),
  getWorkerAccount: defineRoute({
    ...USER_ROUTE,
    method: 'GET',
    path: '/v1/administration/users/:id',
    summary: 'Get the name and branch of a candidate or temp worker',
    response: workerAccountSchema,
  }),
  moveUser: defineRoute({
    ...USER_ROUTE,
    method: 'PUT',
    path: '/v1/administration/users/:id/branch',
    summary: 'Move a candidate or temp worker, with their records, to another branch',
    body: moveUserSchema,
  }),
};
