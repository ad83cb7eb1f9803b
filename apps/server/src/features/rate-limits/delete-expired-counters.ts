import type { Job } from '../../jobs/job';

export const deleteExpiredCountersJob: Job = {
  name: 'delete_expired_rate_limit_counters',
  schedule: '15 2 * * *',
  async runJob({ database, clock }) {
    await database
      .deleteFrom('rateLimitCounters')
      .where('expiresAt', '<', clock.getCurrentTime().toISOString())
      .execute();
  },
};
