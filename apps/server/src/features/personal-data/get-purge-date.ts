import { getDeletionDueDate } from '@relais/contracts';

import { getLocalDate } from '../../time-zones';

/** The due date of a deletion request, in the time zone of the user's branch. */
export function getPurgeDate(requestedAt: Date | string, timeZone: string): string {
  return getDeletionDueDate(getLocalDate(new Date(requestedAt), timeZone));
}
