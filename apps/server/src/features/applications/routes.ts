import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { createApplication } from './create-application';
import { decideApplication } from './decide-application';
import { getApplication } from './get-application';
import { listApplications } from './list-applications';
import { listStaffApplications } from './list-staff-applications';
import { openStaffApplication } from './open-staff-application';
import { withdrawApplication } from './withdraw-application';

export const applicationsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listApplications, ({ services, user, query }) =>
      listApplications(services.database, user.id, query.cursor),
    ),
    implementRoute(apiRoutes.getApplication, ({ services, user, params }) =>
      getApplication(services.database, user.id, params.id),
    ),
    implementRoute(apiRoutes.createApplication, ({ services, user, body }) =>
      createApplication(services, user.id, body),
    ),
    implementRoute(apiRoutes.withdrawApplication, ({ services, user, params }) =>
      withdrawApplication(services, user, params.id),
    ),
    implementRoute(apiRoutes.listStaffApplications, ({ services, user, query }) =>
      listStaffApplications(services.database, user, query),
    ),
    implementRoute(apiRoutes.getStaffApplication, ({ services, user, params }) =>
      openStaffApplication(services, user, params.id),
    ),
    implementRoute(apiRoutes.scheduleInterview, ({ services, user, params, body }) =>
      decideApplication(services, user, params.id, { status: 'interview', interview: body }),
    ),
    implementRoute(apiRoutes.acceptApplication, ({ services, user, params }) =>
      decideApplication(services, user, params.id, { status: 'accepted' }),
    ),
    implementRoute(apiRoutes.rejectApplication, ({ services, user, params }) =>
      decideApplication(services, user, params.id, { status: 'rejected' }),
    ),
  ],
};
