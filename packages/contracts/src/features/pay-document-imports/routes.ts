import { createPageSchema, idParamsSchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import {
  assignPayImportItemSchema,
  createPayImportSchema,
  payImportFilesSchema,
  payImportItemParamsSchema,
  payImportSchema,
  payImportSummarySchema,
  resolvePayImportItemSchema,
} from './schemas';

export type PayDocumentImportsErrorCode =
  'file_already_imported' | 'import_item_not_attachable' | 'import_not_ready' | 'too_many_pages';

export const payDocumentImportsRoutes = {
  createPayImport: defineRoute({
    method: 'POST',
    path: '/v1/staff/pay-document-imports',
    summary: 'Start splitting PDF files and matching their pages to workers',
    allowedRoles: ['staff'],
    topics: ['imports'],
    body: createPayImportSchema,
    response: payImportSchema,
    successStatus: 201,
  }),
  listPayImports: defineRoute({
    method: 'GET',
    path: '/v1/staff/pay-document-imports',
    summary: "List the staff member's unfinished imports, newest first",
    allowedRoles: ['staff'],
    topics: ['imports'],
    response: createPageSchema(payImportSummarySchema),
  }),
  getPayImport: defineRoute({
    method: 'GET',
    path: '/v1/staff/pay-document-imports/:id',
    summary: "Get the progress or the preview of one of the staff member's imports",
    allowedRoles: ['staff'],
    topics: ['imports'],
    params: idParamsSchema,
    response: payImportSchema,
  }),
  addPayImportFiles: defineRoute({
    method: 'POST',
    path: '/v1/staff/pay-document-imports/:id/files',
    summary: 'Add PDF files to an import',
    allowedRoles: ['staff'],
    topics: ['imports'],
    params: idParamsSchema,
    body: payImportFilesSchema,
  }),
  assignPayImportItem: defineRoute({
    method: 'POST',
    path: '/v1/staff/pay-document-imports/:id/items/:itemId/assign',
    summary: 'Name the worker who receives an item',
    allowedRoles: ['staff'],
    topics: ['imports'],
    params: payImportItemParamsSchema,
    body: assignPayImportItemSchema,
  }),
  resolvePayImportItem: defineRoute({
    method: 'POST',
    path: '/v1/staff/pay-document-imports/:id/items/:itemId/resolve',
    summary: 'Discard or restore an item, attach it to the previous one, or settle a duplicate',
    allowedRoles: ['staff'],
    topics: ['imports'],
    params: payImportItemParamsSchema,
    body: resolvePayImportItemSchema,
  }),
  publishPayImport: defineRoute({
    method: 'POST',
    path: '/v1/staff/pay-document-imports/:id/publish',
    summary: 'Publish the matched items; unmatched and duplicate items stay in the import',
    allowedRoles: ['staff'],
    topics: ['imports', 'pay_documents'],
    params: idParamsSchema,
    response: payImportSchema,
  }),
  deletePayImport: defineRoute({
    method: 'DELETE',
    path: '/v1/staff/pay-document-imports/:id',
    summary: 'Delete an import with its unpublished items',
    allowedRoles: ['staff'],
    topics: ['imports'],
    params: idParamsSchema,
  }),
};
