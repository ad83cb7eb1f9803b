import { addCalendarDays, getWeekStart } from '@relais/contracts';

import { useApiListQuery, useApiQuery } from '../../api';
import { useFormats } from '../../i18n/use-formats';
import { useCurrentUser } from '../../runtime/use-services';

/** Caches what a temp worker needs on a site without a network, next Monday's hours included. */
export function useAssignmentsPrefetch(): void {
  const options = { isEnabled: useCurrentUser().role === 'temp' };
  const weekStart = getWeekStart(useFormats().today);
  useApiListQuery('listAssignments', { query: {} }, options);
  useApiQuery('getTimesheet', { query: { weekStart } }, options);
  useApiQuery('getTimesheet', { query: { weekStart: addCalendarDays(weekStart, 7) } }, options);
}
