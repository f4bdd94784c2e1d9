import {readFile} from 'node:fs/promises';
import {
  addToDate,
  getDateInZone,
  getPeriod,
  parseDate,
} from '../src/domain/calendarDates';
import {
  selectAttendance,
  selectLeave,
  selectShifts,
} from '../src/stores/work/selectors';
import {
  ZONE,
  commitApprovedLeave,
  commitAttendance,
  commitLeaveRequest,
  commitShifts,
  commitTeam,
} from '../test/support/work';
import {expect, test} from './support/fixtures';
import {confirmDialog, getButton, pickDateTime} from './support/flows';
import {fillLeaveForm, openHistory, openWorkScreen} from './support/workFlows';

const TODAY = getDateInZone(Date.now(), ZONE);
const PAST_DATE = addToDate(TODAY, {days: -2});
const NEXT_WEEK = getPeriod(addToDate(TODAY, {weeks: 1}), 'week');
const LAST_MONTH = getPeriod(addToDate(TODAY, {months: -1}), 'month');

test.describe('leave', () => {
  test('acceptance 10: an approved request shows its status and appears in History', async ({
    openAs,
    createOrgPhones,
  }) => {
    const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
    const memberPage = await openAs(member.account);
    await openWorkScreen(memberPage, /^Leave/);
    await fillLeaveForm(memberPage, NEXT_WEEK);
    await getButton(memberPage, 'Send request').click();
    await expect(getButton(memberPage, /5 days Pending/)).toBeVisible();

    const adminPage = await openAs(admin.account);
    await openWorkScreen(adminPage, /^Requests to approve From Ben/);
    await getButton(adminPage, 'Approve').click();

    await expect(getButton(memberPage, /5 days Approved/)).toBeVisible();
    await getButton(adminPage, 'Back').click();
    await openHistory(adminPage);
    await expect(
      getButton(adminPage, /You approved Ben Okri’s leave Annual/),
    ).toBeVisible();
  });

  test('an admin sees the clashes and declines with a note', async ({
    openAs,
    createOrgPhones,
  }) => {
    const [admin, member, colleague] = await createOrgPhones(
      'Ada Byron',
      'Ben Okri',
      'Cleo Laine',
    );
    await commitShifts(admin, await commitTeam(admin, [member]), [
      {phone: member, date: NEXT_WEEK.startDate},
    ]);
    await commitApprovedLeave(admin, colleague, NEXT_WEEK);
    await commitLeaveRequest(member, NEXT_WEEK);
    const page = await openAs(admin.account);
    await openWorkScreen(page, /^Leave/);
    await expect(page.getByRole('article')).toContainText(
      /Shift on .*09:00–17:00.*Also off: Cleo/,
    );

    await getButton(page, 'Add a note').click();
    await page.getByLabel('Note with your decision').fill('Launch week');
    await getButton(page, 'Decline').click();
    await confirmDialog(page, 'Decline');

    await expect
      .poll(() => selectLeave(member.org.records))
      .toMatchObject([
        {status: 'rejected', decision: {data: {note: 'Launch week'}}},
      ]);
  });

  test('dates are blocked by approved leave until it is cancelled', async ({
    openAs,
    createOrgPhones,
  }) => {
    const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
    await commitApprovedLeave(admin, member, NEXT_WEEK);
    const page = await openAs(member.account);
    await openWorkScreen(page, /^Leave/);
    await fillLeaveForm(page, NEXT_WEEK);
    await expect(
      page.getByText('Overlaps leave already approved'),
    ).toBeVisible();
    await expect(getButton(page, 'Send request')).toBeDisabled();

    await getButton(page, 'Close').click();
    await confirmDialog(page, 'Discard');
    await getButton(page, /Approved/).click();
    await getButton(page, 'Cancel leave').click();
    await confirmDialog(page, 'Cancel leave');
    await getButton(page, 'Back').click();
    await fillLeaveForm(page, NEXT_WEEK);

    await expect(getButton(page, 'Send request')).toBeEnabled();
  });

  for (const timezoneId of ['America/Toronto', 'Pacific/Auckland']) {
    test.describe(`in ${timezoneId}`, () => {
      test.use({timezoneId});

      test('18 May is stored and shown as 18 May', async ({
        openAs,
        createOrgPhones,
      }) => {
        const [admin] = await createOrgPhones('Ada Byron');
        const period = {startDate: '2027-05-18', endDate: '2027-05-18'};
        const page = await openAs(admin.account);
        await openWorkScreen(page, /^Leave/);

        await fillLeaveForm(page, period);
        await getButton(page, 'Send request').click();

        await expect(getButton(page, /^Tue 18 May.*Pending/)).toBeVisible();
        await expect
          .poll(() => selectLeave(admin.org.records))
          .toMatchObject([period]);
      });
    });
  }
});

test.describe('attendance', () => {
  test("a phone with a slow clock checks in and out at the server's time", async ({
    openAs,
    createOrgPhones,
  }) => {
    const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
    const page = await openAs(member.account);
    await page.evaluate(offsetMs => {
      const getTimeMs = Date.now;
      Date.now = () => getTimeMs() - offsetMs;
    }, 45 * 60_000);

    await openWorkScreen(page, 'Check in');
    await expect(page.getByRole('timer')).toHaveText(/^0:\d\d:\d\d$/);
    await getButton(page, 'Check out').click();
    await confirmDialog(page, 'Check out');

    await expect(page.getByText('Done for today')).toBeVisible();
    await expect
      .poll(() => selectAttendance(admin.org.records))
      .toMatchObject([{checkOutAt: expect.any(String), flags: []}]);
  });

  test('a member adds a forgotten check-out', async ({
    openAs,
    createOrgPhones,
  }) => {
    const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
    await commitAttendance(member, {date: PAST_DATE, startTime: '09:00'});
    const page = await openAs(member.account);

    await openWorkScreen(page, 'Add check-out time');
    await pickDateTime(page, 'Check-out', '16:30');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Check in')).toBeVisible();
    await expect
      .poll(() => selectAttendance(admin.org.records))
      .toMatchObject([{minuteCount: 450, flags: ['offline', 'manual']}]);
  });

  test("an admin's correction reaches the export and History", async ({
    openAs,
    createOrgPhones,
  }) => {
    const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
    const date = LAST_MONTH.endDate;
    await commitAttendance(member, {
      date,
      startTime: '09:20',
      endTime: '17:00',
    });
    const page = await openAs(admin.account);
    await openWorkScreen(page, /^Who’s in today/);
    await getButton(page, /^Ben Okri/).click();
    await getButton(page, 'Previous month').click();

    await getButton(page, /09:20–17:00/).click();
    await getButton(page, 'Correct times').click();
    await pickDateTime(page, 'Check-in', '08:30');
    await getButton(page, 'Save').click();
    await expect(getButton(page, /08:30–17:00 Corrected 8h 30m/)).toBeVisible();

    await getButton(page, 'Back').click();
    const download = page.waitForEvent('download');
    await getButton(page, 'Export').click();
    await getButton(page, parseDate(date).toFormat('LLLL yyyy')).click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      `${date} 08:30:00,${date} 17:00:00,${ZONE},8.5,510,,Corrected`,
    );
    await getButton(page, 'Back').click();
    await openHistory(page);
    await expect(
      getButton(page, /You corrected Ben Okri’s attendance/),
    ).toContainText(/09:20–17:00.*08:30–17:00/);
  });
});

test.describe('schedule', () => {
  test('an admin assigns a night shift to two members and copies the week', async ({
    openAs,
    createOrgPhones,
  }) => {
    const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
    await commitTeam(admin, [admin, member]);
    await commitApprovedLeave(admin, member, {
      startDate: addToDate(TODAY, {weeks: 1}),
    });
    const page = await openAs(admin.account);
    await openWorkScreen(page, /^Schedule/);

    await getButton(page, 'Add shift').click();
    await pickDateTime(page, 'Starts', '22:00');
    await pickDateTime(page, 'Ends', '06:00');
    await getButton(page, 'Select all').click();
    await getButton(page, 'Save 2 shifts').click();
    await getButton(page, 'Next week').click();
    await getButton(page, 'Copy last week').click();
    await expect(page.getByRole('alertdialog')).toContainText(
      'Ben Okri is on leave',
    );
    await confirmDialog(page, 'Copy');

    await expect(
      getButton(page, /^Ben Okri, .*22:00–06:00, On leave/),
    ).toBeVisible();
    await expect.poll(() => selectShifts(member.org.records)).toHaveLength(4);
  });

  test('an admin edits and deletes a shift from the list of a narrow screen', async ({
    openAs,
    createOrgPhones,
  }) => {
    const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
    await commitShifts(admin, await commitTeam(admin, [member]), [
      {phone: member, date: TODAY},
    ]);
    const page = await openAs(admin.account);
    await page.setViewportSize({width: 320, height: 568});
    await openWorkScreen(page, /^Schedule/);

    await getButton(page, '09:00–17:00 Ben Okri 8h').click();
    await pickDateTime(page, 'Ends', '13:00');
    await getButton(page, 'Save shift').click();
    await expect
      .poll(() => selectShifts(member.org.records))
      .toMatchObject([{minuteCount: 240}]);
    await getButton(page, '09:00–13:00 Ben Okri 4h').click();
    await getButton(page, 'Delete shift').click();
    await confirmDialog(page, 'Delete');

    await expect(page.getByText('No shifts this week')).toBeVisible();
    await expect.poll(() => selectShifts(member.org.records)).toEqual([]);
  });
});
