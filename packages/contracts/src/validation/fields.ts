import './field-errors';

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import {
  array,
  number,
  string,
  type ArraySchema,
  type ISchema,
  type NumberSchema,
  type StringSchema,
  type AnyObject,
} from 'yup';

import { parsePhoneNumber } from './phone-number';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const MAX_DATABASE_INTEGER = 2_147_483_647;

/** Wraps a string transform: yup also calls transforms with values of other types. */
function transformString(transform: (text: string) => unknown): (value: unknown) => unknown {
  return (value) => (typeof value === 'string' ? transform(value) : value);
}

/** Trimmed text. Blank text counts as absent; NUL, which PostgreSQL cannot store, is removed. */
export function createTextSchema(maxLength: number): StringSchema {
  return string()
    .transform(transformString((text) => text.replaceAll('\0', '').trim() || undefined))
    .max(maxLength);
}

export function createEnumSchema<const Value extends string>(
  values: readonly Value[],
): StringSchema<Value | undefined> {
  // An unset select field holds the empty string.
  return string<Value>()
    .transform(transformString((text) => text || undefined))
    .oneOf(values);
}

/** A query parameter that may be repeated: `sector=retail&sector=office`. */
export function createRepeatedSchema<Item>(
  itemSchema: ISchema<Item, AnyObject>,
): ArraySchema<Item[] | undefined, AnyObject> {
  return array(itemSchema).transform(transformString((text) => [text]));
}

/** Parses `12,51` or `12.51`. Returns NaN for anything else; yup's own cast reads `2 0` as 20. */
function parseDecimal(text: string): number | undefined {
  const decimalText = text.trim().replace(',', '.');
  if (decimalText === '') return undefined;
  return /^-?\d+(\.\d+)?$/.test(decimalText) ? Number(decimalText) : NaN;
}

export const decimalSchema: NumberSchema = number()
  .transform((_castValue: unknown, input: unknown) =>
    typeof input === 'string' ? parseDecimal(input) : input,
  )
  .typeError('invalid_number');

export const integerSchema = decimalSchema
  .integer()
  .min(-MAX_DATABASE_INTEGER)
  .max(MAX_DATABASE_INTEGER);

/** Parses a typed amount in euros (`12,51`, `1 327.87 €`) into cents; NaN when it is invalid. */
export function parseAmountCents(text: string): number | undefined {
  const amountText = text.replace(/€|(?<=\d)\s(?=\d{3}\b)/g, '').trim();
  const euros = /[.,]\d{3}/.test(amountText) ? NaN : parseDecimal(amountText);
  return euros === undefined ? undefined : Math.round(euros * 100);
}

/** A form field typed in euros whose output is cents. Requests carry cents: see integerSchema. */
export const typedAmountSchema: NumberSchema = number()
  .transform((_castValue: unknown, input: unknown) =>
    typeof input === 'string' ? parseAmountCents(input) : input,
  )
  .typeError('invalid_amount');

export const uuidSchema = createTextSchema(36)
  .transform(transformString((text) => text.toLowerCase()))
  .matches(UUID_PATTERN);

export const emailSchema = createTextSchema(254)
  .transform(transformString((text) => text.toLowerCase()))
  .email()
  .matches(/@.+\.[^.]{2,}$/, 'invalid_email');

export const phoneSchema = createTextSchema(40)
  .transform(transformString((text) => parsePhoneNumber(text) ?? text))
  .test('phone', 'invalid_phone', (phone) => !phone || parsePhoneNumber(phone) !== undefined);

export const postcodeSchema = createTextSchema(10)
  .transform(transformString((text) => text.replace(/\s/g, '')))
  .matches(/^\d{5}$/, 'invalid_postcode');

/** A calendar date: `2027-01-08`. */
export const dateSchema = createTextSchema(10)
  .matches(/^[12]\d{3}-\d{2}-\d{2}$/, 'invalid_date')
  .test('date', 'invalid_date', (date) => !date || isValid(parseISO(date)));

/** A calendar month: `2027-01`. */
export const periodSchema = createTextSchema(7).matches(
  /^[12]\d{3}-(0[1-9]|1[0-2])$/,
  'invalid_date',
);

/** An ISO 8601 instant with its offset. */
export const instantSchema = createTextSchema(40)
  .matches(/^[12]\d{3}-\d{2}-\d{2}T[\d:.]+(Z|[+-]\d{2}:\d{2})$/, 'invalid_date')
  .test('instant', 'invalid_date', (instant) => !instant || isValid(parseISO(instant)));

/** Converts `8:30`, `8h30`, `8 h`, `0830` or `08:30:00` to `HH:mm`; other text is unchanged. */
export function normalizeTime(text: string): string {
  const match = /^(\d{1,2})\s*[:h]?\s*(\d{2})?(?::00)?$/i.exec(text);
  return match?.[1] ? `${match[1].padStart(2, '0')}:${match[2] ?? '00'}` : text;
}

/** A time of day: `08:30`. */
export const timeSchema = createTextSchema(10)
  .transform(transformString(normalizeTime))
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');

export const latitudeSchema = decimalSchema.min(-90).max(90);
export const longitudeSchema = decimalSchema.min(-180).max(180);
