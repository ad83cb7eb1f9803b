import { array, number, object, string, type InferType } from 'yup';

import {
  createEnumSchema,
  createTextSchema,
  integerSchema,
  phoneSchema,
  timeSchema,
} from '../../validation/fields';
import { communeCodeSchema } from '../communes';

export const BRANCH_TIME_ZONES = [
  'Europe/Paris',
  'America/Guadeloupe',
  'America/Martinique',
  'America/Cayenne',
  'Indian/Reunion',
  'Indian/Mayotte',
] as const;

const openingPeriodSchema = object({
  /** 1 is Monday, 7 is Sunday. */
  isoWeekday: integerSchema.min(1).max(7).required(),
  startTime: timeSchema.required(),
  endTime: timeSchema
    .required()
    .test(
      'order',
      'end_before_start',
      (endTime, { parent }) => endTime > (parent as { startTime: string }).startTime,
    ),
});
export type OpeningPeriod = InferType<typeof openingPeriodSchema>;

/** Returns -1 without an overlap. yup runs an array's tests before it refuses a null item. */
function findOverlapIndex(periods: (OpeningPeriod | null)[]): number {
  return periods.findIndex(
    (period, index) =>
      period &&
      periods
        .slice(0, index)
        .some(
          (other) =>
            other &&
            other.isoWeekday === period.isoWeekday &&
            other.startTime < period.endTime &&
            period.startTime < other.endTime,
        ),
  );
}

export const branchFieldsSchema = object({
  name: createTextSchema(80).required(),
  address: createTextSchema(200).required(),
  communeCode: communeCodeSchema.required(),
  phone: phoneSchema.required(),
  timeZone: createEnumSchema(BRANCH_TIME_ZONES).required(),
  openingHours: array(openingPeriodSchema)
    .max(21)
    .required()
    .test('overlap', (periods, { path, createError }) => {
      const index = findOverlapIndex(periods);
      return (
        index < 0 ||
        createError({ path: `${path}[${index}].startTime`, message: 'opening_periods_overlap' })
      );
    }),
});
export type BranchFields = InferType<typeof branchFieldsSchema>;

export const branchSummarySchema = object({
  id: string().required(),
  name: string().required(),
  address: string().required(),
  city: string().required(),
  latitude: number().required(),
  longitude: number().required(),
});
export type BranchSummary = InferType<typeof branchSummarySchema>;

export const branchSchema = branchSummarySchema.concat(branchFieldsSchema).shape({
  /** The opening periods of the next 7 days as instants, so the app needs no time-zone data. */
  upcomingOpenings: array(
    object({
      startInstant: string().required(),
      endInstant: string().required(),
      date: string().required(),
      startTime: string().required(),
      endTime: string().required(),
    }),
  ).required(),
});
export type Branch = InferType<typeof branchSchema>;
