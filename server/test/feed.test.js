import {describe, expect, it} from 'vitest';
import {buildRecord, buildUpdate} from './support/factories.js';
import {
  createRecord,
  deleteRecord,
  listRecords,
  putRecord,
} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {addMember, createOrgFixture, updateOrgRow} = setUpServer();

const createPostFixture = async () => {
  const fixture = await createOrgFixture();
  const post = await createRecord(fixture.org, fixture.owner);
  return {...fixture, parentId: post.id};
};

describe.each(['comment', 'reaction', 'poll_vote'])('a %s', type => {
  it('cannot be changed by an admin', async () => {
    const {org, owner, member, parentId} = await createPostFixture();
    const record = await createRecord(org, member, {type, parentId});

    expect((await putRecord(owner, buildUpdate(record))).status).toBe(403);
  });

  it('cannot be deleted by another member', async () => {
    const {org, owner, member, parentId} = await createPostFixture();
    const record = await createRecord(org, owner, {type, parentId});

    expect((await deleteRecord(member, record)).status).toBe(403);
  });

  it('is rejected while the organisation is paused', async () => {
    const {org, member, parentId} = await createPostFixture();
    await updateOrgRow(org, {isPaused: true});

    const response = await putRecord(
      member,
      buildRecord(org, member, {type, parentId}),
    );

    expect(response.body.code).toBe('org_paused');
  });
});

it.each(['reaction', 'poll_vote'])(
  'keeps one %s when two phones of a member write at once',
  async type => {
    const {org, member, parentId} = await createPostFixture();

    await Promise.all([
      createRecord(org, member, {type, parentId}),
      createRecord(org, member, {type, parentId}),
    ]);

    expect((await listRecords(member, org, {type})).body.records).toHaveLength(
      1,
    );
  },
);

it("lets an admin remove a member's comment", async () => {
  const {org, owner, member, parentId} = await createPostFixture();
  const comment = await createRecord(org, member, {type: 'comment', parentId});

  expect((await deleteRecord(owner, comment)).body.isDeleted).toBe(true);
});

describe('an announcement', () => {
  const type = 'announcement';

  it('cannot be pinned by a member', async () => {
    const {org, member, parentId} = await createPostFixture();

    expect(
      (await putRecord(member, buildRecord(org, member, {type, parentId})))
        .status,
    ).toBe(403);
  });

  it('cannot be unpinned by a member', async () => {
    const {org, owner, member, parentId} = await createPostFixture();
    const announcement = await createRecord(org, owner, {type, parentId});

    expect((await deleteRecord(member, announcement)).status).toBe(403);
  });

  it('shows an acknowledgement to admins but not to other members', async () => {
    const {org, owner, member, parentId} = await createPostFixture();
    const otherMember = await addMember(org, owner);
    const announcement = await createRecord(org, owner, {type, parentId});
    const query = {type: 'acknowledgement', parentId: announcement.id};

    await createRecord(org, member, query);

    expect((await listRecords(owner, org, query)).body.records).toHaveLength(1);
    expect((await listRecords(otherMember, org, query)).body.records).toEqual(
      [],
    );
  });
});
