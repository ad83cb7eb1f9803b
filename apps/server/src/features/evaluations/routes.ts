import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { listClientRatings, listStaffEvaluations } from './list-evaluations';
import { submitEvaluation } from './submit-evaluation';

export const evaluationsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.submitEvaluation, ({ services, user, body }) =>
      submitEvaluation(services, user, body),
    ),
    implementRoute(apiRoutes.listClientRatings, ({ services, user, query }) =>
      listClientRatings(services, user, query),
    ),
    implementRoute(apiRoutes.listStaffEvaluations, ({ services, user, query }) =>
      listStaffEvaluations(services, user, query),
    ),
  ],
};
