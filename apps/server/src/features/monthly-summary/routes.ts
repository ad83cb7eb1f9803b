import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { getMonthlySummary } from './get-monthly-summary';

export const monthlySummaryFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getMonthlySummary, ({ services, user, params }) =>
      getMonthlySummary(services.database, user.id, params.period),
    ),
  ],
};
