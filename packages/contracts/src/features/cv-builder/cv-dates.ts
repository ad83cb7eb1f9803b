import { formatDate } from '../../formats/date-formats';
import type { Locale, Localized } from '../../locale';
import { createTextSchema } from '../../validation/fields';

// A CV date is a month (`2024-03`) or a year (`2024`).

const YEAR_LENGTH = 4;
const ONGOING_PREFIXES: Localized<string> = { fr: 'Depuis', en: 'Since' };

/** Converts `03/2024`, `3-2024`, `032024` or `15/03/2024` to `2024-03`; other text is unchanged. */
function normalizeCvDate(text: string): string {
  const [, month, year] = /^(?:\d{1,2}[\s./-]+)?(\d{1,2})[\s./-]*(\d{4})$/.exec(text) ?? [];
  return month ? `${year}-${month.padStart(2, '0')}` : text;
}

export const cvDateSchema = createTextSchema(30)
  .transform((value: unknown) => (typeof value === 'string' ? normalizeCvDate(value) : value))
  .matches(/^(19|20)\d{2}(-(0[1-9]|1[0-2]))?$/, 'invalid_cv_date');

/** A year contains each of its months, so `2024-03` to `2024` is in order. */
export function areCvDatesOrdered(startDate: string, endDate: string): boolean {
  return startDate.slice(0, endDate.length) <= endDate;
}

/** `03/2024` or `2024` */
export function formatTypedCvDate(date: string): string {
  return date.split('-').reverse().join('/');
}

/** `mars 2024` or `2024` */
export function formatCvDate(locale: Locale, date: string): string {
  const year = date.slice(0, YEAR_LENGTH);
  return date === year ? year : `${formatDate(locale, date, 'month')}\u00a0${year}`;
}

/** `mars 2024 – juin 2025`; `Depuis mars 2024` without `endDate`. */
export function formatCvDateRange(
  locale: Locale,
  { startDate, endDate }: { startDate: string; endDate?: string },
): string {
  const start = formatCvDate(locale, startDate);
  if (!endDate) return `${ONGOING_PREFIXES[locale]} ${start}`;
  return endDate === startDate ? start : `${start} – ${formatCvDate(locale, endDate)}`;
}
