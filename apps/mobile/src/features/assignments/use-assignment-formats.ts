import {
  getWeekPeriod,
  isOvernightShift,
  type Assignment,
  type AssignmentPeriod,
  type DateStyle,
  type Shift,
} from '@relais/contracts';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';

interface AssignmentFormats {
  /** `du 4 au 29 janvier` */
  formatPeriod: (period: AssignmentPeriod) => string;
  /** `4 – 29 janv.` */
  formatShortPeriod: (period: AssignmentPeriod) => string;
  /** `Semaine du 4 au 10 janvier` */
  formatWeek: (weekStart: string) => string;
  formatHourlyRate: (hourlyRateCents: number) => string;
  /** `De nuit · Pause de 30 min` */
  formatShiftDetails: (shift: Shift) => string;
}

export function formatShiftTimes({ startTime, endTime }: Shift): string {
  return `${startTime} – ${endTime}`;
}

export function formatWorkplace({ clientName, city }: Assignment): string {
  return city ? `${clientName} · ${city}` : clientName;
}

export function useAssignmentFormats(): AssignmentFormats {
  const { t } = useTranslation('assignments');
  const { today, formatDate, formatDuration, formatMoney } = useFormats();

  /** The start omits the month and year that the end repeats; both omit the current year. */
  function formatBounds(
    { startDate, endDate }: AssignmentPeriod,
    style: DateStyle,
    yearStyle: DateStyle,
  ): { start: string; end: string } {
    const endYear = endDate.slice(0, 4);
    const end = formatDate(endDate, today.startsWith(endYear) ? style : yearStyle);
    const start = formatDate(startDate, startDate.startsWith(endYear) ? style : yearStyle);
    const isSameMonth = startDate.startsWith(endDate.slice(0, 7));
    return { start: isSameMonth ? start.replace(/\s.*/, '') : start, end };
  }

  function formatPeriod(period: AssignmentPeriod): string {
    const { start, end } = formatBounds(period, 'dayMonthLong', 'dateLong');
    return period.startDate === period.endDate
      ? t('singleDate', { date: end })
      : t('dateRange', { start, end });
  }

  return {
    formatPeriod,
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
