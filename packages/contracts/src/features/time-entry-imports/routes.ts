import { idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import { createTimeEntryImportSchema, timeEntryImportSchema } from './schemas';

export type TimeEntryImportsErrorCode = 'import_preview_outdated';

export const timeEntryImportsRoutes = {
  downloadTimeEntryTemplate: defineRoute({
    method: 'GET',
    path: '/v1/staff/time-entry-imports/template',
    summary: 'Download an empty hours table',
    allowedRoles: ['staff'],
    topics: [],
    response: 'binary',
  }),
  createTimeEntryImport: defineRoute({
    method: 'POST',
    path: '/v1/staff/time-entry-imports',
    summary: 'Start checking a CSV or XLSX table of hours',
    allowedRoles: ['staff'],
    topics: ['imports'],
    body: createTimeEntryImportSchema,
    response: timeEntryImportSchema,
    successStatus: 201,
  }),
  getTimeEntryImport: defineRoute({
    method: 'GET',
    path: '/v1/staff/time-entry-imports/:id',
    summary: "Get the totals and a page of rows of one of the staff member's imports",
    allowedRoles: ['staff'],
    topics: ['imports'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: timeEntryImportSchema,
  }),
  publishTimeEntryImport: defineRoute({
    method: 'POST',
    path: '/v1/staff/time-entry-imports/:id/publish',
    summary: 'Record the accepted rows as approved hours, all or none',
    allowedRoles: ['staff'],
    topics: ['imports', 'time_entries'],
    params: idParamsSchema,
    response: timeEntryImportSchema,
  }),
  deleteTimeEntryImport: defineRoute({
    method: 'DELETE',
    path: '/v1/staff/time-entry-imports/:id',
    summary: 'Delete an import; hours that it recorded stay',
    allowedRoles: ['staff'],
    topics: [],
    params: idParamsSchema,
  }),
};
