import {sql} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {deleteOrg, recreateOrg} from './support/adminRequests.js';
import {buildOrgCreation} from './support/factories.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const {backend, createOrgFixture, grantDriveAccess, updateOrgRow} =
  setUpServer();

const listFolders = owner => backend.google.fileStore.listFolders(owner.email);

const listOrgIds = async user =>
  (await user.sendRequest('GET', '/orgs')).body.orgs.map(org => org.id);

/** Returns the names of the tables that hold a row of the organisation. */
const listTablesWithRows = async org => {
  const {db} = backend.context;
  const {rows: tables} = await db.execute(
    sql`select table_name as name from information_schema.columns where column_name = 'org_id'`,
  );
  const rowCounts = await Promise.all(
    tables.map(({name}) =>
      db.$count(sql`${sql.identifier(name)}`, sql`org_id = ${org.id}`),
    ),
  );
  return tables
    .filter((_, index) => rowCounts[index] > 0)
    .map(({name}) => name);
};

describe('deleting an organisation', () => {
  it('deletes its drive folder', async () => {
    const fixture = await createOrgFixture();

    await deleteOrg(fixture);

    expect(listFolders(fixture.owner)).toEqual([]);
  });

  it('leaves no row in any table', async () => {
    const fixture = await createOrgFixture();
    expect(await listTablesWithRows(fixture.org)).toContain('records');

    await deleteOrg(fixture);

    expect(await listTablesWithRows(fixture.org)).toEqual([]);
  });

  it('changes nothing when Drive refuses the deletion', async () => {
    const fixture = await createOrgFixture();
    backend.google.faults.setSwitches(fixture.owner.email, {
      failures: Array(4).fill({status: 503, operation: 'delete'}),
    });

    expect((await deleteOrg(fixture)).body.code).toBe('drive_busy');
    expect(await listOrgIds(fixture.member)).toEqual([fixture.org.id]);
  });

  it('deletes the folder later when Drive refuses once with 403', async () => {
    const fixture = await createOrgFixture();
    backend.google.faults.setSwitches(fixture.owner.email, {
      failures: [{status: 403, reason: 'forbidden', operation: 'delete'}],
    });
    assertSuccess(await deleteOrg(fixture));

    await backend.context.fileCleaner.deleteDueFiles();

    expect(listFolders(fixture.owner)).toEqual([]);
  });

  it('deletes the folder after the next grant when access was revoked', async () => {
    const fixture = await createOrgFixture();
    backend.google.grants.revokeAccess(fixture.owner.email);
    expect((await deleteOrg(fixture)).status).toBe(204);

    await grantDriveAccess(fixture.owner);
    await backend.context.fileCleaner.deleteDueFiles();

    expect(listFolders(fixture.owner)).toEqual([]);
  });
});

describe('recreating an organisation', () => {
  it('replaces one whose folder is gone, without its members', async () => {
    const fixture = await createOrgFixture();
    backend.google.fileStore.deleteItem(fixture.org.driveFolderId);
    const creation = buildOrgCreation();

    await recreateOrg(fixture, creation);

    expect(await listOrgIds(fixture.owner)).toEqual([creation.id]);
    expect(await listOrgIds(fixture.member)).toEqual([]);
  });

  it('rejects the id of the organisation that it replaces', async () => {
    const fixture = await createOrgFixture();

    expect(
      (await recreateOrg(fixture, buildOrgCreation(fixture.org.id))).status,
    ).toBe(400);
  });

  it('is idempotent', async () => {
    const fixture = await createOrgFixture();
    const creation = buildOrgCreation();
    await recreateOrg(fixture, creation);

    expect((await recreateOrg(fixture, creation)).status).toBe(204);
    expect(listFolders(fixture.owner)).toHaveLength(1);
  });

  it('is possible for an owner above the free limit', async () => {
    const fixture = await createOrgFixture({plan: 'pro'});
    await fixture.owner.sendRequest('POST', '/orgs', buildOrgCreation());
    await updateOrgRow(fixture.org, {plan: 'free'});

    expect((await recreateOrg(fixture)).status).toBe(204);
    expect(await listOrgIds(fixture.owner)).toHaveLength(2);
  });

  it('can be retried after the new folder fails', async () => {
    const fixture = await createOrgFixture();
    backend.google.faults.setSwitches(fixture.owner.email, {isFull: true});

    expect((await recreateOrg(fixture)).body.code).toBe('drive_full');
    expect(await listOrgIds(fixture.owner)).toEqual([fixture.org.id]);
  });
});
