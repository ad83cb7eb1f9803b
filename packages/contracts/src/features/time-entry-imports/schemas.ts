import { array, number, object, string, type InferType } from 'yup';

import { importStatusSchema } from '../../api/import-status';
import { createEnumSchema, uuidSchema } from '../../validation/fields';
import { personSummarySchema } from '../auth';
import { WORK_TIME_LIMITS } from '../time-entries/time-entry-rules';

export const MAX_TIME_ENTRY_IMPORT_ROW_COUNT = 50_000;

export const TIME_ENTRY_IMPORT_FIELDS = [
  'payrollNumber',
  'workDate',
  'startTime',
  'endTime',
  'breakMinutes',
] as const;
export type TimeEntryImportField = (typeof TIME_ENTRY_IMPORT_FIELDS)[number];

export const createTimeEntryImportSchema = object({
  id: uuidSchema.required(),
  fileId: uuidSchema.required(),
});
export type CreateTimeEntryImportRequest = InferType<typeof createTimeEntryImportSchema>;

const timeEntryImportItemSchema = object({
  id: string().required(),
  /** The row number that a spreadsheet shows. */
  line: number().integer().required(),
  /** `approval` equals an entry that the worker submitted; `duplicate` is already recorded. */
  outcome: createEnumSchema(['creation', 'approval', 'duplicate', 'refusal']).required(),
  userId: string(),
  user: personSummarySchema.nullable().defined(),
  errorCode: createEnumSchema([
    'missing_value',
    'unknown_payroll_number',
    'invalid_date',
    'invalid_time',
    'invalid_break',
    'empty_shift',
    'ambiguous_assignment',
    'break_too_long',
    'time_entry_in_future',
    'time_entry_outside_assignment',
    'time_entry_overlap',
  ]),
  /** The header and the content of the refused cell, as the file has them. */
  column: string(),
  value: string(),
  workDate: string(),
  startTime: string(),
  endTime: string(),
  breakMinutes: number().integer(),
  workedMinutes: number().integer(),
  /** The limits that the row's day or week exceeds, with the worker's other hours. A warning only. */
  exceededLimits: array(createEnumSchema(WORK_TIME_LIMITS).required()).required(),
});
export type TimeEntryImportItem = InferType<typeof timeEntryImportItemSchema>;

export const timeEntryImportSchema = object({
  id: string().required(),
  status: importStatusSchema,
  /** Why the whole file was refused. */
  errorCode: createEnumSchema([
    'unreadable_table',
    'unclosed_quote',
    'missing_columns',
    'repeated_column',
    'multiple_sheets',
    'month_first_dates',
    'no_rows',
    'too_many_rows',
  ]),
  /** The columns, sheets or line that `errorCode` is about. */
  errorLocation: string(),
  creationCount: number().integer().required(),
  approvalCount: number().integer().required(),
  duplicateCount: number().integer().required(),
  refusalCount: number().integer().required(),
  /** Of the rows to create or approve. */
  workerCount: number().integer().required(),
  workedMinutes: number().integer().required(),
  /** Refused rows first, then by line; empty once published. */
  items: array(timeEntryImportItemSchema).required(),
  nextCursor: string().nullable().defined(),
});
export type TimeEntryImport = InferType<typeof timeEntryImportSchema>;
