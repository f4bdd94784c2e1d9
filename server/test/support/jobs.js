import {expect} from 'vitest';
import {queryDatabase} from '../../dev/database.js';
import {countLockWaiters, holdLock} from './database.js';

/** Resolves to the id of the queued job. */
export const addJob = async ({databaseUrl}, jobName) => {
  const [{id}] = await queryDatabase(
    databaseUrl,
    'select id from graphile_worker.add_job($1)',
    [jobName],
  );
  return id;
};

/** Starts `purge_expired_history`, which then waits for a lock until the end of the test. */
export const startBlockedJob = async backend => {
  await holdLock(backend, 'lock table history_entries');
  await addJob(backend, 'purge_expired_history');
  await expect.poll(() => countLockWaiters(backend)).toBe(1);
};
