import { boolean, number, object, string, type InferType } from 'yup';

import { pageQuerySchema } from '../../api/common-schemas';
import { createEnumSchema } from '../../validation/fields';
import { passwordSchema, personSummarySchema } from '../auth/schemas';

export const requestDeletionSchema = object({ password: passwordSchema.required() });

export const DELETION_STAGES = ['pending', 'purged'] as const;
export type DeletionStage = (typeof DELETION_STAGES)[number];

export const deletionRequestsQuerySchema = pageQuerySchema.shape({
  stage: createEnumSchema(DELETION_STAGES),
});
export type DeletionRequestsQuery = InferType<typeof deletionRequestsQuerySchema>;

/** `id` is the user's. The names are empty after a purge that retained no record. */
export const deletionRequestSchema = personSummarySchema.shape({
  payrollNumber: string().nullable().defined(),
  requestedAt: string().required(),
  dueDate: string().required(),
  purgedAt: string().nullable().defined(),
  /** Hours that await approval. */
  submittedMinutes: number().integer().required(),
  /** Advances that await a decision; the purge deletes them. */
  requestedAdvanceCents: number().integer().required(),
  /** Advances that await payment. */
  approvedAdvanceCents: number().integer().required(),
  /** True when the purge retains records. */
  hasPayrollRecords: boolean().required(),
});
export type DeletionRequest = InferType<typeof deletionRequestSchema>;
