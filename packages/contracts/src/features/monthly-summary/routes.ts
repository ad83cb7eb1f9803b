import { object } from 'yup';

import { defineRoute } from '../../api/route';
import { periodSchema } from '../../validation/fields';
import { monthlySummarySchema } from './schemas';

export const monthlySummaryRoutes = {
  getMonthlySummary: defineRoute({
    method: 'GET',
    path: '/v1/monthly-summaries/:period',
    summary: "Get a month's hours and estimated base gross pay, by assignment",
    allowedRoles: ['temp'],
    topics: ['time_entries', 'assignments'],
    params: object({ period: periodSchema.required() }),
    response: monthlySummarySchema,
  }),
};
