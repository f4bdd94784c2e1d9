import {describe, expect, it} from 'vitest';
import {listHistoryEntries} from './support/adminRequests.js';
import {buildRecord, buildUpdate} from './support/factories.js';
import {
  createRecord,
  deleteRecord,
  listSortedStatuses,
  putRecord,
} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';
import {getDateFromToday, listReadableIds} from './support/work.js';

const {addMember, createOrgFixture, createUser} = setUpServer();

const CHECK_IN = {type: 'attendance', effectiveAt: getDateFromToday(0)};

const createEntryFixture = async () => {
  const fixture = await createOrgFixture();
  const {org, member} = fixture;
  const entry = await createRecord(org, member, CHECK_IN);
  const correction = buildRecord(org, member, {
    type: 'attendance_correction',
    parentId: entry.id,
  });
  return {...fixture, entry, correction};
};

describe('checking in', () => {
  it('commits one of two concurrent check-ins for a day', async () => {
    const {org, member} = await createOrgFixture();

    const responses = await Promise.all([
      putRecord(member, buildRecord(org, member, CHECK_IN)),
      putRecord(member, buildRecord(org, member, CHECK_IN)),
    ]);

    expect(listSortedStatuses(responses)).toEqual([200, 409]);
  });

  it.each([
    [
      'another spelling of the date',
      CHECK_IN.effectiveAt.replace('.000', ''),
      400,
    ],
    ['a time of day', CHECK_IN.effectiveAt.replace('T00', 'T09'), 400],
    ['no date', null, 400],
    ['a date that no zone has reached', getDateFromToday(3), 400],
    ['a date two months ago', getDateFromToday(-60), 400],
    ['a date queued offline for a week', getDateFromToday(-7), 200],
  ])('answers %s (%s) with %i', async (_, effectiveAt, expectedStatus) => {
    const {org, member} = await createOrgFixture();

    const response = await putRecord(
      member,
      buildRecord(org, member, {...CHECK_IN, effectiveAt}),
    );

    expect(response.status).toBe(expectedStatus);
  });

  it("rejects a check-in in another member's name", async () => {
    const {org, owner, member} = await createOrgFixture();

    expect(
      (await putRecord(member, buildRecord(org, owner, CHECK_IN))).status,
    ).toBe(403);
  });

  it("rejects an admin's entry for a user outside the organisation", async () => {
    const {org, owner} = await createOrgFixture();

    expect(
      (await putRecord(owner, buildRecord(org, await createUser(), CHECK_IN)))
        .status,
    ).toBe(403);
  });
});

describe('an entry', () => {
  it('accepts no update after the check-out', async () => {
    const {member, entry} = await createEntryFixture();
    const checkOut = buildUpdate(entry);
    assertSuccess(await putRecord(member, checkOut));

    expect(await putRecord(member, buildUpdate(checkOut))).toMatchObject({
      status: 409,
      body: {code: 'already_checked_out'},
    });
  });

  it('cannot be deleted by its member', async () => {
    const {member, entry} = await createEntryFixture();

    expect((await deleteRecord(member, entry)).status).toBe(403);
  });

  it('cannot be corrected by its member', async () => {
    const {member, correction} = await createEntryFixture();

    expect((await putRecord(member, correction)).status).toBe(403);
  });

  it.each([
    ['update', (user, record) => putRecord(user, buildUpdate(record))],
    ['deletion', deleteRecord],
  ])("refuses its member's %s of a correction", async (_, sendRequest) => {
    const {owner, member, correction} = await createEntryFixture();
    assertSuccess(await putRecord(owner, correction));

    expect((await sendRequest(member, correction)).status).toBe(403);
  });

  it("logs an admin's correction", async () => {
    const {org, owner, member, entry, correction} = await createEntryFixture();

    assertSuccess(await putRecord(owner, correction));

    expect(
      await listHistoryEntries(owner, org, 'attendance.corrected'),
    ).toMatchObject([
      {actorId: owner.id, targetRef: entry.id, details: {authorId: member.id}},
    ]);
  });

  it("logs an admin's deletion of their own", async () => {
    const {org, owner} = await createOrgFixture();

    assertSuccess(
      await deleteRecord(owner, await createRecord(org, owner, CHECK_IN)),
    );

    expect(
      await listHistoryEntries(owner, org, 'attendance.deleted'),
    ).toHaveLength(1);
  });

  it('is readable by its member and admins only', async () => {
    const {org, owner, member, entry, correction} = await createEntryFixture();
    const colleague = await addMember(org, owner);
    assertSuccess(await putRecord(owner, correction));
    const writes = [entry, correction];

    expect(await listReadableIds(member, org, writes)).toHaveLength(2);
    expect(await listReadableIds(owner, org, writes)).toHaveLength(2);
    expect(await listReadableIds(colleague, org, writes)).toEqual([]);
  });
});
