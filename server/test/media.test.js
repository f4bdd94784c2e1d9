import {randomBytes} from 'node:crypto';
import {truncateSync} from 'node:fs';
import {Readable} from 'node:stream';
import {expect, it} from 'vitest';
import {media} from '../src/db/schema/records.js';
import {uploadMedia as storeUpload} from '../src/modules/media/service.js';
import {getDriveFilePath} from './support/drive.js';
import {buildRecord} from './support/factories.js';
import {
  createRecord,
  deleteRecord,
  putRecord,
  uploadMedia,
} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createUser, createOrgFixture} = setUpServer();

const RESUMABLE_BYTES = 5_000_000;

const postMedia = async (org, author, content = randomBytes(1000)) => {
  const {mediaRef} = (await uploadMedia(author, org, content)).body;
  return {
    mediaPath: `/media/${mediaRef}`,
    post: await createRecord(org, author, {mediaRefs: [mediaRef]}),
  };
};

it.each([1000, RESUMABLE_BYTES])(
  'returns %i uploaded bytes unchanged',
  async byteCount => {
    const {org, owner, member} = await createOrgFixture();
    const content = randomBytes(byteCount);

    const {mediaPath} = await postMedia(org, member, content);

    expect(
      (await owner.sendRequest('GET', mediaPath)).body.equals(content),
    ).toBe(true);
  },
);

it("resumes an upload after Drive's answer to a chunk is lost", async () => {
  const {org, owner, member} = await createOrgFixture();
  const content = randomBytes(RESUMABLE_BYTES);
  backend.google.faults.setSwitches(owner.email, {
    failures: [{status: 503, operation: 'chunk', isAfterApply: true}],
  });

  const {mediaPath} = await postMedia(org, member, content);

  expect((await owner.sendRequest('GET', mediaPath)).body.equals(content)).toBe(
    true,
  );
});

it('reads the whole body of a repeated upload', async () => {
  const {org, member} = await createOrgFixture();
  const content = randomBytes(1000);
  const {mediaRef} = (await uploadMedia(member, org, content)).body;
  const stream = Readable.from([content]);

  await storeUpload(backend.context, member.id, {
    orgId: org.id,
    mediaRef,
    byteLength: content.length,
    stream,
  });

  expect(stream.readableEnded).toBe(true);
});

it('reports a truncated drive file as missing', async () => {
  const {org, member} = await createOrgFixture();
  const {mediaPath, post} = await postMedia(org, member);
  truncateSync(await getDriveFilePath(backend, media, post.mediaRefs[0]), 500);

  expect((await member.sendRequest('GET', mediaPath)).body.code).toBe(
    'file_missing',
  );
});

it('hides media from an outsider', async () => {
  const {org, member} = await createOrgFixture();
  const {mediaPath} = await postMedia(org, member);

  expect(
    (await (await createUser()).sendRequest('GET', mediaPath)).status,
  ).toBe(404);
});

it('deletes media with its record', async () => {
  const {org, member} = await createOrgFixture();
  const {mediaPath, post} = await postMedia(org, member);

  await deleteRecord(member, post);

  expect((await member.sendRequest('GET', mediaPath)).status).toBe(404);
});

it("refuses to attach another member's upload", async () => {
  const {org, owner, member} = await createOrgFixture();
  const {mediaRef} = (await uploadMedia(member, org, randomBytes(100))).body;

  expect(
    (await putRecord(owner, buildRecord(org, owner, {mediaRefs: [mediaRef]})))
      .body.code,
  ).toBe('media_missing');
});

it.each([
  [99, 400],
  [101, 400],
  [134 * 1024 * 1024, 413],
])(
  'answers a 100-byte file declared as %i bytes with status %i',
  async (byteLength, expectedStatus) => {
    const {org, member} = await createOrgFixture();

    expect(
      (await uploadMedia(member, org, randomBytes(100), {byteLength})).status,
    ).toBe(expectedStatus);
  },
);
