import {
  calculateAdvance,
  calculateApprovableCents,
  calculateExcessCents,
  isCountedTimeEntry,
  type AdvanceReview,
} from '@relais/contracts';

import { NotFoundError } from '../../http/errors';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getStaffTimesheet } from '../time-entries/get-timesheet';
import { listWeekAdvances } from './advance-rows';

export async function getAdvanceReview(
  services: Services,
  staff: AuthenticatedUser,
  advanceId: string,
): Promise<AdvanceReview> {
  const sharePercent = services.config.advanceSharePercent;
  const advance = await services.database
    .selectFrom('advances')
    .selectAll()
    .where('id', '=', advanceId)
    .where('branchId', 'in', staff.staffBranchIds)
    .executeTakeFirstOrThrow(() => new NotFoundError('Advance', advanceId));
  const [timesheet, advances] = await Promise.all([
    getStaffTimesheet(services, staff, advance.userId, advance.weekStart),
    listWeekAdvances(services.database, [advance]),
  ]);
  const { user, timeEntries } = timesheet;
  const countedEntries = timeEntries.filter(isCountedTimeEntry);
  const otherAdvances = advances.filter(({ id }) => id !== advanceId);
  return {
    ...advance,
    user,
    timesheet,
    calculation: calculateAdvance(countedEntries, otherAdvances, sharePercent),
    approvableCents: calculateApprovableCents(timeEntries, otherAdvances, sharePercent),
    excessCents: calculateExcessCents(timeEntries, advances, sharePercent),
  };
}
