import {describe, expect, it} from 'vitest';
import {queryDatabase, terminateConnections} from '../dev/database.js';
import {unreferencedFiles} from '../src/db/schema/records.js';
import {buildEnvelope, buildRecord} from './support/factories.js';
import {putRecord} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

describe('a lost database connection', () => {
  const {backend, createUser} = setUpServer();

  /** The connection that the pool hands out next fails its first statement. */
  const breakNextConnection = () =>
    backend.context.db.$client.once('acquire', client =>
      client.connection.stream.destroy(),
    );

  it('returns to the pool when BEGIN fails', async () => {
    const {db} = backend.context;
    breakNextConnection();

    await expect(db.transaction(async () => {})).rejects.toThrow('begin');

    expect(db.$client.totalCount).toBe(db.$client.idleCount);
  });

  it('is answered 503 with Retry-After', async () => {
    const user = await createUser();
    breakNextConnection();

    const {status, headers} = await user.sendRequest('GET', '/orgs');

    expect([status, headers.get('retry-after')]).toEqual([503, '2']);
  });

  it('is replaced by a new one', async () => {
    const user = await createUser();

    await terminateConnections(backend.databaseUrl);

    await expect
      .poll(async () => (await user.sendRequest('GET', '/orgs')).status)
      .toBe(200);
  });
});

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

describe('no file is orphaned', () => {
  const {backend, createOrgFixture} = setUpServer();

  const countFiles = org =>
    backend.google.fileStore.listFiles(org.driveFolderId).length;

  const deleteUnreferencedFiles = async () => {
    const {db, fileCleaner} = backend.context;
    await db.update(unreferencedFiles).set({deleteAfter: new Date(0)});
    await fileCleaner.deleteDueFiles();
  };

  it('when Drive creates it after the call has timed out', async () => {
    const {org, owner} = await createOrgFixture();
    const initialCount = countFiles(org);
    let applyCall;
    const barrier = new Promise(resolve => {
      applyCall = resolve;
    });
    backend.google.faults.setSwitches(owner.email, {
      failures: [{barrier, operation: 'write'}],
    });
    const {status} = await putRecord(owner, buildRecord(org, owner));
    applyCall();
    await expect.poll(() => countFiles(org)).toBe(initialCount + 1);

    await deleteUnreferencedFiles();

    expect([status, countFiles(org)]).toEqual([503, initialCount]);
  });

  it('when Drive refuses its deletion once with 403', async () => {
    const {org, owner} = await createOrgFixture();
    const initialCount = countFiles(org);
    await backend.context.recordFiles.writeFile(org, buildEnvelope());
    backend.google.faults.setSwitches(owner.email, {
      failures: [{status: 403, reason: 'forbidden', operation: 'delete'}],
    });
    await deleteUnreferencedFiles();

    await deleteUnreferencedFiles();

    expect(countFiles(org)).toBe(initialCount);
  });
});
