import { createPageSchema, idParamsSchema } from '../../api/common-schemas';
import { defineRoute, WORKER_ROLES } from '../../api/route';
import { createSearchAlertSchema, searchAlertSchema } from './schemas';

export type SearchAlertsErrorCode = 'search_alert_exists' | 'search_alert_limit_reached';

export const searchAlertsRoutes = {
  listSearchAlerts: defineRoute({
    method: 'GET',
    path: '/v1/search-alerts',
    summary: "List the user's search alerts, newest first",
    allowedRoles: WORKER_ROLES,
    topics: ['search_alerts'],
    response: createPageSchema(searchAlertSchema),
  }),
  getSearchAlert: defineRoute({
    method: 'GET',
    path: '/v1/search-alerts/:id',
    summary: 'Get the criteria of a search alert',
    allowedRoles: WORKER_ROLES,
    topics: ['search_alerts'],
    params: idParamsSchema,
    response: searchAlertSchema,
  }),
  createSearchAlert: defineRoute({
    method: 'POST',
    path: '/v1/search-alerts',
    summary: 'Create an alert from a search; a position is replaced by its nearest commune',
    allowedRoles: WORKER_ROLES,
    topics: ['search_alerts'],
    body: createSearchAlertSchema,
    response: searchAlertSchema,
    successStatus: 201,
  }),
  deleteSearchAlert: defineRoute({
    method: 'DELETE',
    path: '/v1/search-alerts/:id',
    summary: 'Delete a search alert',
    allowedRoles: WORKER_ROLES,
    topics: ['search_alerts'],
    params: idParamsSchema,
  }),
};
