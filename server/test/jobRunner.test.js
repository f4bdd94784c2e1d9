import {describe, expect, it} from 'vitest';
import {queryDatabase} from '../dev/database.js';
import {sessions} from '../src/db/schema/accounts.js';
import {addJob, startBlockedJob} from './support/jobs.js';
import {setUpServer} from './support/testServer.js';

describe('the job runner', () => {
  const {backend, createUser} = setUpServer({shouldRunJobs: true});

  it('runs other jobs while one outlasts its interval', async () => {
    const {db} = backend.context;
    await createUser();
    await startBlockedJob(backend);
    await addJob(backend, 'purge_expired_history');
    await db.update(sessions).set({expiresAt: new Date(0)});

    await addJob(backend, 'delete_expired_rows');

    await expect.poll(async () => db.$count(sessions)).toBe(0);
  });

  it('runs later jobs after losing its connection while releasing one', async () => {
    const runSql = text => queryDatabase(backend.databaseUrl, text);
    await runSql(`
      create sequence attempts;
      create function disconnect_once() returns trigger language plpgsql as $$ begin
        if nextval('attempts') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
        return old;
      end $$;
      create trigger disconnect_once before delete on graphile_worker._private_jobs
        for each row execute function disconnect_once()`);

    await addJob(backend, 'delete_expired_rows');
    await expect
      .poll(() => runSql('select is_called from attempts'))
      .toEqual([{is_called: true}]);

    const jobId = await addJob(backend, 'delete_expired_rows');

    await expect
      .poll(() =>
        runSql(`select from graphile_worker.jobs where id = ${jobId}`),
      )
      .toEqual([]);
  });
});
