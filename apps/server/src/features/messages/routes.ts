import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { listMessageThreads } from './list-message-threads';
import { listMessages, listStaffMessages } from './list-messages';
import { markMessagesRead } from './mark-messages-read';
import { markThreadAnswered } from './mark-thread-answered';
import { sendMessage, sendStaffMessage } from './send-message';

export const messagesFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listMessages, ({ services, user, query }) =>
      listMessages(services, user.id, query.cursor),
    ),
    implementRoute(apiRoutes.sendMessage, ({ services, user, body }) =>
      sendMessage(services, user.id, { ...body, userId: user.id }),
    ),
    implementRoute(apiRoutes.markMessagesRead, ({ services, user, params }) =>
      markMessagesRead(services, user, params.id),
    ),
    implementRoute(apiRoutes.listMessageThreads, ({ services, user, query }) =>
      listMessageThreads(services, user, query.cursor),
    ),
    implementRoute(apiRoutes.markThreadAnswered, ({ services, user, params }) =>
      markThreadAnswered(services, user, params.id),
    ),
    implementRoute(apiRoutes.listStaffMessages, ({ services, user, query }) =>
      listStaffMessages(services, user, query.userId, query.cursor),
    ),
    implementRoute(apiRoutes.sendStaffMessage, ({ services, user, body }) =>
      sendStaffMessage(services, user, body),
    ),
  ],
};
