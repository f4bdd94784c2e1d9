import {describe, expect, it} from 'vitest';
import {queryDatabase} from '../dev/database.js';
import {setUpServer} from './support/testServer.js';

describe('the job runner', () => {
  const {backend} = setUpServer({shouldRunJobs: true});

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

    const addJob = () =>
      runSql("select graphile_worker.add_job('delete_expired_rows')");
    await addJob();
    await expect
      .poll(() => runSql('select is_called from attempts'))
      .toEqual([{is_called: true}]);

    await addJob();

    await expect
      .poll(() => runSql('select id from graphile_worker.jobs where id > 1'))
      .toEqual([]);
  });
});
