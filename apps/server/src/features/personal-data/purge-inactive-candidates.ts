import { DELETION_DELAY_DAYS, MAX_INACTIVITY_YEARS } from '@relais/contracts';
import { subDays, subYears } from 'date-fns';
import { sql } from 'kysely';

import type { Job } from '../../jobs/job';
import { enqueueMail } from '../../mail/enqueue-mail';
import { INACTIVITY_MAIL } from './deletion-notifications';
import { processMatchingUsers } from './process-matching-users';
import { purgeUser } from './purge-user';

/** A sign-in or a token refresh clears `inactivityWarnedAt`. */
export const purgeInactiveCandidatesJob: Job = {
  name: 'purge_inactive_candidates',
  schedule: '50 2 * * *',
  async runJob({ database, config, clock }) {
    const currentTime = clock.getCurrentTime();
    const isInactiveCandidate = sql`role = 'candidate' and last_active_at <= ${subYears(currentTime, MAX_INACTIVITY_YEARS)}`;

    await processMatchingUsers(
      database,
      sql`${isInactiveCandidate} and inactivity_warned_at is null`,
      async (transaction, { id }) => {
        await transaction
          .updateTable('users')
          .set({ inactivityWarnedAt: currentTime })
          .where('id', '=', id)
          .execute();
        await enqueueMail(transaction, config, id, INACTIVITY_MAIL);
      },
    );
    await processMatchingUsers(
      database,
      sql`${isInactiveCandidate} and inactivity_warned_at <= ${subDays(currentTime, DELETION_DELAY_DAYS)}`,
      (transaction, { id }) => purgeUser(transaction, id, null, currentTime),
    );
  },
};
