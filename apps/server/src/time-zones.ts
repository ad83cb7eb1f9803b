import { tz, TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The ISO date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return formatISO(new TZDate(instant, timeZone), { representation: 'date' });
}

/** The instant at which clocks in `timeZone` show `date` and `time` (`HH:mm`). */
export function getInstant(date: string, time: string, timeZone: string): Date {
  return new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime());
}
