import { createPageSchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import { auditLogEntrySchema, auditLogQuerySchema } from './schemas';

export const auditRoutes = {
  listAuditEvents: defineRoute({
    method: 'GET',
    path: '/v1/administration/audit-events',
    summary: 'List audit events, newest first',
    allowedRoles: ['administrator'],
    topics: ['users', 'branches'],
    query: auditLogQuerySchema,
    response: createPageSchema(auditLogEntrySchema),
  }),
};
