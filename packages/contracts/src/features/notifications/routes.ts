import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute, ROLES } from '../../api/route';
import { notificationSchema } from './schemas';

export const notificationsRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/v1/notifications',
    summary: "List the user's notifications, newest first",
    allowedRoles: ROLES,
    topics: ['notifications'],
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  markNotificationRead: defineRoute({
    method: 'POST',
    path: '/v1/notifications/:id/mark-read',
    summary: 'Mark one notification as read',
    allowedRoles: ROLES,
    topics: ['notifications'],
    params: idParamsSchema,
  }),
  markAllNotificationsRead: defineRoute({
    method: 'POST',
    path: '/v1/notifications/mark-read',
    summary: 'Mark every notification as read',
    allowedRoles: ROLES,
    topics: ['notifications'],
  }),
};
