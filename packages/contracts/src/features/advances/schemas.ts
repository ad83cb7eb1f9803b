import { array, number, object, string, type InferType, type NumberSchema } from 'yup';

import { pageQuerySchema } from '../../api/common-schemas';
import {
  createEnumSchema,
  createTextSchema,
  dateSchema,
  integerSchema,
  uuidSchema,
} from '../../validation/fields';
import { personSummarySchema } from '../auth';
import { timeEntryIdsSchema, timesheetSchema } from '../time-entries';

export const MIN_ADVANCE_CENTS = 1000;

const ADVANCE_STATUSES = ['requested', 'approved', 'paid', 'refused', 'cancelled'] as const;
export type AdvanceStatus = (typeof ADVANCE_STATUSES)[number];

const ADVANCE_DISABLED_REASONS = [
  'feature_disabled',
  'open_request',
  'no_assignment',
  'no_hours',
  'cap_reached',
  'below_minimum',
] as const;
export type AdvanceDisabledReason = (typeof ADVANCE_DISABLED_REASONS)[number];

/** Adds an advance's amount rules to a schema whose output is cents. Message limits are euros. */
export function createAdvanceAmountSchema(centsSchema: NumberSchema): NumberSchema<number> {
  return centsSchema
    .required()
    .min(MIN_ADVANCE_CENTS, `advance_below_minimum:${MIN_ADVANCE_CENTS / 100}`)
    .test({
      name: 'wholeEuros',
      message: 'advance_not_whole_euros',
      skipAbsent: true,
      test: (amountCents) => amountCents % 100 === 0,
    });
}

export const requestAdvanceSchema = object({
  id: uuidSchema.required(),
  amountCents: createAdvanceAmountSchema(integerSchema),
  note: createTextSchema(300),
});
export type RequestAdvanceRequest = InferType<typeof requestAdvanceSchema>;

export const approveAdvanceSchema = object({
  /** Submitted entries of the worker, approved first in the same transaction. */
  timeEntryIds: timeEntryIdsSchema,
});

export const advanceSchema = object({
  id: string().required(),
  weekStart: string().required(),
  amountCents: number().integer().required(),
  /** The maximum when the advance was requested. */
  eligibleMaxCents: number().integer().required(),
  note: string().nullable().defined(),
  status: createEnumSchema(ADVANCE_STATUSES).required(),
  refuseReason: string().nullable().defined(),
  createdAt: string().required(),
  /** When it was approved, refused or cancelled. */
  decidedAt: string().nullable().defined(),
  paidAt: string().nullable().defined(),
});
export type Advance = InferType<typeof advanceSchema>;

const advanceCalculationSchema = object({
  payLines: array(
    object({
      workedMinutes: number().integer().required(),
      hourlyRateCents: number().integer().required(),
    }),
  ).required(),
  grossPayCents: number().integer().required(),
  sharePercent: number().integer().required(),
  shareCents: number().integer().required(),
  /** The week's requested, approved and paid advances. */
  advancedCents: number().integer().required(),
  eligibleMaxCents: number().integer().required(),
});
export type AdvanceCalculation = InferType<typeof advanceCalculationSchema>;

export const advanceEligibilitySchema = advanceCalculationSchema.shape({
  weekStart: string().required(),
  /** Null when the user can request an advance. */
  disabledReason: createEnumSchema(ADVANCE_DISABLED_REASONS).nullable().defined(),
  /** This week's requested or approved advance. */
  openAdvance: advanceSchema.nullable().defined(),
});
export type AdvanceEligibility = InferType<typeof advanceEligibilitySchema>;

export const staffAdvanceSchema = advanceSchema.shape({
  user: personSummarySchema,
  /** By how much the week's approved and paid advances exceed the cap of its approved hours. */
  excessCents: number().integer().required(),
});
export type StaffAdvance = InferType<typeof staffAdvanceSchema>;

export const advanceReviewSchema = staffAdvanceSchema.shape({
  timesheet: timesheetSchema,
  /** On submitted and approved hours, without this advance. */
  calculation: advanceCalculationSchema,
  /** The maximum on approved hours only, without this advance. */
  approvableCents: number().integer().required(),
});
export type AdvanceReview = InferType<typeof advanceReviewSchema>;

/** `closed` is paid, refused or cancelled. */
export const ADVANCE_STAGES = ['requested', 'approved', 'closed'] as const;
export type AdvanceStage = (typeof ADVANCE_STAGES)[number];

export const staffAdvancesQuerySchema = pageQuerySchema.shape({
  stage: createEnumSchema(ADVANCE_STAGES),
  userId: uuidSchema,
  weekStart: dateSchema,
});
export type StaffAdvancesQuery = InferType<typeof staffAdvancesQuerySchema>;
