import { object } from 'yup';

import { defineRoute } from '../../api/route';
import { createEnumSchema, periodSchema } from '../../validation/fields';
import { PAYROLL_EXPORT_KINDS, payrollExportSummarySchema } from './schemas';

const periodQuerySchema = object({ period: periodSchema.required() });

export const payrollExportsRoutes = {
  getPayrollExportSummary: defineRoute({
    method: 'GET',
    path: '/v1/staff/payroll-exports',
    summary: "Get the totals of a period's exports",
    allowedRoles: ['staff'],
    topics: ['time_entries', 'advances'],
    query: periodQuerySchema,
    response: payrollExportSummarySchema,
  }),
  downloadPayrollExport: defineRoute({
    method: 'GET',
    path: '/v1/staff/payroll-exports/:kind',
    summary: "Download a period's hours or advances of the staff member's branches as XLSX",
    allowedRoles: ['staff'],
    topics: [],
    params: object({ kind: createEnumSchema(PAYROLL_EXPORT_KINDS).required() }),
    query: periodQuerySchema,
    response: 'binary',
  }),
};
