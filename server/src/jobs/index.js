import {Logger, parseCronItems, run} from 'graphile-worker';
import {JOBS} from '../modules/index.js';

/** Runs every module's jobs on their cron schedules, once across all instances. */
export const startJobs = context =>
  run({
    pgPool: context.db.$client,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) =>
        context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      JOBS.map(job => [
        job.name,
        // The next scheduled run is the retry.
        () =>
          job
            .run(context)
            .catch(error =>
              context.logger.error({err: error, job: job.name}, 'job failed'),
            ),
      ]),
    ),
    parsedCronItems: parseCronItems(
      JOBS.map(job => ({
        task: job.name,
        match: job.schedule,
        options: {jobKey: job.name},
      })),
    ),
  });
