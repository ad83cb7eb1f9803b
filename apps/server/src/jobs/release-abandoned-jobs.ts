import { sql } from 'kysely';

import type { Database } from '../database/create-database';
import type { Job } from './job';

const DEFAULT_LEASE_SECONDS = 15 * 60;

/** Requeues the jobs of an instance that died. graphile-worker alone would wait 4 hours. */
export async function releaseAbandonedJobs(database: Database, jobs: Job<never>[]): Promise<void> {
  const names = jobs.map(({ name }) => name);
  const leasesSeconds = jobs.map(({ leaseSeconds = DEFAULT_LEASE_SECONDS }) => leaseSeconds);
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    join unnest(${names}::text[], ${leasesSeconds}::integer[]) as leases (task_identifier, seconds) using (task_identifier)
    where locked_at < now() - seconds * interval '1 second'
    having count(*) > 0
  `.execute(database);
}
