import { addDays, addMonths, formatISO, min, parseISO } from 'date-fns';

export const DELETION_DELAY_DAYS = 30;
export const MAX_INACTIVITY_YEARS = 2;

/** 30 days or one calendar month after `requestDate`, whichever comes first. */
export function getDeletionDueDate(requestDate: string): string {
  const date = parseISO(requestDate);
  const dueDate = min([addDays(date, DELETION_DELAY_DAYS), addMonths(date, 1)]);
  return formatISO(dueDate, { representation: 'date' });
}
