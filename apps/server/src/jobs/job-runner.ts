import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';

import type { Feature } from '../feature';
import type { Services } from '../services';
import type { Job } from './job';
import { createJobLogger } from './job-logger';
import { releaseAbandonedJobs } from './release-abandoned-jobs';

const JOB_CONCURRENCY = 4;
const RELEASE_INTERVAL_MS = 30_000;
// A scheduled run that was missed while no instance was up runs at the next start.
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;

function listJobs(features: Feature[]): Job<never>[] {
  return features.flatMap((feature) => feature.jobs ?? []);
}

function createTask(services: Services, job: Job<never>): Task {
  return async (payload) => {
    await job.runJob(services, payload as never);
    if (job.schedule) services.logger.info({ jobName: job.name }, 'Scheduled job completed');
  };
}

export function createRunnerOptions(services: Services, features: Feature[]): RunnerOptions {
  const jobs = listJobs(features);
  const tasks = jobs.map((job): [string, Task] => [job.name, createTask(services, job)]);
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { backfillPeriod: BACKFILL_PERIOD_MS } }]
      : [],
  );
  return {
    connectionString: services.config.databaseUrl,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(services.logger),
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
  };
}

export async function startJobRunner(services: Services, features: Feature[]): Promise<Runner> {
  const runner = await run({
    ...createRunnerOptions(services, features),
    // Only batched writes of a job's outcome are retried; an unbatched one that loses its
    // connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const releaseInterval = setInterval(() => {
    releaseAbandonedJobs(services.database, listJobs(features)).catch((error: Error) =>
      services.logger.warn(`releaseAbandonedJobs failed: ${error.message}`),
    );
  }, RELEASE_INTERVAL_MS);
  runner.events.once('stop', () => clearInterval(releaseInterval));
  return runner;
}
