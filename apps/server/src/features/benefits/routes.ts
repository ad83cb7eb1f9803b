import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { deleteBenefit } from './delete-benefit';
import { listBenefits } from './list-benefits';
import { saveBenefit } from './save-benefit';

export const benefitsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listBenefits, ({ services, user }) => listBenefits(services, user)),
    implementRoute(apiRoutes.saveBenefit, ({ services, user, params, body }) =>
      saveBenefit(services, user.id, params.id, body),
    ),
    implementRoute(apiRoutes.deleteBenefit, ({ services, user, params }) =>
      deleteBenefit(services, user.id, params.id),
    ),
  ],
};
