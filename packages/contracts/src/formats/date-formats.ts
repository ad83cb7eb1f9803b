import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import type { Locale } from '../locale';

const DATE_LOCALES = { fr, en: enGB };

const DATE_PATTERNS = {
  /** `11 janv.` */
  dayMonth: 'd MMM',
  /** `11 janvier` */
  dayMonthLong: 'd MMMM',
  /** `11 janv. 2027` */
  date: 'd MMM yyyy',
  /** `11 janvier 2027` */
  dateLong: 'd MMMM yyyy',
  /** `lun. 11 janv.` */
  weekdayDate: 'EEE d MMM',
  /** `lundi 11 janvier` */
  weekdayDateLong: 'EEEE d MMMM',
  /** `lundi 11` */
  weekdayDay: 'EEEE d',
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  day: 'd',
  month: 'MMM',
  monthLong: 'MMMM',
  monthYear: 'MMMM yyyy',
  time: 'HH:mm',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/**
 * Formats an ISO date (`2027-01-11`), a period (`2027-01`), an ISO instant or a Date.
 * An instant is shown in the process time zone; the server passes a TZDate to select another.
 */
export function formatDate(locale: Locale, value: string | Date, style: DateStyle): string {
  const date = typeof value === 'string' ? parseISO(value) : value;
  const dayPattern = locale === 'fr' && date.getDate() === 1 ? "d'er'" : 'd';
  const pattern = DATE_PATTERNS[style]
    .replace('d ', `${dayPattern}\u00a0`)
    .replace(/ d$/, `\u00a0${dayPattern}`);
  return format(date, pattern, { locale: DATE_LOCALES[locale] });
}

/** `5 heures`, `2 jours` */
export function formatAge(locale: Locale, instant: string, currentTime: Date): string {
  return formatDistanceStrict(instant, currentTime, { locale: DATE_LOCALES[locale] });
}
