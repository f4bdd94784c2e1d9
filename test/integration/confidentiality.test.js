import {readFileSync} from 'node:fs';
import {expect, it} from 'vitest';
import {setUpBackend} from '../support/backend';
import {commitPost, loadPostBodies, queuePost} from '../support/posts';

const MARKER = 'marker-7f3a9c-quarterly-secret';
const logLines = [];
const {backend, createOrgPhones} = setUpBackend({
  environment: {LOG_LEVEL: 'debug'},
  logDestination: {write: line => logLines.push(line)},
});

/** The forms in which `text` could appear: raw, hexadecimal, and base64 at each of its three alignments. */
const listEncodings = text => {
  const bytes = Buffer.from(text);
  return [
    text,
    bytes.toString('hex'),
    ...[0, 1, 2].map(offset =>
      bytes.subarray(offset, offset + 24).toString('base64'),
    ),
  ];
};

const dumpDatabase = async () => {
  const pool = backend.context.db.$client;
  const tables = await pool.query(
    "select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables",
  );
  const results = await Promise.all(
    tables.rows.map(({name}) =>
      pool.query(`select t::text as line from ${name} t`),
    ),
  );
  return results.flatMap(result => result.rows.map(row => row.line)).join('\n');
};

const readDriveFiles = owner => {
  const {fileStore} = backend.google;
  return fileStore
    .listFiles(owner.org.snapshot.getSnapshot().driveFolderId)
    .map(file => ({
      name: file.name,
      content: readFileSync(fileStore.getFilePath(file), 'utf8'),
    }));
};

/** The marker is committed, read by another member, and also left in an outbox and a draft. */
const postMarker = async () => {
  const [owner, member] = await createOrgPhones('Ada', 'Ben');
  await commitPost(owner, MARKER);
  expect(await loadPostBodies(member)).toEqual([MARKER]);
  member.setOnline(false);
  member.org.drafts.setDraft('post', {body: MARKER});
  await queuePost(member, MARKER);
  return {owner, member};
};

it.each([
  ['the drive files', ({owner}) => JSON.stringify(readDriveFiles(owner))],
  ['a database dump', dumpDatabase],
  ['the server log', () => logLines.join('')],
  [
    "the phone's storage",
    ({member}) => JSON.stringify([...member.adapters.storage.values]),
  ],
])("keeps a post's text out of %s", async (label, readContent) => {
  const content = await readContent(await postMarker());

  expect(content.length).toBeGreaterThan(1000);
  expect(
    listEncodings(MARKER).filter(encoding => content.includes(encoding)),
  ).toEqual([]);
});

it('keeps record ciphertext out of the database', async () => {
  const {owner} = await postMarker();
  const prefixes = readDriveFiles(owner).map(file =>
    JSON.parse(file.content).ciphertext.slice(0, 32),
  );

  const dump = await dumpDatabase();

  expect(prefixes.map(prefix => dump.includes(prefix))).toEqual([
    false,
    false,
    false,
  ]);
});

it('writes nothing but the envelope to a record file', async () => {
  const {owner} = await postMarker();

  const fieldNames = new Set(
    readDriveFiles(owner).flatMap(file =>
      Object.keys(JSON.parse(file.content)),
    ),
  );

  expect([...fieldNames]).toEqual(['formatVersion', 'iv', 'ciphertext']);
});
