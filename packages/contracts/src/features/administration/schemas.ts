import { array, boolean, object, string, type InferType } from 'yup';

import { pageQuerySchema } from '../../api/common-schemas';
import { ROLES } from '../../api/route';
import {
  createEnumSchema,
  createTextSchema,
  emailSchema,
  uuidSchema,
} from '../../validation/fields';
import { personNameSchema, personSummarySchema } from '../auth/schemas';

const MAX_STAFF_BRANCH_COUNT = 100;

export const staffFieldsSchema = object({
  firstName: personNameSchema.required(),
  lastName: personNameSchema.required(),
  branchIds: array(uuidSchema.required()).min(1).max(MAX_STAFF_BRANCH_COUNT).required(),
  isAdministrator: boolean().required(),
});
export type StaffFields = InferType<typeof staffFieldsSchema>;

export const inviteStaffSchema = staffFieldsSchema.shape({
  id: uuidSchema.required(),
  email: emailSchema.required(),
});
export type InviteStaffRequest = InferType<typeof inviteStaffSchema>;

export const staffMemberSchema = personSummarySchema.shape({
  email: string().required(),
  status: createEnumSchema(['invited', 'active', 'deactivated']).required(),
  isAdministrator: boolean().required(),
  hasTotp: boolean().required(),
  staffBranches: array(object({ id: string().required(), name: string().required() })).required(),
  lastActiveAt: string().required(),
});
export type StaffMember = InferType<typeof staffMemberSchema>;

export const staffMembersQuerySchema = pageQuerySchema.shape({ query: createTextSchema(254) });
export type StaffMembersQuery = InferType<typeof staffMembersQuerySchema>;

/** A `query` that is a whole email address is looked up in every branch. */
export const workerAccountsQuerySchema = staffMembersQuerySchema.shape({
  branchId: uuidSchema.required(),
});
export type WorkerAccountsQuery = InferType<typeof workerAccountsQuerySchema>;

/** What an administrator sees of a candidate or temp worker of any branch. */
export const workerAccountSchema = personSummarySchema.shape({
  role: createEnumSchema(ROLES).required(),
  /** Null after a purge. */
  email: string().nullable().defined(),
  branchId: string().required(),
  branchName: string().required(),
});
export type WorkerAccount = InferType<typeof workerAccountSchema>;

export const moveUserSchema = object({ branchId: uuidSchema.required() });
