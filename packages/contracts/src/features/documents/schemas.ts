import { array, number, object, string, type InferType } from 'yup';

import {
  createEnumSchema,
  createTextSchema,
  dateSchema,
  uuidSchema,
} from '../../validation/fields';
import { personSummarySchema } from '../auth';
import { storedFileSchema } from '../files';
import { DOCUMENT_TYPES } from './document-types';

export const MAX_DOCUMENT_PAGE_COUNT = 4;

const DOCUMENT_STATES = ['missing', 'pending', 'valid', 'rejected', 'expired'] as const;
export type DocumentState = (typeof DOCUMENT_STATES)[number];

/** `superseded` is a version that a newer one replaced before its review. */
const DOCUMENT_STATUSES = ['pending', 'approved', 'rejected', 'superseded'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DOCUMENT_REJECT_REASONS = [
  'blurred',
  'incomplete',
  'outdated',
  'name_mismatch',
  'other',
] as const;
export type DocumentRejectReason = (typeof DOCUMENT_REJECT_REASONS)[number];

const nullableTextSchema = string().nullable().defined();
const documentTypeSchema = createEnumSchema(DOCUMENT_TYPES).required();

export const documentVersionSchema = object({
  id: string().required(),
  type: documentTypeSchema,
  label: nullableTextSchema,
  status: createEnumSchema(DOCUMENT_STATUSES).required(),
  files: array(storedFileSchema).required(),
  /** The last date of validity. */
  expiresAt: nullableTextSchema,
  /** The end of `expiresAt` in the branch's time zone. */
  expiryInstant: nullableTextSchema,
  rejectReasonCode: createEnumSchema(DOCUMENT_REJECT_REASONS).nullable().defined(),
  rejectComment: nullableTextSchema,
  uploadedAt: string().required(),
  reviewedAt: nullableTextSchema,
});
export type DocumentVersion = InferType<typeof documentVersionSchema>;

/** One row a type; type `other` has one row a label. */
export const documentRowSchema = object({
  type: documentTypeSchema,
  label: nullableTextSchema,
  /** The state at the time of the response. A cached row needs getDocumentState. */
  state: createEnumSchema(DOCUMENT_STATES).required(),
  latestVersion: documentVersionSchema.nullable().defined(),
  /** The last approved version, which may also be the latest, and may have expired. */
  approvedVersion: documentVersionSchema.nullable().defined(),
});
export type DocumentRow = InferType<typeof documentRowSchema>;

export const documentLabelSchema = createTextSchema(60);

export const createDocumentSchema = object({
  id: uuidSchema.required(),
  type: documentTypeSchema,
  /** Ignored unless `type` is `other`. */
  label: documentLabelSchema,
  fileIds: array(uuidSchema.required()).min(1).max(MAX_DOCUMENT_PAGE_COUNT).required(),
  expiresAt: dateSchema.nullable(),
});
export type CreateDocumentRequest = InferType<typeof createDocumentSchema>;

/** An absent `expiresAt` keeps the worker's date; null removes it. */
export const approveDocumentSchema = object({ expiresAt: dateSchema.nullable() });
export type ApproveDocumentRequest = InferType<typeof approveDocumentSchema>;

export const rejectDocumentSchema = object({
  reasonCode: string()
    .oneOf(DOCUMENT_REJECT_REASONS, 'reject_reason_required')
    .required('reject_reason_required'),
  comment: createTextSchema(500),
});
export type RejectDocumentRequest = InferType<typeof rejectDocumentSchema>;

export const staffDocumentSummarySchema = documentVersionSchema
  .pick(['id', 'type', 'label', 'status', 'uploadedAt', 'reviewedAt'])
  .shape({ user: personSummarySchema });
export type StaffDocumentSummary = InferType<typeof staffDocumentSummarySchema>;

export const staffDocumentSchema = documentVersionSchema.shape({
  user: personSummarySchema.shape({
    postcode: nullableTextSchema,
  }),
  userDocuments: array(documentRowSchema).required(),
  /** The position of this version among the pending ones, oldest first. */
  queue: object({
    pendingCount: number().integer().required(),
    earlierCount: number().integer().required(),
    previousId: nullableTextSchema,
    nextId: nullableTextSchema,
  }),
});
export type StaffDocument = InferType<typeof staffDocumentSchema>;

export const expiringDocumentSchema = documentVersionSchema.pick(['id', 'type', 'label']).shape({
  user: personSummarySchema,
  expiresAt: string().required(),
  /** When staff last sent a reminder. */
  remindedAt: nullableTextSchema,
});
export type ExpiringDocument = InferType<typeof expiringDocumentSchema>;
