import { array, object } from 'yup';

import { defineRoute } from '../../api/route';
import { bulkExtensionSchema, extensionCheckSchema, previewBulkExtensionSchema } from './schemas';

export const assignmentExtensionsRoutes = {
  previewBulkExtension: defineRoute({
    method: 'POST',
    path: '/v1/staff/assignments/preview-extension',
    summary: 'List the obstacle or the document warning of each assignment; changes nothing',
    allowedRoles: ['staff'],
    topics: [],
    body: previewBulkExtensionSchema,
    response: object({ items: array(extensionCheckSchema).required() }),
  }),
  extendAssignments: defineRoute({
    method: 'POST',
    path: '/v1/staff/assignments/extend',
    summary: 'Move the end of several assignments to one later date, all or none',
    allowedRoles: ['staff'],
    topics: ['assignments'],
    body: bulkExtensionSchema,
  }),
};
