import { createPageSchema, idParamsSchema } from '../../api/common-schemas';
import { defineRoute, WORKER_ROLES } from '../../api/route';
import {
  deletionRequestSchema,
  deletionRequestsQuerySchema,
  requestDeletionSchema,
} from './schemas';

export type PersonalDataErrorCode = 'deletion_not_requested' | 'own_deletion_pending';

export const personalDataRoutes = {
  exportPersonalData: defineRoute({
    method: 'GET',
    path: '/v1/me/export',
    summary: "Download the user's records and files in one ZIP file",
    allowedRoles: WORKER_ROLES,
    topics: [],
    response: 'binary',
  }),
  requestDeletion: defineRoute({
    method: 'POST',
    path: '/v1/me/deletion-request',
    summary: "Ask for the purge of the user's data, and revoke every authSession",
    allowedRoles: WORKER_ROLES,
    topics: [],
    body: requestDeletionSchema,
  }),
  cancelDeletion: defineRoute({
    method: 'DELETE',
    path: '/v1/me/deletion-request',
    summary: 'Cancel the deletion request',
    allowedRoles: WORKER_ROLES,
    allowsPendingDeletion: true,
    topics: ['account'],
  }),
  listDeletionRequests: defineRoute({
    method: 'GET',
    path: '/v1/staff/deletion-requests',
    summary: 'List pending requests by due date, or purged people with retained records',
    allowedRoles: ['staff'],
    topics: ['deletion_requests', 'time_entries', 'advances'],
    query: deletionRequestsQuerySchema,
    response: createPageSchema(deletionRequestSchema),
  }),
  getDeletionRequest: defineRoute({
    method: 'GET',
    path: '/v1/staff/users/:id/deletion-request',
    summary: "Get a person's deletion request and unsettled amounts",
    allowedRoles: ['staff'],
    topics: ['deletion_requests', 'time_entries', 'advances', 'pay_documents'],
    params: idParamsSchema,
    response: deletionRequestSchema,
  }),
  purgeUser: defineRoute({
    method: 'POST',
    path: '/v1/staff/users/:id/purge',
    summary: 'Run a requested purge before its due date',
    allowedRoles: ['staff'],
    topics: ['deletion_requests', 'users'],
    params: idParamsSchema,
  }),
  exportRetainedRecords: defineRoute({
    method: 'GET',
    path: '/v1/staff/users/:id/retained-records',
    summary: "Download a purged person's retained records in one ZIP file",
    allowedRoles: ['staff'],
    topics: [],
    params: idParamsSchema,
    response: 'binary',
  }),
};
