import { object, string, type InferType } from 'yup';

import { pageQuerySchema } from '../../api/common-schemas';
import { createEnumSchema, uuidSchema } from '../../validation/fields';
import { personSummarySchema } from '../auth/schemas';
import { AUDIT_ACTIONS } from './audit-actions';

export const auditLogQuerySchema = pageQuerySchema.shape({
  actorId: uuidSchema,
  subjectUserId: uuidSchema,
});
export type AuditLogQuery = InferType<typeof auditLogQuerySchema>;

export const auditLogEntrySchema = object({
  id: string().required(),
  action: createEnumSchema(AUDIT_ACTIONS).required(),
  /** Null when a job or the CLI acted. */
  actor: personSummarySchema.nullable().defined(),
  subject: personSummarySchema.nullable().defined(),
  resourceId: string().nullable().defined(),
  /** The title of an offer or a benefit, or the name of a branch. */
  resourceName: string().nullable().defined(),
  createdAt: string().required(),
});
export type AuditLogEntry = InferType<typeof auditLogEntrySchema>;
