import type { Locale, Localized } from '../locale';

const NO_BREAK_SPACE = '\u00a0';
const SEPARATORS: Localized<{ group: string; decimal: string }> = {
  fr: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
};
const SIZE_UNITS: Localized<{ kilobyte: string; megabyte: string }> = {
  fr: { kilobyte: 'Ko', megabyte: 'Mo' },
  en: { kilobyte: 'kB', megabyte: 'MB' },
};

/** `1 327,87`. Intl.NumberFormat is avoided: its French separator differs between engines. */
export function formatNumber(locale: Locale, value: number, fractionDigitCount = 0): string {
  const { group, decimal } = SEPARATORS[locale];
  const [integerPart = '', fractionPart] = value.toFixed(fractionDigitCount).split('.');
  const groupedIntegerPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionPart ? `${groupedIntegerPart}${decimal}${fractionPart}` : groupedIntegerPart;
}

function addEuroSign(locale: Locale, amount: string): string {
  return locale === 'fr' ? `${amount}${NO_BREAK_SPACE}€` : `€${amount}`;
}

/** `1 327,87 €` */
export function formatMoney(locale: Locale, amountCents: number): string {
  return addEuroSign(locale, formatNumber(locale, amountCents / 100, 2));
}

/** `150 €`, for amounts that are whole euros by rule. */
export function formatWholeEuros(locale: Locale, amountCents: number): string {
  return addEuroSign(locale, formatNumber(locale, amountCents / 100));
}

/** `28 h 30`, `35 h`, `45 min` */
export function formatDuration(locale: Locale, durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  if (hours === 0 && minutes > 0) return `${minutes}${NO_BREAK_SPACE}min`;
  const hoursText = `${formatNumber(locale, hours)}${NO_BREAK_SPACE}h`;
  return minutes === 0
    ? hoursText
    : `${hoursText}${NO_BREAK_SPACE}${String(minutes).padStart(2, '0')}`;
}

/** `980 Ko`, `1,2 Mo` */
export function formatFileSize(locale: Locale, sizeBytes: number): string {
  const { kilobyte, megabyte } = SIZE_UNITS[locale];
  const sizeKilobytes = Math.ceil(sizeBytes / 1024);
  return sizeKilobytes < 1000
    ? `${sizeKilobytes}${NO_BREAK_SPACE}${kilobyte}`
    : `${formatNumber(locale, sizeKilobytes / 1024, 1)}${NO_BREAK_SPACE}${megabyte}`;
}
