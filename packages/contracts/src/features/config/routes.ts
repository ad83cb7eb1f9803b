import { defineRoute } from '../../api/route';
import { appConfigSchema } from './schemas';

export const configRoutes = {
  getConfig: defineRoute({
    method: 'GET',
    path: '/v1/config',
    summary: 'Get the feature flags and agency settings',
    allowedRoles: ['anonymous'],
    topics: [],
    response: appConfigSchema,
  }),
};
