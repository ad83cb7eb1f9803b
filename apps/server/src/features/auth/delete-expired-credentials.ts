import { subSeconds } from 'date-fns/subSeconds';

import type { Job } from '../../jobs/job';
import { TOKEN_LIFETIMES_SECONDS } from './tokens';

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete_expired_credentials',
  schedule: '10 2 * * *',
  async runJob({ database, clock }) {
    const currentTime = clock.getCurrentTime();
    const oldestValidUseTime = subSeconds(currentTime, TOKEN_LIFETIMES_SECONDS.refresh);
    await database
      .deleteFrom('authSessions')
      .where('lastUsedAt', '<', oldestValidUseTime.toISOString())
      .execute();
    await database
      .deleteFrom('emailCodes')
      .where('expiresAt', '<', currentTime.toISOString())
      .execute();
  },
};
