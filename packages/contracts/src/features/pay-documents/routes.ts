import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute, WORKER_ROLES } from '../../api/route';
import { createEnumSchema, uuidSchema } from '../../validation/fields';
import {
  certificateRequestSchema,
  PAY_DOCUMENT_KINDS,
  payDocumentSchema,
  payOverviewSchema,
  publishPayDocumentSchema,
  staffPayDocumentSchema,
} from './schemas';

export type PayDocumentsErrorCode =
  'assignment_not_ended' | 'file_already_published' | 'pay_document_revoked';

export const payDocumentsRoutes = {
  listPayDocuments: defineRoute({
    method: 'GET',
    path: '/v1/pay-documents',
    summary: "List the user's pay slips and certificates, latest period first",
    allowedRoles: WORKER_ROLES,
    topics: ['pay_documents'],
    query: pageQuerySchema.shape({ kind: createEnumSchema(PAY_DOCUMENT_KINDS) }),
    response: createPageSchema(payDocumentSchema),
  }),
  getPayDocument: defineRoute({
    method: 'GET',
    path: '/v1/pay-documents/:id',
    summary: 'Get one pay document',
    allowedRoles: WORKER_ROLES,
    topics: ['pay_documents'],
    params: idParamsSchema,
    response: payDocumentSchema,
  }),
  getPayOverview: defineRoute({
    method: 'GET',
    path: '/v1/pay-documents/overview',
    summary: 'Get the hours by month and the assignments that lack a certificate',
    allowedRoles: ['temp'],
    topics: ['pay_documents', 'assignments', 'time_entries'],
    response: payOverviewSchema,
  }),
  downloadPayDocuments: defineRoute({
    method: 'GET',
    path: '/v1/pay-documents/archive',
    summary: 'Download every pay document in one ZIP file',
    allowedRoles: ['temp'],
    topics: [],
    response: 'binary',
  }),
  requestCertificate: defineRoute({
    method: 'POST',
    path: '/v1/assignments/:id/request-certificate',
    summary: "Ask the branch for an ended assignment's certificate",
    allowedRoles: ['temp'],
    topics: ['pay_documents'],
    params: idParamsSchema,
  }),
  listStaffPayDocuments: defineRoute({
    method: 'GET',
    path: '/v1/staff/pay-documents',
    summary: "List the branches' pay documents, revoked ones included, newest first",
    allowedRoles: ['staff'],
    topics: ['pay_documents'],
    query: pageQuerySchema.shape({ userId: uuidSchema }),
    response: createPageSchema(staffPayDocumentSchema),
  }),
  listCertificateRequests: defineRoute({
    method: 'GET',
    path: '/v1/staff/certificate-requests',
    summary: 'List the certificates that workers are waiting for, oldest first',
    allowedRoles: ['staff'],
    topics: ['pay_documents'],
    query: pageQuerySchema,
    response: createPageSchema(certificateRequestSchema),
  }),
  publishPayDocument: defineRoute({
    method: 'POST',
    path: '/v1/staff/pay-documents',
    summary: 'Publish a pay slip or a certificate to one worker',
    allowedRoles: ['staff'],
    topics: ['pay_documents'],
    body: publishPayDocumentSchema,
    response: staffPayDocumentSchema,
    successStatus: 201,
  }),
  revokePayDocument: defineRoute({
    method: 'POST',
    path: '/v1/staff/pay-documents/:id/revoke',
    summary: 'Withdraw a pay document from its worker',
    allowedRoles: ['staff'],
    topics: ['pay_documents'],
    params: idParamsSchema,
    response: staffPayDocumentSchema,
  }),
};
