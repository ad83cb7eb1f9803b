import { addCalendarDays } from '../../calendar';
import { getPeriod } from '../pay-documents';

const DECLARATION_DEADLINE_DAY = 15;

/** The month to declare to France Travail on `date`: the previous one through the 15th. */
export function getDeclarationPeriod(date: string): string {
  return getPeriod(addCalendarDays(date, -DECLARATION_DEADLINE_DAY));
}
