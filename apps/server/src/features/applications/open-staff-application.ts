import type { StaffApplication } from '@relais/contracts';

import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getBranch } from '../branches/get-branch';
import { getProfile } from '../profile/get-profile';
import { getApplication } from './get-application';
import { recordStaffAction } from './record-staff-action';
import { lockApplication } from './update-application-status';

/** Returns the application with its applicant. The first opening sets the status `viewed`. */
export function openStaffApplication(
  services: Services,
  staff: AuthenticatedUser,
  applicationId: string,
): Promise<StaffApplication> {
  return services.database.transaction().execute(async (transaction) => {
    const application = await lockApplication(transaction, staff, applicationId);
    if (application.status === 'sent') {
      await recordStaffAction(
        transaction,
        staff.id,
        application,
        { status: 'viewed' },
        services.clock.getCurrentTime(),
      );
    }
    const applicant = await transaction
      .selectFrom('users')
      .innerJoin('branches', 'branches.id', 'users.branchId')
      .select([
        'users.id',
        'firstName',
        'lastName',
        'email',
        'users.phone',
        'branchId',
        'branches.name as branchName',
      ])
      .where('users.id', '=', application.userId)
      .executeTakeFirstOrThrow();
    const branch = await getBranch({ ...services, database: transaction }, application.branchId);
    return {
      ...(await getApplication(transaction, applicant.id, applicationId)),
      applicant: { ...applicant, isManaged: staff.staffBranchIds.includes(applicant.branchId) },
      branchAddress: `${branch.address}, ${branch.city}`,
      profile: await getProfile(transaction, applicant.id),
    };
  });
}
