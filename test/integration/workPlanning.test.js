import {describe, expect, it} from 'vitest';
import {
  addToDate,
  getDateInZone,
  getPeriod,
  resolveTimeRange,
} from '../../src/domain/calendarDates';
import {selectLeave, selectShifts} from '../../src/stores/work/selectors';
import {setUpBackend} from '../support/backend';
import {commitPost} from '../support/posts';
import {
  ZONE,
  commitApprovedLeave,
  commitLeaveRequest,
  commitShifts,
  commitTeam,
} from '../support/work';

const {createOrgPhones} = setUpBackend();

const WEEK = getPeriod(
  addToDate(getDateInZone(Date.now()), {weeks: 4}),
  'week',
);
const TUESDAY = addToDate(WEEK.startDate, {days: 1});
const THURSDAY = addToDate(WEEK.startDate, {days: 3});

const listInbox = phone => phone.org.notifications.store.getState().entries;

describe('leave', () => {
  it('rejects a request that overlaps approved leave', async () => {
    const [admin, member] = await createOrgPhones('Ada', 'Ben');
    await commitApprovedLeave(admin, member, WEEK);
    await member.org.synchronize();

    await expect(
      commitLeaveRequest(member, {startDate: TUESDAY}),
    ).rejects.toMatchObject({code: 'leave_overlap'});
  });

  it("rejects an approval that overlaps one which the admin's phone had missed", async () => {
    const [owner, admin, member] = await createOrgPhones('Ada', 'Ben', 'Cleo');
    await owner.org.admin.setRole(admin.userId, 'admin');
    const request = await commitLeaveRequest(member, {startDate: TUESDAY});
    await admin.org.synchronize();
    admin.client.realtime.stop();
    await commitApprovedLeave(owner, member, WEEK);

    await expect(
      admin.org.work.decideLeave(request, {status: 'approved'}),
    ).rejects.toMatchObject({
      code: 'leave_overlap',
    });
  });

  it("approves a member's two separate requests in quick succession", async () => {
    const [admin, member] = await createOrgPhones('Ada', 'Ben');
    const requests = await Promise.all(
      [TUESDAY, THURSDAY].map(startDate =>
        commitLeaveRequest(member, {startDate}),
      ),
    );

    await Promise.all(
      requests.map(request =>
        admin.org.work.decideLeave(request, {status: 'approved'}),
      ),
    );

    await expect
      .poll(() => selectLeave(member.org.records))
      .toMatchObject(
        requests.map(({id}) => ({
          id,
          status: 'approved',
          decidedBy: admin.userId,
        })),
      );
  });

  it("never sends sick leave to another member's phone", async () => {
    const [admin, requester, colleague] = await createOrgPhones(
      'Ada',
      'Ben',
      'Cleo',
    );
    const receivedPayloads = [];
    colleague.client.realtime.subscribe('record.changed', payload =>
      receivedPayloads.push(payload),
    );
    colleague.interceptRequest = async (config, sendRequest) => {
      const response = await sendRequest();
      receivedPayloads.push(response.data);
      return response;
    };

    const request = await commitApprovedLeave(admin, requester, {
      type: 'sick',
      startDate: TUESDAY,
      reason: 'Migraine',
    });
    const post = await commitPost(requester, 'Back soon');
    await colleague.org.synchronize();
    await colleague.org.records.loadAllPages({
      type: 'leave_request',
      authorId: requester.userId,
    });

    expect(JSON.stringify(receivedPayloads)).toContain(post.id);
    expect(JSON.stringify(receivedPayloads)).not.toContain(request.id);
  });

  it('rejects an edit of a request that was approved meanwhile', async () => {
    const [admin] = await createOrgPhones('Ada');
    const request = await commitApprovedLeave(admin, admin, WEEK);

    await expect(
      admin.org.work.saveLeaveRequest({...request, startDate: TUESDAY}),
    ).rejects.toMatchObject({code: 'leave_not_pending'});
  });

  it('notifies admins of a request', async () => {
    const [admin, member] = await createOrgPhones('Ada', 'Ben');

    const {id} = await commitLeaveRequest(member, WEEK);

    await expect
      .poll(() => listInbox(admin))
      .toMatchObject([{route: {name: 'LeaveDetail', params: {requestId: id}}}]);
  });

  it('notifies the requester of a decision', async () => {
    const [admin, member] = await createOrgPhones('Ada', 'Ben');

    const {id} = await commitApprovedLeave(admin, member, WEEK);

    await expect
      .poll(() => listInbox(member))
      .toMatchObject([
        {recordType: 'leave_decision', route: {params: {requestId: id}}},
      ]);
  });
});

describe('shifts', () => {
  it('notifies a member once for all the shifts of a copied week', async () => {
    const [admin, member] = await createOrgPhones('Ada', 'Ben');
    const team = await commitTeam(admin, [member]);
    await commitShifts(
      admin,
      team,
      [TUESDAY, THURSDAY].map(date => ({phone: member, date})),
    );
    const nextWeek = getPeriod(addToDate(TUESDAY, {weeks: 1}), 'week');

    await admin.org.work.addShifts(
      await admin.org.work.prepareWeekCopy(team, nextWeek),
    );

    await expect.poll(() => selectShifts(member.org.records)).toHaveLength(4);
    await expect
      .poll(() => listInbox(member))
      .toMatchObject([{values: {count: 2}}, {values: {count: 2}}]);
  });

  it('notifies both members when a shift is reassigned', async () => {
    const [admin, member, colleague] = await createOrgPhones(
      'Ada',
      'Ben',
      'Cleo',
    );
    const team = await commitTeam(admin, [member, colleague]);
    await commitShifts(admin, team, [{phone: member, date: TUESDAY}]);
    const [shift] = selectShifts(admin.org.records);

    await admin.org.work.replaceShift(shift, [
      {...shift, id: undefined, userId: colleague.userId},
    ]);

    await expect
      .poll(() => listInbox(member))
      .toMatchObject([{isDeletion: true}]);
    await expect
      .poll(() => listInbox(colleague))
      .toMatchObject([{values: {count: 1}}]);
  });

  it.each(['id', 'teamId'])(
    'rejects a reassignment after the record of its %s is deleted',
    async field => {
      const [admin, member] = await createOrgPhones('Ada', 'Ben');
      await commitShifts(admin, await commitTeam(admin, [admin, member]), [
        {phone: member, date: TUESDAY},
      ]);
      const [shift] = selectShifts(admin.org.records);
      await admin.org.records.deleteRecord(shift[field]);

      await expect(
        admin.org.work.replaceShift(shift, [
          {...shift, id: undefined, userId: admin.userId},
        ]),
      ).rejects.toMatchObject({code: 'not_found'});
    },
  );

  it("finds a conflict with another team's shift and with leave", async () => {
    const [admin, member] = await createOrgPhones('Ada', 'Ben');
    await commitShifts(admin, await commitTeam(admin, [member]), [
      {phone: member, date: TUESDAY},
    ]);
    await commitApprovedLeave(admin, member, {startDate: THURSDAY});
    const otherTeam = await commitTeam(admin, [member], 'Day desk');
    const drafts = [TUESDAY, THURSDAY].map(date => ({
      ...resolveTimeRange({
        date,
        startTime: '16:00',
        endTime: '20:00',
        zone: ZONE,
      }),
      teamId: otherTeam.id,
      userId: member.userId,
      zone: ZONE,
    }));

    expect(await admin.org.work.checkShiftConflicts(drafts)).toMatchObject({
      conflicts: [{kind: 'overlap'}, {kind: 'leave'}],
      isComplete: true,
    });
  });
});
