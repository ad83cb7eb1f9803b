import { sql } from 'kysely';

import type { Database } from '../database/create-database';
import type { Services } from '../services';

/** A background job. A job that throws is retried with backoff, so `runJob` must be idempotent. */
export interface Job<Payload = unknown> {
  /** snake_case; it is stored in the queue. */
  name: string;
  /** A crontab pattern in UTC. One instance runs each occurrence. */
  schedule?: string;
  /** After running this long, the job counts as abandoned and runs again. Default: 15 minutes. */
  leaseSeconds?: number;
  runJob: (services: Services, payload: Payload) => Promise<void>;
}

function getUserFlag(userId: string): string {
  return `user:${userId}`;
}

/** Adds a job that becomes visible when the caller's transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  // The public `jobs` view hides payloads, so a flag repeats `payload.userId` for deleteUserJobs.
  const { userId } = payload as { userId?: string };
  const flags = userId ? [getUserFlag(userId)] : null;
  await sql`select from graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}, flags := ${flags})`.execute(
    database,
  );
}

/** Deletes the waiting and failed jobs whose payload has this `userId`. */
export async function deleteUserJobs(database: Database, userId: string): Promise<void> {
  const jobIds = sql`array(select id from graphile_worker.jobs where flags ? ${getUserFlag(userId)})`;
  await sql`select graphile_worker.complete_jobs(${jobIds})`.execute(database);
}
