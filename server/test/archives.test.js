import {readFileSync, writeFileSync} from 'node:fs';
import {eq} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {archives} from '../src/db/schema/archives.js';
import {SEQUENCES_PER_ARCHIVE} from '../src/modules/archives/format.js';
import {buildArchives} from '../src/modules/archives/job.js';
import {blockDriveCall} from './support/drive.js';
import {buildUpdate} from './support/factories.js';
import {
  createRecord,
  deleteRecord,
  listRecords,
  putRecord,
} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createOrgFixture, updateOrgRow} = setUpServer();

/** Three posts in a range that the default `sequence` closes. */
const createRange = async (sequence = SEQUENCES_PER_ARCHIVE) => {
  const fixture = await createOrgFixture();
  const {org, owner, member} = fixture;
  const {fileStore, faults} = backend.google;
  const posts = [
    await createRecord(org, member),
    await createRecord(org, member),
    await createRecord(org, member),
  ];
  await updateOrgRow(org, {sequence});

  const readDriveFiles = () =>
    fileStore
      .listFiles(org.driveFolderId)
      .map(file => readFileSync(fileStore.getFilePath(file), 'utf8'));

  return {
    ...fixture,
    posts,
    readDriveFiles,
    countCopies: ({envelope}) =>
      readDriveFiles().filter(content => content.includes(envelope.ciphertext))
        .length,
    readEnvelopes: async () =>
      (await listRecords(member, org, {type: 'post'})).body.records
        .map(record => record.envelope)
        .reverse(),
    countColdDownloads: async action => {
      const {callCounts} = faults.getSwitches(owner.email);
      const initialCount = callCounts.download;
      backend.context.recordFiles.evictOrg(org.id);
      await action();
      return callCounts.download - initialCount;
    },
  };
};

const createArchivedRange = async sequence => {
  const fixture = await createRange(sequence);
  await buildArchives(backend.context);
  return fixture;
};

it('serves concurrent cold reads of a range with one download', async () => {
  const {owner, readEnvelopes, countColdDownloads} =
    await createArchivedRange();
  backend.google.faults.setSwitches(owner.email, {latencyMs: 1000});

  expect(
    await countColdDownloads(() =>
      Promise.all([readEnvelopes(), readEnvelopes()]),
    ),
  ).toBe(1);
});

it('serves an open range from its archive, and later records from their files', async () => {
  const {org, member, readEnvelopes, countColdDownloads} =
    await createArchivedRange(8);
  await createRecord(org, member);

  expect(await countColdDownloads(readEnvelopes)).toBe(2);
});

it('replaces the archive of an open range that has grown', async () => {
  const {org, member, posts, countCopies} = await createArchivedRange(8);
  const laterPost = await createRecord(org, member);
  await updateOrgRow(org, {sequence: 16});

  await buildArchives(backend.context);
  await backend.context.fileCleaner.deleteDueFiles();

  expect([posts[0], laterPost].map(countCopies)).toEqual([2, 2]);
});

it('leaves no copy of a record deleted from an open range', async () => {
  const {member, posts, countCopies} = await createArchivedRange(8);

  await deleteRecord(member, posts[0]);

  await expect.poll(() => countCopies(posts[0])).toBe(0);
});

it('holds the content of the record files and nothing else', async () => {
  const {readDriveFiles} = await createRange();
  const recordFiles = readDriveFiles();

  await buildArchives(backend.context);

  expect(
    readDriveFiles().filter(content => !recordFiles.includes(content)),
  ).toEqual([[...recordFiles].sort().join('\n')]);
});

it.each([
  ['an edit', (member, post) => putRecord(member, buildUpdate(post))],
  ['a deletion', (member, post) => deleteRecord(member, post)],
])(
  'leaves no copy of the earlier ciphertext in the drive after %s',
  async (label, changePost) => {
    const {member, posts, countCopies} = await createArchivedRange();

    await changePost(member, posts[0]);

    await expect.poll(() => countCopies(posts[0])).toBe(0);
  },
);

it('is rebuilt after a deletion at the cost of one download', async () => {
  const {member, posts, countCopies, countColdDownloads} =
    await createArchivedRange();

  const downloadCount = await countColdDownloads(async () => {
    await deleteRecord(member, posts[0]);
    await expect.poll(() => countCopies(posts[0])).toBe(0);
    await buildArchives(backend.context);
  });

  expect({
    downloadCount,
    copyCount: countCopies(posts[1]),
  }).toEqual({downloadCount: 1, copyCount: 2});
});

it('is abandoned when a record is deleted while it is being written', async () => {
  const {org, owner, member, posts} = await createRange();
  const archiveWrite = blockDriveCall(backend, owner, 'write');
  const build = buildArchives(backend.context);
  await archiveWrite.waitForCall();

  await deleteRecord(member, posts[0]);
  archiveWrite.release();
  await build;

  expect(
    await backend.context.db.$count(archives, eq(archives.orgId, org.id)),
  ).toBe(0);
});

it('falls back to the record files when it was altered', async () => {
  const {org, posts, readEnvelopes} = await createArchivedRange();
  const {context, google} = backend;
  const [{driveFileId}] = await context.db
    .select()
    .from(archives)
    .where(eq(archives.orgId, org.id));
  writeFileSync(
    google.fileStore.getFilePath(google.fileStore.findItem(driveFileId)),
    'altered',
  );
  context.recordFiles.evictOrg(org.id);

  expect(await readEnvelopes()).toEqual(posts.map(post => post.envelope));
});
