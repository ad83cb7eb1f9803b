import { object } from 'yup';

import { integerSchema, timeSchema } from '../../validation/fields';

const MINUTES_PER_DAY = 24 * 60;

/** Times are `HH:mm`. An `endTime` before `startTime` is on the next day. */
export interface Shift {
  startTime: string;
  endTime: string;
  breakMinutes: number;
}

function convertTimeToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function isOvernightShift({ startTime, endTime }: Shift): boolean {
  return endTime < startTime;
}

export function isSameShift(shift: Shift, otherShift: Shift | null): boolean {
  return (
    shift.startTime === otherShift?.startTime &&
    shift.endTime === otherShift.endTime &&
    shift.breakMinutes === otherShift.breakMinutes
  );
}

/** Drops the other properties of a time entry or of usual hours. */
export function pickShift({ startTime, endTime, breakMinutes }: Shift): Shift {
  return { startTime, endTime, breakMinutes };
}

/** The worked minutes on a day without a daylight-saving change. The server stores the exact value. */
export function estimateWorkedMinutes({ startTime, endTime, breakMinutes }: Shift): number {
  const differenceMinutes = convertTimeToMinutes(endTime) - convertTimeToMinutes(startTime);
  return ((differenceMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY) - breakMinutes;
}

const shiftTimesSchema = object({
  startTime: timeSchema.required(),
  endTime: timeSchema
    .required()
    .test(
      'order',
      'end_before_start',
      (endTime, { parent }) => !endTime || endTime !== (parent as Shift).startTime,
    ),
});

export const shiftSchema = shiftTimesSchema.shape({
  breakMinutes: integerSchema
    .min(0)
    .default(0)
    .test('duration', 'break_too_long', (_breakMinutes, { parent }) => {
      const areTimesValid: boolean = shiftTimesSchema.isValidSync(parent);
      return !areTimesValid || !(estimateWorkedMinutes(parent as Shift) <= 0);
    }),
});
