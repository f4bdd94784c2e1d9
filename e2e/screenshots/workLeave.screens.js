import {addToDate, getPeriod} from '../../src/domain/calendarDates';
import {
  commitApprovedLeave,
  commitLeaveRequest,
  commitShifts,
  commitTeam,
} from '../../test/support/work';
import {test} from '../support/fixtures';
import {
  confirmDialog,
  getButton,
  openTab,
  pickDateTime,
} from '../support/flows';
import {fillLeaveForm, openWorkScreen} from '../support/workFlows';
import {captureLoadStates} from './captureLoadStates';
import {
  LONG_NAMES,
  TODAY,
  captureWithText,
  closeScreen,
  openAndCapture,
  openDemoWork,
} from './workCaptures';

const LEAVE_QUERY_URL = /records\?type=leave_request/;
const NEXT_WEEK = getPeriod(addToDate(TODAY, {weeks: 1}), 'week');

test('demo leave', async ({openAs}) => {
  const page = await openDemoWork(openAs, 'maya');
  await openAndCapture(page, /^Leave/, 'Also off', 'leave');
  await openAndCapture(page, /^Priya/, 'Before you decide', 'leave-detail');
  await closeScreen(page);
  await openAndCapture(page, 'Request leave', 'First day', 'leave-form');
  await closeScreen(page);
  await openAndCapture(page, 'Allowance', 'Leave allowance', 'leave-settings');
  await page.getByLabel('Days of annual leave a year').fill('400');
  await captureWithText(page, 'up to 366', 'leave-settings-invalid');
});

test('leave conflicts and decisions', async ({openAs, createOrgPhones}) => {
  const [admin, member, colleague] = await createOrgPhones(...LONG_NAMES);
  await admin.org.work.saveSettings({annualLeaveDayCount: 25});
  await commitShifts(
    admin,
    await commitTeam(admin, [member]),
    [0, 1, 2].map(days => ({phone: member, date: addToDate(TODAY, {days})})),
  );
  await commitApprovedLeave(admin, colleague, NEXT_WEEK);
  await commitLeaveRequest(member, {
    startDate: TODAY,
    endDate: addToDate(TODAY, {days: 40}),
    reason: 'حفل زفاف أختي 🎉 '.repeat(12),
  });
  const page = await openAs(admin.account);
  await openWorkScreen(page, /^Leave/);
  await captureWithText(page, 'Also off', 'leave-conflicts');
  await openAndCapture(
    page,
    'Add a note',
    'to cover',
    'leave-conflicts-detail',
  );
  await openAndCapture(page, 'Decline', 'Decline this', 'leave-decline');
  await confirmDialog(page, 'Cancel');
  await closeScreen(page);
  await getButton(page.getByRole('article'), 'Approve').click();
  await captureWithText(page, 'Leave approved for', 'leave-decided');
});

test("a member's leave states", async ({openAs, createOrgPhones}) => {
  const [admin, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  await openTab(page, 'Work');
  await page.getByText('No time off booked').waitFor();
  await captureLoadStates(page, 'work/leave', LEAVE_QUERY_URL, () =>
    getButton(page, /^Leave/).click(),
  );
  await captureWithText(page, 'Time for a break?', 'leave-empty');
  await admin.org.work.decideLeave(
    await commitLeaveRequest(member, {
      ...NEXT_WEEK,
      reason: 'Walking in the Highlands.',
    }),
    {status: 'approved', note: 'Bring back shortbread!'},
  );
  await openAndCapture(page, /days Approved/, 'Approved by', 'leave-approved');
  await openAndCapture(page, 'Cancel leave', 'Cancel this', 'leave-cancel');
  await confirmDialog(page, 'Keep');
  await closeScreen(page);
  await fillLeaveForm(page, NEXT_WEEK);
  await captureWithText(page, 'Overlaps leave', 'leave-form-overlap');
  await pickDateTime(
    page,
    'First day',
    addToDate(NEXT_WEEK.endDate, {days: 1}),
  );
  await page.context().setOffline(true);
  await openAndCapture(
    page,
    'Send request',
    'Waiting to send',
    'leave-offline',
  );
  await admin.org.admin.updateSettings({isPaused: true});
  await page.context().setOffline(false);
  await openAndCapture(page, /Not sent/, 'Retry', 'leave-paused-failed');
});

test('a request whose reader is demoted', async ({openAs, createOrgPhones}) => {
  const [owner, admin] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await owner.org.admin.setRole(admin.userId, 'admin');
  await commitLeaveRequest(owner, NEXT_WEEK);
  const page = await openAs(admin.account);
  await openWorkScreen(page, /^Leave/);
  await getButton(page, 'Add a note').click();
  await page.getByText('Before you decide').waitFor();
  await captureLoadStates(page, 'work/leave-detail', LEAVE_QUERY_URL, () =>
    owner.org.admin.setRole(admin.userId, 'member'),
  );
  await captureWithText(page, 'We can’t find', 'leave-detail-missing');
});
