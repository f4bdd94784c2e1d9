import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {Logger, parseCronItems, run} from 'graphile-worker';
import {JOBS} from '../modules/index.js';

const RESTART_DELAY_MS = 1000;

const startRunner = (context, startJob) =>
  run({
    pgPool: context.db.$client,
    noHandleSignals: true,
    // Without batching, a connection lost while releasing a job is an unhandled rejection that ends the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: new Logger(
      () => (level, message) =>
        context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      JOBS.map(job => [job.name, () => startJob(job)]),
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
  const runsByJobName = new Map();

  /** The runner does not wait for the job, so a long run delays no other. The next scheduled run is the retry. */
  const startJob = job => {
    if (!runsByJobName.has(job.name)) {
      const logger = context.logger.child({job: job.name});
      const jobRun = job
        .run({...context, logger})
        .catch(error => logger.error({err: error}, 'job failed'))
        .finally(() => runsByJobName.delete(job.name));
      runsByJobName.set(job.name, jobRun);
    }
  };

  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');
  let runner = await startRunner(context, startJob);

  const superviseRunner = async () => {
    while (!controller.signal.aborted) {
      try {
        runner ??= await startRunner(context, startJob);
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
    stop: async () => {
      controller.abort();
      await supervision;
      await Promise.all(runsByJobName.values());
    },
  };
};
