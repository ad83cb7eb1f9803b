import { array, number, object, string, type InferType } from 'yup';

import { createEnumSchema } from '../../validation/fields';
import { SECTORS } from '../offers';

const requiredIntegerSchema = number().integer().required();

/** Of submitted and approved hours. `grossPayCents` is hours × rate, without any premium. */
const totalsSchema = object({
  workedMinutes: requiredIntegerSchema,
  grossPayCents: requiredIntegerSchema,
});

const assignmentMonthSchema = totalsSchema.shape({
  id: string().required(),
  jobTitle: string().required(),
  clientName: string().required(),
  sector: createEnumSchema(SECTORS).nullable().defined(),
  payLines: array(
    object({ workedMinutes: requiredIntegerSchema, hourlyRateCents: requiredIntegerSchema }),
  ).required(),
  unapprovedEntries: array(
    object({
      id: string().required(),
      workDate: string().required(),
      workedMinutes: requiredIntegerSchema,
    }),
  ).required(),
});
export type AssignmentMonth = InferType<typeof assignmentMonthSchema>;

export const monthlySummarySchema = totalsSchema.shape({
  /** The part of `workedMinutes` that awaits approval. */
  unapprovedMinutes: requiredIntegerSchema,
  assignments: array(assignmentMonthSchema).required(),
});
export type MonthlySummary = InferType<typeof monthlySummarySchema>;
