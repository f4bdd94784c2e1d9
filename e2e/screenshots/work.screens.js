import {addToDate, getDateInZone} from '../../src/domain/calendarDates';
import {
  ZONE,
  commitApprovedLeave,
  commitAttendance,
  commitLeaveRequest,
  commitShifts,
  commitTeam,
} from '../../test/support/work';
import {test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  confirmDialog,
  getButton,
  getDemoAccount,
  openTab,
} from '../support/flows';
import {captureScreen} from './captureScreen';

const TODAY = getDateInZone(Date.now(), ZONE);
const WORK_QUERY_URL = /records\?type=(attendance|leave_request|shift)/;

const goBack = page => getButton(page, 'Back').click();

/** Presses `buttonName`, waits for `text`, and captures the screen. */
const openAndCapture = async (page, buttonName, text, screenName) => {
  await getButton(page, buttonName).first().click();
  await page.getByText(text).first().waitFor();
  await captureScreen(page, `work/${screenName}`);
};

test('demo attendance', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openTab(page, 'Work');
  await page.getByText('so far this week').waitFor();
  await captureScreen(page, 'work/overview');
  await openAndCapture(page, 'Check in', 'In since', 'checked-in');
  await openAndCapture(page, /^See /, 'recorded', 'attendance');
  await openAndCapture(page, /\d\d:\d\d–/, 'Correct times', 'entry-sheet');
  await getButton(page, 'Correct times').click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await captureScreen(page, 'work/correction');
  await getButton(page, 'Close').click();
  await goBack(page);
  await getButton(page, 'Check out').click();
  await confirmDialog(page, 'Check out');
  await captureScreen(page, 'work/checked-out');
  await openAndCapture(page, /^Who’s in/, 'in now', 'team-attendance');
  await openAndCapture(page, 'Export', 'Export a month', 'export');
});

test('demo leave and schedule', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openTab(page, 'Work');
  await openAndCapture(page, /^Leave/, 'Also off', 'leave');
  await openAndCapture(page, /^Priya/, 'Requested by', 'leave-detail');
  await goBack(page);
  await openAndCapture(page, 'Request leave', 'First day', 'leave-form');
  await getButton(page, 'Close').click();
  await openAndCapture(page, 'Allowance', 'Leave allowance', 'leave-settings');
  await getButton(page, 'Close').click();
  await goBack(page);
  await openAndCapture(page, /^Schedule/, 'Niamh', 'schedule');
  await openAndCapture(page, 'Add shift', 'New shift', 'shift-editor');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', {name: 'My shifts'}).click();
  await captureScreen(page, 'work/my-shifts');
});

test('conflicts and long text', async ({openAs, createOrgPhones}) => {
  const phones = await createOrgPhones(
    'Maya Okafor',
    'Bartholomew Featherstonehaugh-Cholmondeley',
    'Layla ليلى الحسيني',
  );
  const [admin, member, colleague] = phones;
  const team = await commitTeam(admin, phones);
  await commitShifts(admin, team, [
    {phone: admin, date: TODAY, startTime: '22:00', endTime: '06:00'},
    {phone: member, date: TODAY},
    {phone: member, date: TODAY, startTime: '16:00', endTime: '20:00'},
    {phone: colleague, date: TODAY},
  ]);
  await commitApprovedLeave(admin, colleague, {
    startDate: TODAY,
    endDate: addToDate(TODAY, {days: 8}),
  });
  await commitLeaveRequest(member, {
    type: 'other',
    startDate: TODAY,
    endDate: addToDate(TODAY, {days: 40}),
    reason: 'حفل زفاف أختي 🎉 '.repeat(12),
  });
  await commitAttendance(admin, {
    date: addToDate(TODAY, {days: -2}),
    startTime: '09:00',
  });
  const page = await openAs(admin.account);
  await openTab(page, 'Work');
  await getButton(page, 'Add check-out time').waitFor();
  await captureScreen(page, 'work/missing-check-out');
  await openAndCapture(
    page,
    'Add check-out time',
    'When did you finish?',
    'missing-check-out-form',
  );
  await getButton(page, 'Close').click();
  await openAndCapture(page, /^Leave/, 'Also off', 'leave-conflicts');
  await goBack(page);
  await openAndCapture(
    page,
    /^Schedule/,
    'Copy last week',
    'schedule-conflicts',
  );
  await openAndCapture(
    page,
    'Next week',
    'No shifts this week',
    'schedule-empty',
  );
  await openAndCapture(page, 'Copy last week', 'Copy 4 shifts?', 'copy-dialog');
});

test('loading, error, empty, offline and paused states', async ({
  openAs,
  createOrgPhones,
}) => {
  const [admin, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  const heldRoutes = [];
  await page.route(WORK_QUERY_URL, route => heldRoutes.push(route));
  await openTab(page, 'Work');
  await captureScreen(page, 'work/overview-loading');
  await openAndCapture(page, /^Leave/, 'Request leave', 'leave-loading');
  await Promise.allSettled(heldRoutes.map(route => route.abort()));
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'work/leave-error');
  await page.unroute(WORK_QUERY_URL);
  await openAndCapture(page, 'Try again', 'Time for a break?', 'leave-empty');
  await goBack(page);
  await openAndCapture(page, /^See /, 'No check-ins', 'attendance-empty');
  await goBack(page);
  await getButton(page, 'Try again').click();
  await page.getByText('so far this week').waitFor();
  await page.context().setOffline(true);
  await openAndCapture(page, 'Check in', 'Recorded offline', 'offline');
  await admin.org.admin.updateSettings({isPaused: true});
  await page.context().setOffline(false);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'work/paused-failed');
});
