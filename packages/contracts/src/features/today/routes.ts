import { defineRoute } from '../../api/route';
import { staffQueuesSchema, todaySchema } from './schemas';

const QUEUE_TOPICS = [
  'advances',
  'applications',
  'deletion_requests',
  'documents',
  'messages',
  'pay_documents',
  'time_entries',
  'users',
] as const;

export const todayRoutes = {
  getStaffQueues: defineRoute({
    method: 'GET',
    path: '/v1/staff/queues',
    summary: 'Count the items that await the staff of these branches',
    allowedRoles: ['staff'],
    topics: QUEUE_TOPICS,
    response: staffQueuesSchema,
  }),
  getToday: defineRoute({
    method: 'GET',
    path: '/v1/staff/today',
    summary: 'Get everything that the Today screen shows',
    allowedRoles: ['staff'],
    topics: [...QUEUE_TOPICS, 'assignments', 'notifications'],
    response: todaySchema,
  }),
};
