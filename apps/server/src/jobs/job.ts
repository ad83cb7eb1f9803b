import { sql } from 'kysely';

import type { Database } from '../database/create-database';
import type { Services } from '../services';

/** A background job. A job that throws is retried with backoff, so `runJob` must be idempotent. */
export interface Job<Payload = unknown> {
  /** snake_case; it is stored in the queue. */
  name: string;
  /** A crontab pattern in UTC. One instance runs each occurrence. */
  schedule?: string;
  runJob: (services: Services, payload: Payload) => Promise<void>;
}

/** Adds a job that becomes visible when the caller's transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select from graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)})`.execute(
    database,
  );
}
