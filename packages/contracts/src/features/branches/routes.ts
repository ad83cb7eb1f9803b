import { object } from 'yup';

import { createPageSchema, idParamsSchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import { postcodeSchema } from '../../validation/fields';
import { branchSchema, branchSummarySchema } from './schemas';

export type BranchesErrorCode = 'branch_name_taken' | 'unknown_branch';

export const branchesRoutes = {
  listBranches: defineRoute({
    method: 'GET',
    path: '/v1/branches',
    summary: 'List every branch by name, or nearest to a postcode first',
    allowedRoles: ['anonymous'],
    topics: ['branches'],
    query: object({ postcode: postcodeSchema }),
    response: createPageSchema(branchSummarySchema),
  }),
  getBranch: defineRoute({
    method: 'GET',
    path: '/v1/branches/:id',
    summary: 'Get the contact details and opening hours of a branch',
    allowedRoles: ['anonymous'],
    topics: ['branches'],
    params: idParamsSchema,
    response: branchSchema,
  }),
};
