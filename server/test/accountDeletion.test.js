import {randomBytes, randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {users} from '../src/db/schema/accounts.js';
import {records} from '../src/db/schema/records.js';
import {deleteDueAccounts} from '../src/modules/me/deletionJob.js';
import {RECORD_CASES} from './permissions/recordTypes.js';
import {findUserRow, readRefreshToken} from './support/accounts.js';
import {
  recreateOrg,
  removeMember,
  requestDeletion,
} from './support/adminRequests.js';
import {buildOrgCreation, buildRecord} from './support/factories.js';
import {
  createRecord,
  getUser,
  listRecords,
  putRecord,
  uploadMedia,
} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const server = setUpServer();
const {backend, createOrgFixture, createUser} = server;

/** Requests deletion and backdates the request by `dayCount` days. */
const requestAgedDeletion = async (user, {dayCount = 7, orgs} = {}) => {
  assertSuccess(await requestDeletion(user, orgs));
  await backend.context.db
    .update(users)
    .set({
      deletionRequestedAt: sql`now() - make_interval(days => ${dayCount}, secs => 1)`,
    })
    .where(eq(users.id, user.id));
};

const deleteAccount = async (user, options) => {
  await requestAgedDeletion(user, options);
  await deleteDueAccounts(backend.context);
};

describe('a deletion request', () => {
  it('is not carried out before 7 days', async () => {
    const user = await createUser();

    await deleteAccount(user, {dayCount: 6});

    expect((await getUser(user)).status).toBe(200);
  });

  it('can be cancelled before it is due', async () => {
    const user = await createUser();
    await requestAgedDeletion(user, {dayCount: 6});

    expect(
      (await user.sendRequest('DELETE', '/me/deletion')).body
        .deletionRequestedAt,
    ).toBeNull();
  });

  it('cannot be cancelled once it is due', async () => {
    const user = await createUser();
    await requestAgedDeletion(user);

    expect((await user.sendRequest('DELETE', '/me/deletion')).body.code).toBe(
      'account_deletion_started',
    );
  });

  it('keeps its date when it is repeated', async () => {
    const user = await createUser();
    await requestAgedDeletion(user, {dayCount: 3});
    const {deletionRequestedAt} = (await getUser(user)).body;

    expect((await requestDeletion(user)).body).toMatchObject({
      deletionRequestedAt,
    });
  });

  it('is accepted from a member of a paused organisation', async () => {
    const {member} = await createOrgFixture({isPaused: true});

    expect((await requestDeletion(member)).status).toBe(200);
  });

  it('prevents the creation of an organisation', async () => {
    const user = await createUser();
    await requestDeletion(user);

    expect(
      (await user.sendRequest('POST', '/orgs', buildOrgCreation())).body.code,
    ).toBe('account_deletion_pending');
  });

  it('prevents the replacement of an organisation', async () => {
    const {org, owner} = await createOrgFixture();
    await requestDeletion(owner, [org]);

    expect((await recreateOrg({org, owner})).body.code).toBe(
      'account_deletion_pending',
    );
  });
});

describe('the deletion job', () => {
  it('deletes the account and ends its sessions', async () => {
    const {member} = await createOrgFixture();

    await deleteAccount(member);

    expect(await findUserRow(backend, member)).toBeUndefined();
    expect((await getUser(member)).status).toBe(401);
  });

  it("deletes the drive files of the member's profile, posts and media", async () => {
    const {org, member} = await createOrgFixture();
    const {mediaRef} = assertSuccess(
      await uploadMedia(member, org, randomBytes(100)),
    );
    await createRecord(org, member, {mediaRefs: [mediaRef]});
    await uploadMedia(member, org, randomBytes(100));

    await deleteAccount(member);
    await backend.context.fileCleaner.deleteDueFiles();

    // The owner's profile remains.
    expect(backend.google.fileStore.listFiles(org.driveFolderId)).toHaveLength(
      1,
    );
  });

  const isDeletedWithAuthor = async type => {
    const fixture = await createOrgFixture();
    const author = fixture.member;
    const fields = await RECORD_CASES[type].arrangeFields({
      ...fixture,
      server,
      author,
    });
    const {id} = await createRecord(fixture.org, author, {type, ...fields});
    await deleteAccount(author);
    const [row] = await backend.context.db
      .select()
      .from(records)
      .where(eq(records.id, id));
    return row.isDeleted;
  };

  it.each([
    'comment',
    'message',
    'reaction',
    'poll_vote',
    'acknowledgement',
    'rsvp',
    'gallery_item',
    'photo_submission',
  ])("deletes the member's %s", async type => {
    expect(await isDeletedWithAuthor(type)).toBe(true);
  });

  it.each([
    'attendance',
    'leave_request',
    'event',
    'game_result',
    'report_note',
  ])("keeps the member's %s", async type => {
    expect(await isDeletedWithAuthor(type)).toBe(false);
  });

  it('deletes posts in an organisation that the member has left', async () => {
    const {org, owner, member} = await createOrgFixture();
    await createRecord(org, member);
    await removeMember(member, org, member);

    await deleteAccount(member);

    expect(
      (await listRecords(owner, org, {type: 'post'})).body.records,
    ).toEqual([]);
  });

  it('retires the key that the member held', async () => {
    const {org, owner, member} = await createOrgFixture();

    await deleteAccount(member);

    expect((await putRecord(owner, buildRecord(org, owner))).body.code).toBe(
      'stale_key',
    );
  });

  it("deletes an owner's organisation and folder, then revokes the grant", async () => {
    const {org, owner, member} = await createOrgFixture();
    const refreshToken = await readRefreshToken(backend, owner);

    await deleteAccount(owner, {orgs: [org]});

    expect((await member.sendRequest('GET', '/orgs')).body.orgs).toEqual([]);
    expect(backend.google.fileStore.listFolders(owner.email)).toEqual([]);
    expect(backend.google.grants.verifyToken(refreshToken)).toBeNull();
  });

  it('keeps the grant until a later run has deleted the folder', async () => {
    const {org, owner} = await createOrgFixture();
    backend.google.faults.setSwitches(owner.email, {
      failures: Array(4).fill({status: 503, operation: 'delete'}),
    });
    await deleteAccount(owner, {orgs: [org]});
    expect(
      backend.google.grants.verifyToken(await readRefreshToken(backend, owner)),
    ).not.toBeNull();

    await deleteDueAccounts(backend.context);

    expect(backend.google.fileStore.listFolders(owner.email)).toEqual([]);
    expect(await findUserRow(backend, owner)).toBeUndefined();
  });
});

describe("a user's status", () => {
  const getIsDeleted = async ({id}) =>
    assertSuccess(await server.sendRequest('GET', `/users/${id}/status`))
      .isDeleted;

  it.each([
    [false, 6],
    [true, 7],
  ])(
    'has isDeleted %s %i days after the request',
    async (isDeleted, dayCount) => {
      const user = await createUser();

      await deleteAccount(user, {dayCount});

      expect(await getIsDeleted(user)).toBe(isDeleted);
    },
  );

  it('has isDeleted false for an unknown id', async () => {
    expect(await getIsDeleted({id: randomUUID()})).toBe(false);
  });
});
