import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {Logger, parseCronItems, run} from 'graphile-worker';
import {JOBS} from '../modules/index.js';

const RESTART_DELAY_MS = 1000;

const startRunner = context =>
  run({
    pgPool: context.db.$client,
    concurrency: 2,
    noHandleSignals: true,
    // Without batching, a connection lost while releasing a job is an unhandled rejection that ends the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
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

/**
 * Runs every module's jobs on their cron schedules, once across all instances. Resolves to `{stop}`.
 * A runner stops itself when it cannot release a job, and is then replaced.
 */
export const startJobs = async context => {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');
  let runner = await startRunner(context);

  const superviseRunner = async () => {
    while (!controller.signal.aborted) {
      try {
        runner ??= await startRunner(context);
        await Promise.race([runner.promise, stopRequest]);
        await runner.stop();
      } catch (error) {
        context.logger.warn({err: error}, 'job runner stopped');
        runner = null;
        await sleep(RESTART_DELAY_MS);
      }
    }
  };
  const supervision = superviseRunner();

  return {
    stop: () => {
      controller.abort();
      return supervision;
    },
  };
};
