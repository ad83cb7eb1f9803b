import {
  formatDate,
  formatDuration,
  formatFileSize,
  formatMoney,
  formatNumber,
  formatWholeEuros,
  type DateStyle,
  type Locale,
} from '@relais/contracts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useServices } from '../runtime/use-services';

interface Formats {
  locale: Locale;
  /** The phone's date, for display. Rules use the date that the server sends. */
  today: string;
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  formatMoney: (amountCents: number) => string;
  formatWholeEuros: (amountCents: number) => string;
  formatDuration: (durationMinutes: number) => string;
  formatFileSize: (sizeBytes: number) => string;
  formatDate: (value: string, style: DateStyle) => string;
  /** `aujourd’hui`, `hier`, `demain`, or the date in `style`, with its year if that differs. */
  formatRelativeDay: (value: string, style?: DateStyle) => string;
  /** `aujourd’hui à 09:15`, `mer. 6 janv. à 18:42` */
  formatDayAndTime: (instant: string, style?: DateStyle) => string;
  /** For list rows: the time for today, otherwise the day. */
  formatTimestamp: (instant: string) => string;
}

const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Number and date formats in the current language. */
export function useFormats(): Formats {
  const { t, i18n } = useTranslation();
  const currentTime = useServices().clock.getCurrentTime();
  const locale = i18n.language as Locale;
  const getDayOffset = (value: string): number =>
    differenceInCalendarDays(parseISO(value), currentTime);

  function formatRelativeDay(value: string, style: DateStyle = 'dayMonth'): string {
    const relativeDayKey = RELATIVE_DAY_KEYS[getDayOffset(value) + 1];
    if (relativeDayKey) return t(relativeDayKey);
    return formatDate(
      locale,
      value,
      parseISO(value).getFullYear() === currentTime.getFullYear() ? style : 'date',
    );
  }

  return {
    locale,
    today: formatISO(currentTime, { representation: 'date' }),
    formatNumber: (value, fractionDigitCount) => formatNumber(locale, value, fractionDigitCount),
    formatMoney: (amountCents) => formatMoney(locale, amountCents),
    formatWholeEuros: (amountCents) => formatWholeEuros(locale, amountCents),
    formatDuration: (durationMinutes) => formatDuration(locale, durationMinutes),
    formatFileSize: (sizeBytes) => formatFileSize(locale, sizeBytes),
    formatDate: (value, style) => formatDate(locale, value, style),
    formatRelativeDay,
    formatDayAndTime: (instant, style = 'weekdayDate') =>
      t('dayAndTime', {
        day: formatRelativeDay(instant, style),
        time: formatDate(locale, instant, 'time'),
      }),
    formatTimestamp: (instant) =>
      getDayOffset(instant) === 0
        ? formatDate(locale, instant, 'time')
        : formatRelativeDay(instant),
  };
}
