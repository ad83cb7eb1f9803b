import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute, ROLES } from '../../api/route';
import { authSessionSummarySchema, changePasswordSchema } from './schemas';

export const settingsRoutes = {
  changePassword: defineRoute({
    method: 'PUT',
    path: '/v1/me/password',
    summary: 'Set a new password and revoke every other authSession',
    allowedRoles: ROLES,
    topics: ['account'],
    body: changePasswordSchema,
  }),
  listAuthSessions: defineRoute({
    method: 'GET',
    path: '/v1/me/auth-sessions',
    summary: 'List the signed-in devices, the current one first',
    allowedRoles: ROLES,
    topics: ['account'],
    query: pageQuerySchema,
    response: createPageSchema(authSessionSummarySchema),
  }),
  deleteAuthSession: defineRoute({
    method: 'DELETE',
    path: '/v1/me/auth-sessions/:id',
    summary: 'Sign one device out',
    allowedRoles: ROLES,
    topics: ['account'],
    params: idParamsSchema,
  }),
};
