import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { buildCv } from './build-cv';
import { getCvDraft } from './get-cv-draft';

export const cvBuilderFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getCvDraft, ({ services, user }) => getCvDraft(services, user)),
    implementRoute(apiRoutes.buildCv, ({ services, user, body }) =>
      buildCv(services, user.id, body),
    ),
  ],
};
