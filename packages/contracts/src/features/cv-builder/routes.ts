import { defineRoute, WORKER_ROLES } from '../../api/route';
import { cvSchema } from '../cvs';
import { buildCvSchema, cvDraftSchema } from './schemas';

export const cvBuilderRoutes = {
  getCvDraft: defineRoute({
    method: 'GET',
    path: '/v1/cvs/draft',
    summary: 'Get the initial values of the CV form',
    allowedRoles: WORKER_ROLES,
    topics: ['cvs', 'account', 'assignments'],
    response: cvDraftSchema,
  }),
  buildCv: defineRoute({
    method: 'POST',
    path: '/v1/cvs/build',
    summary: 'Save the CV form and replace the current CV with its PDF',
    allowedRoles: WORKER_ROLES,
    topics: ['cvs'],
    body: buildCvSchema,
    response: cvSchema,
    successStatus: 201,
  }),
};
