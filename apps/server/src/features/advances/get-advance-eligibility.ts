import {
  calculateAdvance,
  isCountedTimeEntry,
  MIN_ADVANCE_CENTS,
  OPEN_ADVANCE_STATUSES,
  type AdvanceDisabledReason,
  type AdvanceEligibility,
  type Timesheet,
} from '@relais/contracts';

import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getTimesheet } from '../time-entries/get-timesheet';
import { listWeekAdvances } from './advance-rows';

function getDisabledReason(
  { openAdvance, eligibleMaxCents, advancedCents }: Omit<AdvanceEligibility, 'disabledReason'>,
  { workedMinutes, assignments }: Timesheet,
): AdvanceDisabledReason | null {
  if (openAdvance) return 'open_request';
  if (eligibleMaxCents >= MIN_ADVANCE_CENTS) return null;
  if (advancedCents > 0) return 'cap_reached';
  if (workedMinutes > 0) return 'below_minimum';
  return assignments.some(({ status }) => status !== 'planned') ? 'no_hours' : 'no_assignment';
}

/** For a caller that already has the current week's `timesheet`. */
export async function getTimesheetEligibility(
  { database, config }: Services,
  userId: string,
  timesheet: Timesheet,
): Promise<AdvanceEligibility> {
  const { weekStart, timeEntries } = timesheet;
  const advances = await listWeekAdvances(database, [{ userId, weekStart }]);
  const countedEntries = timeEntries.filter(isCountedTimeEntry);
  const eligibility = {
    ...calculateAdvance(countedEntries, advances, config.advanceSharePercent),
    weekStart,
    openAdvance: advances.find(({ status }) => OPEN_ADVANCE_STATUSES.includes(status)) ?? null,
  };
  const disabledReason = config.featureFlags.advances_enabled
    ? getDisabledReason(eligibility, timesheet)
    : 'feature_disabled';
  return { ...eligibility, disabledReason };
}

export async function getAdvanceEligibility(
  services: Services,
  user: Pick<AuthenticatedUser, 'id' | 'timeZone'>,
): Promise<AdvanceEligibility> {
  return getTimesheetEligibility(services, user.id, await getTimesheet(services, user));
}
