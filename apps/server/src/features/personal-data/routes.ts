import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { getDeletionRequest, listDeletionRequests } from './deletion-queue';
import { exportPersonalData, exportRetainedRecords } from './export-personal-data';
import { purgeInactiveCandidatesJob } from './purge-inactive-candidates';
import { purgeDueUsersJob, purgeRequestedUser } from './purge-requested-users';
import { cancelDeletion, requestDeletion } from './request-deletion';

export const personalDataFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.exportPersonalData, ({ services, user }) =>
      exportPersonalData(services, user.id),
    ),
    implementRoute(apiRoutes.requestDeletion, ({ services, user, body }) =>
      requestDeletion(services, user, body.password),
    ),
    implementRoute(apiRoutes.cancelDeletion, ({ services, user }) =>
      cancelDeletion(services, user.id),
    ),
    implementRoute(apiRoutes.listDeletionRequests, ({ services, user, query }) =>
      listDeletionRequests(services.database, user, query),
    ),
    implementRoute(apiRoutes.getDeletionRequest, ({ services, user, params }) =>
      getDeletionRequest(services.database, user, params.id),
    ),
    implementRoute(apiRoutes.purgeUser, ({ services, user, params }) =>
      purgeRequestedUser(services, user, params.id),
    ),
    implementRoute(apiRoutes.exportRetainedRecords, ({ services, user, params }) =>
      exportRetainedRecords(services, user, params.id),
    ),
  ],
  jobs: [purgeDueUsersJob, purgeInactiveCandidatesJob],
};
