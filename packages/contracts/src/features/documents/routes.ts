import { number } from 'yup';

import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute, WORKER_ROLES } from '../../api/route';
import { createEnumSchema } from '../../validation/fields';
import {
  approveDocumentSchema,
  createDocumentSchema,
  documentRowSchema,
  documentVersionSchema,
  rejectDocumentSchema,
  staffDocumentSchema,
  staffDocumentSummarySchema,
} from './schemas';

export type DocumentsErrorCode =
  'document_already_reviewed' | 'document_not_expiring' | 'document_superseded';

export const documentsRoutes = {
  listDocuments: defineRoute({
    method: 'GET',
    path: '/v1/documents',
    summary: "List the rows of the user's administrative file",
    allowedRoles: WORKER_ROLES,
    topics: ['documents'],
    response: createPageSchema(documentRowSchema),
  }),
  createDocument: defineRoute({
    method: 'POST',
    path: '/v1/documents',
    summary: 'Submit uploaded files as a new version of a document',
    allowedRoles: WORKER_ROLES,
    topics: ['documents'],
    body: createDocumentSchema,
    response: documentVersionSchema,
    successStatus: 201,
  }),
  listStaffDocuments: defineRoute({
    method: 'GET',
    path: '/v1/staff/documents',
    summary: 'List pending documents, oldest first, or reviewed ones, latest review first',
    allowedRoles: ['staff'],
    topics: ['documents'],
    query: pageQuerySchema.shape({ status: createEnumSchema(['pending', 'reviewed']) }),
    response: createPageSchema(staffDocumentSummarySchema).shape({
      pendingCount: number().integer().required(),
    }),
  }),
  getStaffDocument: defineRoute({
    method: 'GET',
    path: '/v1/staff/documents/:id',
    summary: 'Get a document version with its owner and its position in the review queue',
    allowedRoles: ['staff'],
    topics: ['documents'],
    params: idParamsSchema,
    response: staffDocumentSchema,
  }),
  approveDocument: defineRoute({
    method: 'POST',
    path: '/v1/staff/documents/:id/approve',
    summary: 'Approve a pending version, optionally correcting its expiry date',
    allowedRoles: ['staff'],
    topics: ['documents'],
    params: idParamsSchema,
    body: approveDocumentSchema,
    response: staffDocumentSchema,
  }),
  rejectDocument: defineRoute({
    method: 'POST',
    path: '/v1/staff/documents/:id/reject',
    summary: 'Reject a pending version with a reason',
    allowedRoles: ['staff'],
    topics: ['documents'],
    params: idParamsSchema,
    body: rejectDocumentSchema,
    response: staffDocumentSchema,
  }),
  sendDocumentReminder: defineRoute({
    method: 'POST',
    path: '/v1/staff/documents/:id/remind',
    summary: 'Ask the owner of an approved version to renew it, at most once a day',
    allowedRoles: ['staff'],
    topics: ['documents'],
    params: idParamsSchema,
  }),
};
