import type { ApplicationStatus, Interview } from '@relais/contracts';

import type { Transaction } from '../../database/create-database';
import { NotFoundError } from '../../http/errors';
import { publishChange } from '../../live-events/publish-change';
import type { AuthenticatedUser } from '../auth/authenticate-user';

interface ApplicationKeys {
  id: string;
  userId: string;
  branchId: string;
}

export interface LockedApplication extends ApplicationKeys {
  status: ApplicationStatus;
  offerTitle: string;
  timeZone: string;
}

interface ApplicationEvent {
  status: ApplicationStatus;
  staffId?: string;
  createdAt: Date;
}

/** Throws 404 unless `user` is the applicant or works at the offer's branch. */
export async function lockApplication(
  transaction: Transaction,
  user: AuthenticatedUser,
  applicationId: string,
): Promise<LockedApplication> {
  const application = await transaction
    .selectFrom('applications')
    .innerJoin('offers', 'offers.id', 'applications.offerId')
    .innerJoin('branches', 'branches.id', 'applications.branchId')
    .select([
      'applications.id',
      'userId',
      'applications.branchId',
      'applications.status',
      'title as offerTitle',
      'timeZone',
    ])
    .where('applications.id', '=', applicationId)
    .forNoKeyUpdate('applications')
    .executeTakeFirst();
  const isReachable =
    application &&
    (application.userId === user.id || user.staffBranchIds.includes(application.branchId));
  if (!isReachable) throw new NotFoundError('Application', applicationId);
  return application;
}

/** Adds a timeline entry, and updates the open screens of the applicant and the branch. */
export async function addApplicationEvent(
  transaction: Transaction,
  { id, userId, branchId }: ApplicationKeys,
  event: ApplicationEvent,
): Promise<void> {
  await transaction
    .insertInto('applicationEvents')
    .values({ ...event, applicationId: id })
    .execute();
  await publishChange(transaction, { topics: ['applications'], resourceId: id, userId, branchId });
}

export async function updateApplicationStatus(
  transaction: Transaction,
  application: ApplicationKeys,
  { interview, ...event }: ApplicationEvent & { interview?: Interview },
): Promise<void> {
  await transaction
    .updateTable('applications')
    .set({
      status: event.status,
      interview: interview && JSON.stringify(interview),
      updatedAt: event.createdAt,
    })
    .where('id', '=', application.id)
    .execute();
  await addApplicationEvent(transaction, application, event);
}
