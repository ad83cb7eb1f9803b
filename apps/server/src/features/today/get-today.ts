import { addPeriodMonths, getPeriod, REQUIRED_DOCUMENT_TYPES, type Today } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/create-database';
import type { Services } from '../../services';
import { getLocalDate } from '../../time-zones';
import { listStaffAdvances } from '../advances/list-advances';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { matchEffectiveDocuments } from '../documents/effective-documents';
import { listExpiringDocuments } from '../documents/list-expiring-documents';
import { buildUnreadNotificationCount } from '../notifications/count-unread-notifications';
import { OFFER_TERMS_COLUMNS } from '../offers/offer-columns';
import { matchPeriodWorkDates } from '../time-entries/match-period-work-dates';
import { getStaffQueues } from './get-staff-queues';

const MAX_ROW_COUNT = 5;

function listOffersWithUnreadApplications(
  database: Database,
  branchIds: string[],
): Promise<Today['offersWithUnreadApplications']> {
  const unreadCounts = database
    .selectFrom('applications')
    .select(({ fn }) => ['offerId', fn.countAll<number>().as('unreadCount')])
    .where('branchId', 'in', branchIds)
    .where('isOpen', '=', true)
    .where('status', '=', 'sent')
    .groupBy('offerId')
    .orderBy('unreadCount', 'desc')
    .orderBy('offerId')
    .limit(MAX_ROW_COUNT);
  return database
    .selectFrom('offers')
    .innerJoin(unreadCounts.as('counts'), 'counts.offerId', 'offers.id')
    .select([...OFFER_TERMS_COLUMNS, 'unreadCount'])
    .orderBy('unreadCount', 'desc')
    .orderBy('title')
    .execute();
}

/** The most recently completed files come first. */
function listReadyCandidates(
  database: Database,
  branchIds: string[],
  today: string,
): Promise<Today['readyCandidates']> {
  return database
    .selectFrom('users')
    .innerJoin('documents', 'documents.userId', 'users.id')
    .select(['users.id', 'firstName', 'lastName'])
    .where('users.branchId', 'in', branchIds)
    .where('role', '=', 'candidate')
    .where('emailVerifiedAt', 'is not', null)
    .where('deletionRequestedAt', 'is', null)
    .where('type', 'in', REQUIRED_DOCUMENT_TYPES)
    .where(matchEffectiveDocuments(today))
    .groupBy('users.id')
    .having(({ fn }) => fn.countAll(), '=', REQUIRED_DOCUMENT_TYPES.length)
    .orderBy(({ fn }) => fn.max('reviewedAt'), 'desc')
    .limit(MAX_ROW_COUNT)
    .execute();
}

async function getPayrollProgress(
  database: Database,
  branchIds: string[],
  today: string,
): Promise<Today['payroll']> {
  const period = addPeriodMonths(getPeriod(today), -1);
  const workers = database
    .selectFrom('timeEntries')
    .select('userId')
    .distinct()
    .where('branchId', 'in', branchIds)
    .where(matchPeriodWorkDates(period))
    .where('status', '=', 'approved');
  const hasPayslip = sql`exists (
    select from pay_documents
    where user_id = workers.user_id and period = ${period} and kind = 'payslip' and revoked_at is null
  )`;
  const counts = await database
    .selectFrom(workers.as('workers'))
    .select([
      sql<number>`count(*)`.as('workerCount'),
      sql<number>`count(*) filter (where ${hasPayslip})`.as('paidWorkerCount'),
    ])
    .executeTakeFirstOrThrow();
  return { period, ...counts };
}

export async function getToday(services: Services, staff: AuthenticatedUser): Promise<Today> {
  const { database, clock } = services;
  const today = getLocalDate(clock.getCurrentTime(), staff.timeZone);
  const [
    queues,
    { unreadNotificationCount },
    advancePage,
    offersWithUnreadApplications,
    readyCandidates,
    expiringDocuments,
    payroll,
  ] = await Promise.all([
    getStaffQueues(database, staff),
    database
      .selectNoFrom(buildUnreadNotificationCount(staff.id).as('unreadNotificationCount'))
      .executeTakeFirstOrThrow(),
    listStaffAdvances(services, staff, { stage: 'requested' }),
    listOffersWithUnreadApplications(database, staff.staffBranchIds),
    listReadyCandidates(database, staff.staffBranchIds, today),
    listExpiringDocuments(services, staff, MAX_ROW_COUNT),
    getPayrollProgress(database, staff.staffBranchIds, today),
  ]);
  const requestedAdvances = advancePage.items.slice(0, MAX_ROW_COUNT);
  return {
    queues,
    unreadNotificationCount,
    requestedAdvances,
    offersWithUnreadApplications,
    readyCandidates,
    expiringDocuments,
    payroll,
  };
}
