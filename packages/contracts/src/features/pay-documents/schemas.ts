import { array, number, object, string, type InferType } from 'yup';

import { createEnumSchema, integerSchema, periodSchema, uuidSchema } from '../../validation/fields';
import { personSummarySchema } from '../auth';
import { storedFileSchema } from '../files';

export const PAY_DOCUMENT_KINDS = ['payslip', 'certificate'] as const;
export type PayDocumentKind = (typeof PAY_DOCUMENT_KINDS)[number];

export const MAX_PAID_HOURS = 744;

export const publishPayDocumentSchema = object({
  id: uuidSchema.required(),
  userId: uuidSchema.required(),
  kind: createEnumSchema(PAY_DOCUMENT_KINDS).required(),
  period: periodSchema.required(),
  fileId: uuidSchema.required(),
  /** For a certificate; optional when the worker has one assignment in `period`. */
  assignmentId: uuidSchema,
  netPayCents: integerSchema,
  paidMinutes: integerSchema.min(0).max(MAX_PAID_HOURS * 60),
});
export type PublishPayDocumentRequest = InferType<typeof publishPayDocumentSchema>;

const certifiedAssignmentSchema = object({
  id: string().required(),
  jobTitle: string().required(),
  clientName: string().required(),
  startDate: string().required(),
  endDate: string().required(),
});

export const payDocumentSchema = object({
  id: string().required(),
  kind: createEnumSchema(PAY_DOCUMENT_KINDS).required(),
  period: string().required(),
  netPayCents: number().integer().nullable().defined(),
  paidMinutes: number().integer().nullable().defined(),
  assignment: certifiedAssignmentSchema.nullable().defined(),
  file: storedFileSchema,
  publishedAt: string().required(),
});
export type PayDocument = InferType<typeof payDocumentSchema>;

export const staffPayDocumentSchema = payDocumentSchema.shape({
  user: personSummarySchema,
  revokedAt: string().nullable().defined(),
});
export type StaffPayDocument = InferType<typeof staffPayDocumentSchema>;

export const payOverviewSchema = object({
  /** Six months, oldest first: paid hours where pay slips state them, otherwise approved hours. */
  months: array(
    object({ period: string().required(), durationMinutes: number().integer().required() }),
  ).required(),
  /** Ended assignments without a certificate. */
  missingCertificates: array(
    certifiedAssignmentSchema.shape({ requestedAt: string().nullable().defined() }),
  ).required(),
});
export type PayOverview = InferType<typeof payOverviewSchema>;

/** `id` is the assignment's. */
export const certificateRequestSchema = certifiedAssignmentSchema.shape({
  user: personSummarySchema,
  requestedAt: string().required(),
});
export type CertificateRequest = InferType<typeof certificateRequestSchema>;
