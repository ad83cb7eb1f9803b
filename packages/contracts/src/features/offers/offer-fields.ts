import { array, number, object, type InferType, type NumberSchema } from 'yup';

import {
  createEnumSchema,
  createTextSchema,
  dateSchema,
  decimalSchema,
  integerSchema,
  typedAmountSchema,
  uuidSchema,
} from '../../validation/fields';
import { communeCodeSchema } from '../communes';
import { SECTORS } from './sectors';

export const CONTRACT_TYPES = ['temp', 'fixed', 'permanent'] as const;
export type ContractType = (typeof CONTRACT_TYPES)[number];

export const MAX_OFFER_REQUIREMENT_COUNT = 12;
export const MAX_OFFER_REQUIREMENT_LENGTH = 200;
const MIN_HOURLY_PAY_CENTS = 400;
const MAX_HOURLY_PAY_CENTS = 10_000;
const MIN_WEEKLY_MINUTES = 60;
const MAX_WEEKLY_MINUTES = 60 * 60;

export function isPlausibleHourlyPay(payCents: number): boolean {
  return payCents >= MIN_HOURLY_PAY_CENTS && payCents <= MAX_HOURLY_PAY_CENTS;
}

export function isPlausibleWeeklyDuration(weeklyMinutes: number): boolean {
  return weeklyMinutes >= MIN_WEEKLY_MINUTES && weeklyMinutes <= MAX_WEEKLY_MINUTES;
}

/** Parses `35`, `37,5`, `35 h`, `37h30` or `37:30` into minutes; NaN when it is invalid. */
export function parseWeeklyMinutes(text: string): number | undefined {
  if (text.trim() === '') return undefined;
  const match = /^(\d+)\s*[h:]\s*([0-5]\d)?$/i.exec(text.trim());
  if (match) return Number(match[1]) * 60 + Number(match[2] ?? 0);
  const hours = decimalSchema.cast(text.replace(/h\s*$/i, ''), { assert: false });
  return Math.round((hours ?? NaN) * 60);
}

function createPayFields(
  amountSchema: NumberSchema,
): Record<'payMinCents' | 'payMaxCents', NumberSchema> {
  const paySchema = amountSchema.test(
    'range',
    'implausible_pay',
    (payCents) => payCents === undefined || isPlausibleHourlyPay(payCents),
  );
  return {
    payMinCents: paySchema.when('payMaxCents', ([payMaxCents], schema) =>
      payMaxCents ? schema.required() : schema,
    ),
    payMaxCents: paySchema.test('order', 'pay_max_below_min', (payMaxCents, { parent }) => {
      const { payMinCents } = parent as { payMinCents?: number };
      return !payMaxCents || !payMinCents || payMaxCents >= payMinCents;
    }),
  };
}

function limitWeeklyMinutes(schema: NumberSchema): NumberSchema {
  return schema.test(
    'range',
    'invalid_weekly_hours',
    (minutes) => minutes === undefined || isPlausibleWeeklyDuration(minutes),
  );
}

export const offerFieldsSchema = object({
  title: createTextSchema(160).required(),
  clientName: createTextSchema(120),
  sector: createEnumSchema(SECTORS).required(),
  contractType: createEnumSchema(CONTRACT_TYPES).required(),
  communeCode: communeCodeSchema.required(),
  ...createPayFields(integerSchema),
  weeklyMinutes: limitWeeklyMinutes(integerSchema),
  startDate: dateSchema,
  description: createTextSchema(6000).required(),
  requirements: array(createTextSchema(MAX_OFFER_REQUIREMENT_LENGTH).required()).max(
    MAX_OFFER_REQUIREMENT_COUNT,
  ),
});
export type OfferFields = InferType<typeof offerFieldsSchema>;

export const createOfferSchema = offerFieldsSchema.shape({
  id: uuidSchema.required(),
  branchId: uuidSchema.required(),
});
export type CreateOfferRequest = InferType<typeof createOfferSchema>;

function splitRequirementLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.replace(/^\s*[-•*]/, '').trim())
    .filter(Boolean);
}

/** The editor's fields as typed: pay in euros, weekly hours, and one requirement a line. */
export const offerFormSchema = createOfferSchema.omit(['id']).shape({
  ...createPayFields(typedAmountSchema),
  weeklyMinutes: limitWeeklyMinutes(
    number()
      .transform((_castValue, text: string) => parseWeeklyMinutes(text))
      .typeError('invalid_weekly_hours'),
  ),
  requirements: array<object, string>()
    .transform((_castValue, text: string) => splitRequirementLines(text))
    .max(MAX_OFFER_REQUIREMENT_COUNT)
    .test('length', `line_too_long:${MAX_OFFER_REQUIREMENT_LENGTH}`, (lines = []) =>
      lines.every((line) => line.length <= MAX_OFFER_REQUIREMENT_LENGTH),
    ),
});
