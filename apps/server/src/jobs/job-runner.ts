import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';

import type { Feature } from '../feature';
import type { Services } from '../services';
import type { Job } from './job';
import { createJobLogger } from './job-logger';

const JOB_CONCURRENCY = 4;
// A scheduled run that was missed while no instance was up runs at the next start.
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;

function createTask(services: Services, job: Job<never>): Task {
  return async (payload) => {
    await job.runJob(services, payload as never);
    if (job.schedule) services.logger.info({ jobName: job.name }, 'Scheduled job completed');
  };
}

export function createRunnerOptions(services: Services, features: Feature[]): RunnerOptions {
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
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

export function startJobRunner(services: Services, features: Feature[]): Promise<Runner> {
  return run(createRunnerOptions(services, features));
}
