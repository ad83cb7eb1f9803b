import { addCalendarDays, getWeekStart } from '@relais/contracts';

import { useFormats } from '../../i18n/use-formats';

/** Monday to Sunday, with each name in the current language. */
export function useWeekdays(): { isoWeekday: number; name: string }[] {
  const { today, formatDate } = useFormats();
  return Array.from({ length: 7 }, (_item, index) => ({
    isoWeekday: index + 1,
    name: formatDate(addCalendarDays(getWeekStart(today), index), 'weekdayLong'),
  }));
}
