import { addCalendarDays, normalizeTime } from '@relais/contracts';
import { formatISO, parse } from 'date-fns';
import { enGB, fr } from 'date-fns/locale';

/** Numeric dates are day first. `MMMM` also reads an abbreviated month. */
const DATE_FORMATS = [
  'd M yyyy',
  'yyyy M d',
  'd M yy',
  'yyyyMMdd',
  'd MMMM yyyy',
  'd MMMM yy',
  'MMMM d yyyy',
  'EEEE d MMMM yyyy',
  'EEEE d M yyyy',
];
/** Puts a two-digit year between 2000 and 2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);
const MIN_YEAR = 2000;
/** An Excel date cell that lost its format shows the day count since this date. */
const EXCEL_EPOCH = '1899-12-30';
const EXCEL_SERIAL_PATTERN = /^[4-6]\d{4}$/;

/** Removes what spreadsheets add around a number: `'0412`, `="0412"`, `412.0` and `1 412`. */
export function parsePayrollNumber(text: string): string {
  return text.replace(/^['=]|["\s]|[.,]0{1,2}$/g, '');
}

export function parseWorkDate(text: string): string | undefined {
  if (EXCEL_SERIAL_PATTERN.test(text)) return addCalendarDays(EXCEL_EPOCH, Number(text));
  const words = text
    .replace(/[T ]00:00(?::00(?:\.0+)?)?Z?$/, '')
    .replace(/\b1er\b/, '1')
    .replace(/[\s/.,-]+/g, ' ');
  for (const locale of [fr, enGB]) {
    for (const format of DATE_FORMATS) {
      const date = parse(words, format, REFERENCE_DATE, { locale });
      if (date.getFullYear() >= MIN_YEAR) return formatISO(date, { representation: 'date' });
    }
  }
  return undefined;
}

/** Returns `HH:mm`. `8.30` and `8,5` are refused: they can be minutes or decimal hours. */
export function parseTime(text: string): string | undefined {
  const [, clockText = text, meridiem] = /^(.+?) ?([ap])\.?m\.?$/i.exec(text) ?? [];
  const time = normalizeTime(clockText).replace('24:00', '00:00');
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) return undefined;
  if (!meridiem) return time;
  const hour = (Number(time.slice(0, 2)) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  return String(hour).padStart(2, '0') + time.slice(2);
}

/** Reads minutes (`45`, `45 min`) or a duration (`0:45`, `1h`). An empty cell is no break. */
export function parseBreakMinutes(text: string): number | undefined {
  if (text === '' || text === '-') return 0;
  const minutesText = /^(\d{1,4})(?:[.,]0{1,2})? ?(?:minutes?|mins?|mn|m)?\.?$/i.exec(text)?.[1];
  if (minutesText) return Number(minutesText);
  const duration = /^(\d\d):([0-5]\d)$/.exec(normalizeTime(text));
  return duration ? Number(duration[1]) * 60 + Number(duration[2]) : undefined;
}
