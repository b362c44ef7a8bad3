import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Dependencies } from './dependencies.ts';

export interface ScheduledJob {
  name: string;
  /** A cron pattern, in UTC. */
  schedule: string;
  /** Must be idempotent, and must catch up on whatever became due while no process ran. */
  run: (dependencies: Dependencies) => Promise<void>;
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

function createTask(job: ScheduledJob, dependencies: Dependencies): Task {
  return async () => {
    try {
      await job.run(dependencies);
    } catch (error) {
      // Not rethrown: the runner would store the message, which can quote personal data.
      // The next scheduled run is the retry.
      dependencies.logger.error({ err: error, job: job.name }, 'Job failed');
    }
  };
}

/** graphile-worker schedules each run once, however many processes share the database. */
export function startJobRunner(jobs: ScheduledJob[], dependencies: Dependencies): Promise<Runner> {
  return run({
    pgPool: dependencies.database.$client,
    // Enough that a job waiting for a slow mail server does not delay a draw.
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') dependencies.logger.warn(message);
    }),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(job, dependencies)])),
    parsedCronItems: parseCronItems(
      jobs.map(job => ({
        task: job.name,
        match: job.schedule,
        options: { maxAttempts: 1, jobKey: job.name },
      }))
    ),
  });
}
