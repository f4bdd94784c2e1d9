import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';
import {queryDatabase} from '../../server/dev/database';
import {buildEnvelope} from '../../server/test/support/factories';
import {commitRecord} from '../support/orgActions';
import {createEnvironment, startSimulationBackend} from './environment';
import {runChecks, runStep} from './simulation';

// Each test breaks one guarantee on purpose, to show that the simulation would report it.

let backend;
beforeAll(async () => {
  backend = await startSimulationBackend();
});
afterAll(() => backend?.stopBackend());

const runSql = (...args) => queryDatabase(backend.databaseUrl, ...args);

/** The owner has committed one post, which the offline member has not received. */
const createPostFixture = async (name = 'createPost') => {
  const environment = await createEnvironment(backend, 2);
  onTestFinished(environment.dispose);
  const [owner, member] = environment.phones;
  member.setOnline(false);
  await runStep(environment, {name, memberChoice: 0});
  const [{id}] = environment.ledger.listRecords();
  const post = await owner.org.records.waitUntilSynced(id);
  const listFailedChecks = async () =>
    Object.keys(await runChecks(environment));
  return {environment, owner, member, post, listFailedChecks};
};

it('reports nothing for an intact organisation', async () => {
  const {listFailedChecks} = await createPostFixture();

  expect(await listFailedChecks()).toEqual([]);
});

it('reports an acknowledged write that the index has lost', async () => {
  const {post, listFailedChecks} = await createPostFixture();

  await runSql('delete from records where id = $1', [post.id]);

  expect(await listFailedChecks()).toContain('lostWrites');
});

it.each([
  ['as a second record', ({type, data}) => ({type, data})],
  ['as a second version', ({id, type, data}) => ({id, type, data})],
])('reports a write applied again %s', async (label, buildDuplicate) => {
  const {owner, post, listFailedChecks} = await createPostFixture();

  await commitRecord(owner, buildDuplicate(post));

  expect(await listFailedChecks()).toEqual(['duplicatedWrites']);
});

it('reports a record that members cannot decrypt', async () => {
  const {owner, post, listFailedChecks} = await createPostFixture();

  await owner.client.api.putRecord(owner.org.orgId, randomUUID(), {
    type: 'post',
    authorId: owner.userId,
    expectedVersion: 0,
    mutationId: randomUUID(),
    keyId: post.keyId,
    envelope: buildEnvelope(),
  });

  expect(await listFailedChecks()).toEqual(['undecryptableContent']);
});

it('reports a photo whose file is gone', async () => {
  const {post, listFailedChecks} = await createPostFixture('createPhotoPost');
  const [file] = await runSql(
    'select drive_file_id as id from media where record_id = $1',
    [post.id],
  );

  backend.google.fileStore.deleteItem(file.id);

  expect(await listFailedChecks()).toEqual([
    'undecryptableContent',
    'missingFiles',
  ]);
});

it('reports phones that order a record differently', async () => {
  const {post, listFailedChecks} = await createPostFixture();

  await runSql('update records set created_sequence = 1 where id = $1', [
    post.id,
  ]);

  expect(await listFailedChecks()).toEqual(['unequalRecords']);
});

it('reports a file that nothing references', async () => {
  const {environment, listFailedChecks} = await createPostFixture();

  backend.google.fileStore.registerFile({
    id: randomUUID(),
    parents: [environment.driveFolderId],
  });

  expect(await listFailedChecks()).toEqual(['orphanedFiles']);
});

it('reports a status 500', async () => {
  const {owner, listFailedChecks} = await createPostFixture();

  await runSql('alter table key_grants rename to renamed_grants');
  await Promise.allSettled([owner.org.snapshot.refreshSnapshot()]);
  await runSql('alter table renamed_grants rename to key_grants');

  expect(await listFailedChecks()).toEqual(['internalErrors']);
});
