import { array, boolean, number, object, string, type InferType } from 'yup';

import { importStatusSchema } from '../../api/import-status';
import { createEnumSchema, periodSchema, uuidSchema } from '../../validation/fields';
import { personSummarySchema } from '../auth';
import { PAY_DOCUMENT_KINDS } from '../pay-documents';

export const MAX_PAY_IMPORT_PAGE_COUNT = 2000;
/** For one request; more files can be added to the import afterwards. */
export const MAX_PAY_IMPORT_FILE_COUNT = 1000;

const PAY_IMPORT_ITEM_ERROR_CODES = [
  'no_payroll_number',
  'unknown_payroll_number',
  'multiple_payroll_numbers',
  'file_name_conflict',
  'name_mismatch',
  'unreadable_file',
  'assignment_required',
  'duplicate_in_import',
  'duplicate_of_published',
] as const;
export type PayImportItemErrorCode = (typeof PAY_IMPORT_ITEM_ERROR_CODES)[number];

export const payImportFilesSchema = object({
  fileIds: array(uuidSchema.required()).min(1).max(MAX_PAY_IMPORT_FILE_COUNT).required(),
});

export const createPayImportSchema = payImportFilesSchema.shape({
  id: uuidSchema.required(),
  kind: createEnumSchema(PAY_DOCUMENT_KINDS).required(),
  period: periodSchema.required(),
});
export type CreatePayImportRequest = InferType<typeof createPayImportSchema>;

export const payImportItemParamsSchema = object({
  id: uuidSchema.required(),
  itemId: uuidSchema.required(),
});
export type PayImportItemParams = InferType<typeof payImportItemParamsSchema>;

export const assignPayImportItemSchema = object({
  userId: uuidSchema.required(),
  /** For a certificate; optional when the worker has one assignment in the period. */
  assignmentId: uuidSchema,
});
export type AssignPayImportItemRequest = InferType<typeof assignPayImportItemSchema>;

export const resolvePayImportItemSchema = object({
  /** `replace_duplicates` discards the worker's other items; `accept_duplicate` keeps them. */
  action: createEnumSchema([
    'discard',
    'restore',
    'attach_to_previous',
    'accept_duplicate',
    'replace_duplicates',
  ]).required(),
});
export type PayImportItemAction = InferType<typeof resolvePayImportItemSchema>['action'];

const payrollWorkerSchema = personSummarySchema.shape({
  payrollNumber: string().nullable().defined(),
});

/** Consecutive pages of one source file that become one pay document. */
const payImportItemSchema = object({
  id: string().required(),
  status: createEnumSchema(['matched', 'unmatched', 'duplicate', 'discarded']).required(),
  errorCode: createEnumSchema(PAY_IMPORT_ITEM_ERROR_CODES),
  userId: string(),
  user: payrollWorkerSchema.nullable().defined(),
  matchSource: createEnumSchema(['page_text', 'file_name', 'staff']).nullable().defined(),
  /** The numbers read in the pages or in the file name. */
  payrollNumbers: array(string().required()).required(),
  sourceFileName: string().required(),
  /** In the source file, from 1. */
  firstPageNumber: number().integer().required(),
  pageCount: number().integer().required(),
  /** Null with `unreadable_file`. */
  fileId: string().nullable().defined(),
  netPayCents: number().integer().nullable().defined(),
  canAttachToPrevious: boolean().required(),
});
export type PayImportItem = InferType<typeof payImportItemSchema>;

export const payImportSummarySchema = object({
  id: string().required(),
  kind: createEnumSchema(PAY_DOCUMENT_KINDS).required(),
  period: string().required(),
  status: importStatusSchema,
  pageCount: number().integer().required(),
  publishedCount: number().integer().required(),
  /** The instant after which the unpublished items are deleted. */
  expiresAt: string().required(),
});
export type PayImportSummary = InferType<typeof payImportSummarySchema>;

export const payImportSchema = payImportSummarySchema.shape({
  /** Why the latest files were refused. */
  errorCode: createEnumSchema(['too_many_pages']),
  /** From 0 to 1. */
  progressFraction: number().required(),
  /** The unpublished items, in page order; empty while `processing`. */
  items: array(payImportItemSchema).required(),
  /** Workers with hours in the period and no pay slip, here or published. */
  workersWithoutPayslip: array(payrollWorkerSchema).required(),
});
export type PayImport = InferType<typeof payImportSchema>;
