import { object } from 'yup';

import { createPageSchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import { createTextSchema } from '../../validation/fields';
import { communeSchema } from './schemas';

export type CommunesErrorCode = 'unknown_commune' | 'unknown_postcode';

export const communesRoutes = {
  searchCommunes: defineRoute({
    method: 'GET',
    path: '/v1/communes',
    summary: 'Find communes by name or postcode, best match first',
    allowedRoles: ['anonymous'],
    topics: [],
    query: object({ query: createTextSchema(100).required() }),
    response: createPageSchema(communeSchema),
  }),
};
