import {
  addCalendarDays,
  countDaysBetween,
  getWeekPeriod,
  getWeekStart,
  isOvernightShift,
  type AssignmentPeriod,
  type DateStyle,
  type Shift,
} from '@relais/contracts';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';

const MAX_UNAMBIGUOUS_DAY_COUNT = 300;

interface AssignmentFormats {
  /** `du 4 au 29 janvier` */
  formatPeriod: (period: AssignmentPeriod) => string;
  /** `4 – 29 janv.` */
  formatShortPeriod: (period: AssignmentPeriod) => string;
  /** `Semaine du 4 au 10 janvier` */
  formatWeek: (weekStart: string) => string;
  /** `du lundi au vendredi`, or `lundi, mercredi` */
  formatWeekdays: (isoWeekdays: number[]) => string;
  formatHourlyRate: (hourlyRateCents: number) => string;
  /** `De nuit · Pause de 30 min` */
  formatShiftDetails: (shift: Shift) => string;
}

export function formatShiftTimes({ startTime, endTime }: Shift): string {
  return `${startTime} – ${endTime}`;
}

export function useAssignmentFormats(): AssignmentFormats {
  const { t } = useTranslation('assignments');
  const { today, formatDate, formatDuration, formatMoney } = useFormats();

  /** The start omits the month and year that the end implies; the end omits the current year. */
  function formatBounds(
    { startDate, endDate }: AssignmentPeriod,
    style: DateStyle,
    yearStyle: DateStyle,
  ): { start: string; end: string } {
    const endYear = endDate.slice(0, 4);
    const end = formatDate(endDate, today.startsWith(endYear) ? style : yearStyle);
    const isLong = countDaysBetween(startDate, endDate) > MAX_UNAMBIGUOUS_DAY_COUNT;
    const start = formatDate(startDate, isLong ? yearStyle : style);
    const isSameMonth = startDate.startsWith(endDate.slice(0, 7));
    return { start: isSameMonth ? start.replace(/\s.*/, '') : start, end };
  }

  function formatPeriod(period: AssignmentPeriod): string {
    const { start, end } = formatBounds(period, 'dayMonthLong', 'dateLong');
    return period.startDate === period.endDate
      ? t('singleDate', { date: end })
      : t('dateRange', { start, end });
  }

  function formatWeekdays(isoWeekdays: number[]): string {
    const names = isoWeekdays.map((isoWeekday) =>
      formatDate(addCalendarDays(getWeekStart(today), isoWeekday - 1), 'weekdayLong'),
    );
    const areConsecutive = isoWeekdays.every(
      (isoWeekday, index) => isoWeekday - index === isoWeekdays[0],
    );
    return areConsecutive && names.length > 2
      ? t('dateRange', { start: names[0], end: names.at(-1) })
      : names.join(', ');
  }

  return {
    formatPeriod,
    formatWeekdays,
    formatShortPeriod(period) {
      const { start, end } = formatBounds(period, 'dayMonth', 'date');
      return period.startDate === period.endDate ? end : `${start} – ${end}`;
    },
    formatWeek: (weekStart) => t('week', { period: formatPeriod(getWeekPeriod(weekStart)) }),
    formatHourlyRate: (hourlyRateCents) =>
      t('hourlyRate', { amount: formatMoney(hourlyRateCents) }),
    formatShiftDetails(shift) {
      const breakText =
        shift.breakMinutes > 0
          ? t('break', { duration: formatDuration(shift.breakMinutes) })
          : t('noBreak');
      return isOvernightShift(shift) ? `${t('night')} · ${breakText}` : breakText;
    },
  };
}
