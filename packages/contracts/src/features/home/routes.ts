import { defineRoute, WORKER_ROLES } from '../../api/route';
import { homeSchema } from './schemas';

export const homeRoutes = {
  getHome: defineRoute({
    method: 'GET',
    path: '/v1/home',
    summary: 'Get everything that the Home screen shows',
    allowedRoles: WORKER_ROLES,
    topics: [
      'account',
      'advances',
      'applications',
      'assignments',
      'cvs',
      'documents',
      'messages',
      'notifications',
      'pay_documents',
      'time_entries',
    ],
    response: homeSchema,
  }),
};
