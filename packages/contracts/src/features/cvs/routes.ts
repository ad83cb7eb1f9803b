import { createPageSchema } from '../../api/common-schemas';
import { defineRoute, WORKER_ROLES } from '../../api/route';
import { createCvSchema, cvSchema } from './schemas';

export type CvsErrorCode = 'cv_files_not_mergeable';

export const cvsRoutes = {
  listCvs: defineRoute({
    method: 'GET',
    path: '/v1/cvs',
    summary: "List the user's current CV, then the previous versions",
    allowedRoles: WORKER_ROLES,
    topics: ['cvs'],
    response: createPageSchema(cvSchema),
  }),
  createCv: defineRoute({
    method: 'POST',
    path: '/v1/cvs',
    summary: 'Replace the current CV with one PDF or DOCX, or with images merged into a PDF',
    allowedRoles: WORKER_ROLES,
    topics: ['cvs'],
    body: createCvSchema,
    response: cvSchema,
    successStatus: 201,
  }),
};
