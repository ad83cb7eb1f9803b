import { array, boolean, number, object, string, type InferType } from 'yup';

import { pageQuerySchema } from '../../api/common-schemas';
import {
  createEnumSchema,
  createTextSchema,
  dateSchema,
  integerSchema,
  uuidSchema,
} from '../../validation/fields';
import { assignmentSchema, shiftSchema } from '../assignments';
import { personSummarySchema } from '../auth';

const TIME_ENTRY_STATUSES = ['submitted', 'approved', 'rejected'] as const;
export type TimeEntryStatus = (typeof TIME_ENTRY_STATUSES)[number];

export const MAX_APPROVED_TIME_ENTRY_COUNT = 500;
export const MAX_DECISION_REASON_LENGTH = 300;

export const createTimeEntrySchema = shiftSchema.shape({
  id: uuidSchema.required(),
  assignmentId: uuidSchema.required(),
  workDate: dateSchema.required(),
});
export type CreateTimeEntryRequest = InferType<typeof createTimeEntrySchema>;

export const submitTimeEntrySchema = createTimeEntrySchema.shape({
  /** A submitted entry of the user, which this one replaces. */
  replacedTimeEntryId: uuidSchema,
});
export type SubmitTimeEntryRequest = InferType<typeof submitTimeEntrySchema>;

export const timeEntryIdsSchema = array(uuidSchema.required()).max(MAX_APPROVED_TIME_ENTRY_COUNT);

export const approveTimeEntriesSchema = object({
  timeEntryIds: timeEntryIdsSchema.min(1).required(),
});

/** The explanation that the worker reads. */
export const decisionReasonSchema = object({
  reason: createTextSchema(MAX_DECISION_REASON_LENGTH).required(),
});

export const rejectTimeEntrySchema = decisionReasonSchema.shape({
  /** The entry's `version` when the staff member read it. */
  version: integerSchema.required(),
});
export type RejectTimeEntryRequest = InferType<typeof rejectTimeEntrySchema>;

export const correctTimeEntrySchema = rejectTimeEntrySchema.concat(shiftSchema);
export type CorrectTimeEntryRequest = InferType<typeof correctTimeEntrySchema>;

export const timeEntrySchema = createTimeEntrySchema.shape({
  workedMinutes: number().integer().required(),
  hourlyRateCents: number().integer().required(),
  status: createEnumSchema(TIME_ENTRY_STATUSES).required(),
  /** Why staff corrected or rejected the entry. */
  reason: string().nullable().defined(),
  /** The shift before its first correction. */
  originalShift: shiftSchema.nullable().defined(),
  version: number().integer().required(),
});
export type TimeEntry = InferType<typeof timeEntrySchema>;

export const staffTimeEntrySchema = timeEntrySchema.shape({
  user: personSummarySchema,
  clientName: string().required(),
});
export type StaffTimeEntry = InferType<typeof staffTimeEntrySchema>;

export const staffTimeEntriesQuerySchema = pageQuerySchema.shape({
  status: createEnumSchema(TIME_ENTRY_STATUSES),
  userId: uuidSchema,
});
export type StaffTimeEntriesQuery = InferType<typeof staffTimeEntriesQuerySchema>;

/** Any date selects its week; the default is the current week. */
export const timesheetQuerySchema = object({ weekStart: dateSchema });

/** One worker's week. */
export const timesheetSchema = object({
  weekStart: string().required(),
  workedMinutes: number().integer().required(),
  plannedMinutes: number().integer().required(),
  timeEntries: array(timeEntrySchema).required(),
  assignments: array(assignmentSchema).required(),
});
export type Timesheet = InferType<typeof timesheetSchema>;

export const staffTimesheetSchema = timesheetSchema.shape({ user: personSummarySchema });
export type StaffTimesheet = InferType<typeof staffTimesheetSchema>;

/** A worker's week that has submitted entries. */
export const pendingTimesheetSchema = object({
  /** `USER_ID_WEEK_START`, joined by an underscore. */
  id: string().required(),
  user: personSummarySchema,
  weekStart: string().required(),
  submittedMinutes: number().integer().required(),
  timeEntryIds: array(string().required()).required(),
  /** Every submitted entry equals its assignment's usual hours. */
  matchesUsualHours: boolean().required(),
  exceedsWorkTimeLimit: boolean().required(),
});
export type PendingTimesheet = InferType<typeof pendingTimesheetSchema>;
