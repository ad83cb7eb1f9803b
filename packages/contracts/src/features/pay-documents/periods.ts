/** The period (`2027-01`) that contains an ISO date. */
export function getPeriod(date: string): string {
  return date.slice(0, 7);
}

export function addPeriodMonths(period: string, monthCount: number): string {
  const firstDay = new Date(`${period}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getPeriod(firstDay.toISOString());
}

/** `periodCount` consecutive periods that end with `lastPeriod`, newest first. */
export function listRecentPeriods(lastPeriod: string, periodCount: number): string[] {
  return Array.from({ length: periodCount }, (_value, index) =>
    addPeriodMonths(lastPeriod, -index),
  );
}
