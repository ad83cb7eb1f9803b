import { array, object, string, type InferType } from 'yup';

import { createEnumSchema, uuidSchema } from '../../validation/fields';
import { assignmentEndSchema } from '../assignments';
import { personSummarySchema } from '../auth';
import { DOCUMENT_TYPES } from '../documents';

export const MAX_BULK_EXTENSION_COUNT = 200;

const assignmentIdsSchema = array(uuidSchema.required()).max(MAX_BULK_EXTENSION_COUNT);

export const previewBulkExtensionSchema = assignmentEndSchema.shape({
  assignmentIds: assignmentIdsSchema.min(1).required(),
});

export const bulkExtensionSchema = previewBulkExtensionSchema.shape({
  /** The assignments whose warning `assignment_documents_expiring` staff accept. */
  confirmedAssignmentIds: assignmentIdsSchema,
});
export type BulkExtensionRequest = InferType<typeof bulkExtensionSchema>;

export const extensionCheckSchema = object({
  /** The assignment's. */
  id: string().required(),
  user: personSummarySchema,
  clientName: string().required(),
  jobTitle: string().required(),
  /** Why the assignment cannot be extended. */
  errorCode: string(),
  /** The required documents that are not effective on the new end date. */
  documentTypes: array(createEnumSchema(DOCUMENT_TYPES).required()).required(),
});
export type ExtensionCheck = InferType<typeof extensionCheckSchema>;
