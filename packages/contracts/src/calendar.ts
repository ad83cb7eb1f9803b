// Arithmetic on ISO dates (`2027-01-08`). It runs in UTC, where every day has 24 hours.
const MS_PER_DAY = 86_400_000;

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** 1 is Monday, 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getIsoWeekday(date));
}
