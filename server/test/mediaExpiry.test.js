import {randomBytes} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {media} from '../src/db/schema/records.js';
import {HOUR_MS} from '../src/durations.js';
import {expireUnattachedMedia} from '../src/modules/media/attachments.js';
import {failRowChanges} from './support/database.js';
import {createRecord, uploadMedia} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const {backend, createOrgFixture} = setUpServer({
  environment: {LOG_LEVEL: 'error'},
});

const uploadAgedMedia = async ({org, member}, hourCount) => {
  const {mediaRef} = assertSuccess(
    await uploadMedia(member, org, randomBytes(100)),
  );
  await backend.context.db
    .update(media)
    .set({createdAt: new Date(Date.now() - hourCount * HOUR_MS)})
    .where(eq(media.id, mediaRef));
  return mediaRef;
};

const getStatusAfterJob = async ({member}, mediaRef) => {
  await expireUnattachedMedia(backend.context);
  return (await member.sendRequest('GET', `/media/${mediaRef}`)).status;
};

it.each([
  [23, 200],
  [25, 404],
])(
  'answers an unattached upload of %i hours ago with %i',
  async (hourCount, expectedStatus) => {
    const fixture = await createOrgFixture();
    const mediaRef = await uploadAgedMedia(fixture, hourCount);

    expect(await getStatusAfterJob(fixture, mediaRef)).toBe(expectedStatus);
  },
);

it('keeps an attached upload', async () => {
  const fixture = await createOrgFixture();
  const mediaRef = await uploadAgedMedia(fixture, 25);
  await createRecord(fixture.org, fixture.member, {mediaRefs: [mediaRef]});

  expect(await getStatusAfterJob(fixture, mediaRef)).toBe(200);
});

it("continues after one organisation's deletion fails", async () => {
  const failing = await createOrgFixture();
  const other = await createOrgFixture();
  await uploadAgedMedia(failing, 25);
  const mediaRef = await uploadAgedMedia(other, 25);
  await failRowChanges(backend, {
    tableName: 'media',
    operation: 'delete',
    condition: `old.org_id = '${failing.org.id}'`,
  });

  expect(await getStatusAfterJob(other, mediaRef)).toBe(404);
});
