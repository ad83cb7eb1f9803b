import type { Advance, AdvanceEligibility, RequestAdvanceRequest } from '@relais/contracts';

import { claimRequestId } from '../../database/idempotency';
import { ConflictError, InvalidFieldError } from '../../http/errors';
import { publishUserChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { lockUser, selectUserBranchId } from '../auth/staff-access';
import { assertFeatureEnabled } from '../config/assert-feature-enabled';
import { getAdvance } from './advance-rows';
import { getAdvanceEligibility } from './get-advance-eligibility';

function assertAmountEligible(
  amountCents: number,
  { openAdvance, weekStart, eligibleMaxCents }: AdvanceEligibility,
): void {
  if (openAdvance) {
    throw new ConflictError(
      'advance_already_open',
      `Advance ${openAdvance.id} has status ${openAdvance.status} for weekStart ${weekStart}`,
    );
  }
  if (amountCents > eligibleMaxCents) {
    throw new InvalidFieldError(
      { path: 'amountCents', code: 'advance_above_maximum', limit: eligibleMaxCents / 100 },
      `amountCents ${amountCents} exceeds eligibleMaxCents ${eligibleMaxCents}`,
    );
  }
}

export function requestAdvance(
  services: Services,
  user: AuthenticatedUser,
  request: RequestAdvanceRequest,
): Promise<Advance> {
  return services.database.transaction().execute(async (transaction) => {
    if ((await claimRequestId(transaction, user.id, 'Advance', request)) === 'repeated')
      return getAdvance(transaction, user.id, request.id);
    assertFeatureEnabled(services.config, 'advances_enabled');
    await lockUser(transaction, user.id);
    const eligibility = await getAdvanceEligibility({ ...services, database: transaction }, user);
    assertAmountEligible(request.amountCents, eligibility);

    await publishUserChange(transaction, user.id, ['advances'], request.id);
    return transaction
      .insertInto('advances')
      .values({
        ...request,
        userId: user.id,
        branchId: selectUserBranchId(user.id),
        weekStart: eligibility.weekStart,
        eligibleMaxCents: eligibility.eligibleMaxCents,
        status: 'requested',
        createdAt: services.clock.getCurrentTime(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
