import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { createCv } from './create-cv';
import { listCvs } from './list-cvs';

export const cvsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listCvs, async ({ services, user }) => ({
      items: await listCvs(services.database, user.id),
      nextCursor: null,
    })),
    implementRoute(apiRoutes.createCv, ({ services, user, body }) =>
      createCv(services, user.id, body),
    ),
  ],
};
