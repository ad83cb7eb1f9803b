import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { getProfile } from './get-profile';
import { updateContactDetails } from './update-contact-details';
import { updateProfile } from './update-profile';

export const profileFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getProfile, ({ services, user }) =>
      getProfile(services.database, user.id),
    ),
    implementRoute(apiRoutes.updateProfile, ({ services, user, body }) =>
      updateProfile(services, user.id, body),
    ),
    implementRoute(apiRoutes.updateContactDetails, ({ services, user, body }) =>
      updateContactDetails(services, user.id, body),
    ),
  ],
};
