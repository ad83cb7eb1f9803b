import { array, boolean, number, object, string, type InferType } from 'yup';

import { pageQuerySchema } from '../../api/common-schemas';
import { normalizeSearchText } from '../../search-text';
import {
  createEnumSchema,
  createTextSchema,
  dateSchema,
  integerSchema,
  phoneSchema,
  typedAmountSchema,
  uuidSchema,
} from '../../validation/fields';
import { personSummarySchema } from '../auth';
import { SECTORS } from '../offers/sectors';
import { shiftSchema } from './shifts';

const ASSIGNMENT_STATUSES = ['planned', 'active', 'ended', 'cancelled'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

const hourlyRateRangeSchema = number()
  .min(400, 'hourly_rate_out_of_range')
  .max(20_000, 'hourly_rate_out_of_range')
  .required();

/** The form's version of `hourlyRateCents`, typed in euros. */
export const typedAssignmentRateSchema = hourlyRateRangeSchema.concat(typedAmountSchema).required();

export const usualHoursSchema = shiftSchema.shape({
  /** 1 is Monday, 7 is Sunday. */
  isoWeekdays: array(integerSchema.min(1).max(7).required()).min(1).max(7).required(),
});
export type UsualHours = InferType<typeof usualHoursSchema>;

export const assignmentDetailsSchema = object({
  clientName: createTextSchema(120)
    .required()
    .test('letters', 'invalid', (name) => !name || normalizeSearchText(name) !== ''),
  jobTitle: createTextSchema(200).required(),
  hourlyRateCents: integerSchema.concat(hourlyRateRangeSchema),
  sector: createEnumSchema(SECTORS),
  city: createTextSchema(80),
  address: createTextSchema(200),
  usualHours: usualHoursSchema.default(undefined).optional(),
  contactName: createTextSchema(120),
  contactPhone: phoneSchema,
  instructions: createTextSchema(2000),
});
export type AssignmentDetails = InferType<typeof assignmentDetailsSchema>;

export const assignmentEndSchema = object({ endDate: dateSchema.required() });

export const extendAssignmentSchema = assignmentEndSchema.shape({
  /** Accepts the warning `assignment_documents_expiring`. */
  hasConfirmedDocumentWarning: boolean(),
});
export type ExtendAssignmentRequest = InferType<typeof extendAssignmentSchema>;

export const createAssignmentSchema = assignmentDetailsSchema.concat(extendAssignmentSchema).shape({
  id: uuidSchema.required(),
  userId: uuidSchema.required(),
  applicationId: uuidSchema,
  startDate: dateSchema.required(),
});
export type CreateAssignmentRequest = InferType<typeof createAssignmentSchema>;

export const assignmentSchema = object({
  id: string().required(),
  clientName: string().required(),
  jobTitle: string().required(),
  startDate: string().required(),
  endDate: string().required(),
  hourlyRateCents: number().integer().required(),
  status: createEnumSchema(ASSIGNMENT_STATUSES).required(),
  sector: createEnumSchema(SECTORS).nullable().defined(),
  city: string().nullable().defined(),
  address: string().nullable().defined(),
  usualHours: usualHoursSchema.nullable().defined(),
  contactName: string().nullable().defined(),
  contactPhone: string().nullable().defined(),
  instructions: string().nullable().defined(),
  isEvaluated: boolean().required(),
  canEvaluate: boolean().required(),
});
export type Assignment = InferType<typeof assignmentSchema>;

export const staffAssignmentSchema = assignmentSchema.shape({ user: personSummarySchema });
export type StaffAssignment = InferType<typeof staffAssignmentSchema>;

export const staffAssignmentsQuerySchema = pageQuerySchema.shape({
  /** `current` is planned or active; `past` is ended or cancelled. */
  scope: createEnumSchema(['current', 'past']),
  userId: uuidSchema,
});
export type StaffAssignmentsQuery = InferType<typeof staffAssignmentsQuerySchema>;
