import { addCalendarDays, getIsoWeekday, type Branch, type OpeningPeriod } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { InvalidFieldError, NotFoundError } from '../../http/errors';
import type { Services } from '../../services';
import { getInstant, getLocalDate } from '../../time-zones';

function listUpcomingOpenings(
  openingHours: OpeningPeriod[],
  timeZone: string,
  currentTime: Date,
): Branch['upcomingOpenings'] {
  const today = getLocalDate(currentTime, timeZone);
  return openingHours
    .map(({ isoWeekday, startTime, endTime }) => {
      const date = addCalendarDays(today, (isoWeekday - getIsoWeekday(today) + 7) % 7);
      return {
        date,
        startTime,
        endTime,
        startInstant: getInstant(date, startTime, timeZone).toISOString(),
        endInstant: getInstant(date, endTime, timeZone).toISOString(),
      };
    })
    .toSorted((left, right) => left.startInstant.localeCompare(right.startInstant));
}

export async function getBranch({ database, clock }: Services, branchId: string): Promise<Branch> {
  const branch = await database
    .selectFrom('branches')
    .innerJoin('communes', 'communes.code', 'branches.communeCode')
    .selectAll('branches')
    .select(['communes.name as city', 'latitude', 'longitude'])
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Branch', branchId));
  return {
    ...branch,
    upcomingOpenings: listUpcomingOpenings(
      branch.openingHours,
      branch.timeZone,
      clock.getCurrentTime(),
    ),
  };
}

/** Throws 422 on the request field `branchId` when the branch is unknown. */
export async function assertBranchExists(database: Database, branchId: string): Promise<void> {
  await database
    .selectFrom('branches')
    .select('id')
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow(
      () =>
        new InvalidFieldError(
          { path: 'branchId', code: 'unknown_branch' },
          `branchId ${branchId} matches no branch`,
        ),
    );
}
