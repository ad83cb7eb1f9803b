import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { getAdvance } from './advance-rows';
import { cancelAdvance } from './cancel-advance';
import { approveAdvance, markAdvancePaid, refuseAdvance } from './decide-advance';
import { getAdvanceEligibility } from './get-advance-eligibility';
import { getAdvanceReview } from './get-advance-review';
import { listAdvances, listStaffAdvances } from './list-advances';
import { requestAdvance } from './request-advance';

export const advancesFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getAdvanceEligibility, ({ services, user }) =>
      getAdvanceEligibility(services, user),
    ),
    implementRoute(apiRoutes.listAdvances, ({ services, user, query }) =>
      listAdvances(services, user.id, query.cursor),
    ),
    implementRoute(apiRoutes.getAdvance, ({ services, user, params }) =>
      getAdvance(services.database, user.id, params.id),
    ),
    implementRoute(apiRoutes.requestAdvance, ({ services, user, body }) =>
      requestAdvance(services, user, body),
    ),
    implementRoute(apiRoutes.cancelAdvance, ({ services, user, params }) =>
      cancelAdvance(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.listStaffAdvances, ({ services, user, query }) =>
      listStaffAdvances(services, user, query),
    ),
    implementRoute(apiRoutes.getAdvanceReview, ({ services, user, params }) =>
      getAdvanceReview(services, user, params.id),
    ),
    implementRoute(apiRoutes.approveAdvance, ({ services, user, params, body }) =>
      approveAdvance(services, user, params.id, body.timeEntryIds),
    ),
    implementRoute(apiRoutes.refuseAdvance, ({ services, user, params, body }) =>
      refuseAdvance(services, user, params.id, body.reason),
    ),
    implementRoute(apiRoutes.markAdvancePaid, ({ services, user, params }) =>
      markAdvancePaid(services, user, params.id),
    ),
  ],
};
