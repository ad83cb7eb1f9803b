import { addCalendarDays } from '@relais/contracts';

const FIXED_HOLIDAYS = ['01-01', '05-01', '05-08', '07-14', '08-15', '11-01', '11-11', '12-25'];
/** Easter Monday, Ascension Day and Whit Monday. */
const EASTER_OFFSETS_DAYS = [1, 39, 50];

/** Gauss's algorithm, with the constants of the years 1900 to 2099. */
function getEasterDate(year: number): string {
  const fullMoonOffsetDays = (19 * (year % 19) + 24) % 30;
  const sundayOffsetDays = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffsetDays + 5) % 7;
  const correctionDays = fullMoonOffsetDays >= 28 && sundayOffsetDays === 6 ? -7 : 0;
  return addCalendarDays(`${year}-03-22`, fullMoonOffsetDays + sundayOffsetDays + correctionDays);
}

/** The public holidays of metropolitan France. */
export function isPublicHoliday(date: string): boolean {
  const easterDate = getEasterDate(Number(date.slice(0, 4)));
  return (
    FIXED_HOLIDAYS.includes(date.slice(5)) ||
    EASTER_OFFSETS_DAYS.some((offsetDays) => addCalendarDays(easterDate, offsetDays) === date)
  );
}
