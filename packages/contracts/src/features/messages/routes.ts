import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute, ROLES, WORKER_ROLES } from '../../api/route';
import { uuidSchema } from '../../validation/fields';
import { messageSchema, messageThreadSchema, sendMessageSchema } from './schemas';

export const messagesRoutes = {
  listMessages: defineRoute({
    method: 'GET',
    path: '/v1/messages',
    summary: "List the user's thread with the branch, newest first",
    allowedRoles: WORKER_ROLES,
    topics: ['messages'],
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  }),
  sendMessage: defineRoute({
    method: 'POST',
    path: '/v1/messages',
    summary: 'Send a message to the branch',
    allowedRoles: WORKER_ROLES,
    topics: ['messages'],
    body: sendMessageSchema,
    response: messageSchema,
    successStatus: 201,
  }),
  markMessagesRead: defineRoute({
    method: 'POST',
    path: '/v1/messages/:id/mark-read',
    summary: 'Mark the received messages of a thread as read, up to this one',
    allowedRoles: ROLES,
    topics: ['messages', 'notifications'],
    params: idParamsSchema,
  }),
  listMessageThreads: defineRoute({
    method: 'GET',
    path: '/v1/staff/message-threads',
    summary: "List the branches' threads: unanswered first, then newest first",
    allowedRoles: ['staff'],
    topics: ['messages', 'users'],
    query: pageQuerySchema,
    response: createPageSchema(messageThreadSchema),
  }),
  markThreadAnswered: defineRoute({
    method: 'POST',
    path: '/v1/staff/message-threads/:id/mark-answered',
    summary: 'Record that a thread needs no reply',
    allowedRoles: ['staff'],
    topics: ['messages'],
    params: idParamsSchema,
  }),
  listStaffMessages: defineRoute({
    method: 'GET',
    path: '/v1/staff/messages',
    summary: "List one person's thread, newest first",
    allowedRoles: ['staff'],
    topics: ['messages'],
    query: pageQuerySchema.shape({ userId: uuidSchema.required() }),
    response: createPageSchema(messageSchema),
  }),
  sendStaffMessage: defineRoute({
    method: 'POST',
    path: '/v1/staff/messages',
    summary: 'Send a message to a person',
    allowedRoles: ['staff'],
    topics: ['messages'],
    body: sendMessageSchema.shape({ userId: uuidSchema.required() }),
    response: messageSchema,
    successStatus: 201,
  }),
};
