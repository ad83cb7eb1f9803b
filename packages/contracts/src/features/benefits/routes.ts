import { idParamsSchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import { benefitFieldsSchema, benefitListSchema, benefitSchema } from './schemas';

export const benefitsRoutes = {
  listBenefits: defineRoute({
    method: 'GET',
    path: '/v1/benefits',
    summary: "List the agency's benefits, with the user's hours toward their thresholds",
    allowedRoles: ['temp', 'staff'],
    topics: ['benefits', 'time_entries'],
    response: benefitListSchema,
  }),
  saveBenefit: defineRoute({
    method: 'PUT',
    path: '/v1/staff/benefits/:id',
    summary: 'Create or replace a benefit, for every branch',
    allowedRoles: ['staff'],
    topics: ['benefits'],
    params: idParamsSchema,
    body: benefitFieldsSchema,
    response: benefitSchema,
  }),
  deleteBenefit: defineRoute({
    method: 'DELETE',
    path: '/v1/staff/benefits/:id',
    summary: 'Delete a benefit',
    allowedRoles: ['staff'],
    topics: ['benefits'],
    params: idParamsSchema,
  }),
};
