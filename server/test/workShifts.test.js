import {expect, it} from 'vitest';
import {listHistoryEntries} from './support/adminRequests.js';
import {buildRecord, buildUpdate} from './support/factories.js';
import {createRecord, deleteRecord, putRecord} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';
import {getDateFromToday, listReadableIds} from './support/work.js';

const {createOrgFixture, createUser} = setUpServer();

const createShiftFixture = async () => {
  const {org, owner, member} = await createOrgFixture();
  const team = await createRecord(org, owner, {type: 'team'});
  const buildShift = assignee =>
    buildRecord(org, assignee, {
      type: 'shift',
      parentId: team.id,
      effectiveAt: getDateFromToday(1),
    });
  const shift = buildShift(member);
  assertSuccess(await putRecord(owner, shift));
  return {org, owner, member, shift, buildShift};
};

it('lets a member read shifts', async () => {
  const {org, member, shift} = await createShiftFixture();

  expect(await listReadableIds(member, org, [shift])).toEqual([shift.id]);
});

it.each([
  ['adds', ({member, buildShift}) => putRecord(member, buildShift(member))],
  ['edits', ({member, shift}) => putRecord(member, buildUpdate(shift))],
  ['deletes', ({member, shift}) => deleteRecord(member, shift)],
])('rejects a member who %s their own shift', async (_, sendRequest) => {
  expect((await sendRequest(await createShiftFixture())).status).toBe(403);
});

it('rejects a shift for a user outside the organisation', async () => {
  const {owner, buildShift} = await createShiftFixture();

  expect((await putRecord(owner, buildShift(await createUser()))).status).toBe(
    403,
  );
});

it("logs an admin's consecutive additions to a team as one entry", async () => {
  const {org, owner, member, buildShift} = await createShiftFixture();

  assertSuccess(await putRecord(owner, buildShift(member)));
  assertSuccess(await putRecord(owner, buildShift(owner)));

  expect(await listHistoryEntries(owner, org, 'shift.created')).toMatchObject([
    {details: {shiftCount: 3, userIds: [member.id, owner.id]}},
  ]);
});

it('logs an edit and a deletion separately', async () => {
  const {org, owner, shift} = await createShiftFixture();

  assertSuccess(await putRecord(owner, buildUpdate(shift)));
  assertSuccess(await deleteRecord(owner, shift));

  expect(
    await listHistoryEntries(owner, org, 'shift.updated,shift.deleted'),
  ).toMatchObject([{action: 'shift.deleted'}, {action: 'shift.updated'}]);
});
