import {addToDate, getPeriod} from '../../src/domain/calendarDates';
import {commitApprovedLeave, commitAttendance} from '../../test/support/work';
import {test} from '../support/fixtures';
import {
  confirmDialog,
  getButton,
  openTab,
  pickDateTime,
} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';
import {
  LONG_NAMES,
  TODAY,
  captureWithText,
  closeScreen,
  openAndCapture,
  openDemoWork,
} from './workCaptures';

const ATTENDANCE_QUERY_URL = /records\?type=attendance/;

const waitForSheetToClose = page =>
  page.getByRole('dialog').waitFor({state: 'detached'});

test('demo attendance', async ({openAs}) => {
  const page = await openDemoWork(openAs, 'maya');
  await captureScreen(page, 'work/overview');
  await openAndCapture(page, 'Check in', 'In since', 'checked-in');
  await openAndCapture(page, /^See /, 'recorded', 'attendance');
  await closeScreen(page);
  await openAndCapture(
    page,
    'Check out',
    'Check out now?',
    'check-out-confirm',
  );
  await confirmDialog(page, 'Check out');
  await captureWithText(page, 'Done for today', 'checked-out');
  await getButton(page, /^See /).click();
  await openAndCapture(page, /, In$/, 'Correct times', 'entry-sheet');
  await getButton(page, 'Correct times').click();
  await waitForSheetToClose(page);
  await captureScreen(page, 'work/correction');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openAndCapture(page, /^Who’s in/, 'in now', 'team-attendance');
  await openAndCapture(page, 'Export', 'Export a month', 'export');
});

test('forgotten and corrected days', async ({openAs, createOrgPhones}) => {
  const [admin, member, colleague] = await createOrgPhones(...LONG_NAMES);
  const {endDate} = getPeriod(addToDate(TODAY, {months: -1}), 'month');
  await commitAttendance(admin, {
    date: addToDate(TODAY, {days: -2}),
    startTime: '09:00',
  });
  await commitAttendance(member, {
    date: addToDate(endDate, {days: -1}),
    startTime: '09:00',
  });
  await commitAttendance(member, {
    date: addToDate(endDate, {days: -3}),
    startTime: '18:30',
    endTime: '07:10',
  });
  await commitApprovedLeave(admin, colleague, {startDate: TODAY});
  const page = await openAs(admin.account);
  await openTab(page, 'Work');
  await captureWithText(page, 'No check-out on', 'missing-check-out');
  await openAndCapture(
    page,
    'Add check-out time',
    'When did you finish?',
    'missing-check-out-form',
  );
  await closeScreen(page);
  await captureLoadStates(
    page,
    'work/team-attendance',
    ATTENDANCE_QUERY_URL,
    () => getButton(page, /^Who’s in/).click(),
  );
  await captureWithText(page, 'in now', 'team-attendance-long-names');
  await getButton(page, /^Bartholomew/).click();
  await getButton(page, 'Previous month').click();
  await openAndCapture(page, /day 10 /, 'Add a day', 'correction-new');
  await getButton(page, 'Close').click();
  await getButton(page, /18:30–/).click();
  await getButton(page, 'Correct times').click();
  await waitForSheetToClose(page);
  await openAndCapture(
    page,
    'Delete this day',
    'Delete this day?',
    'correction-delete',
  );
  await confirmDialog(page, 'Cancel');
  await pickDateTime(page, 'Check-in', '18:00');
  await page.getByLabel('Reason').fill('Opened up early 🔑');
  await getButton(page, 'Save').click();
  await getButton(page, /18:00–/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'work/attendance-labels');
  await openAndCapture(page, /18:00–/, 'Corrected by', 'entry-sheet-corrected');
});

test('attendance states', async ({openAs, createOrgPhones}) => {
  const [admin, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  await captureLoadStates(page, 'work/overview', ATTENDANCE_QUERY_URL, () =>
    openTab(page, 'Work'),
  );
  await page.getByText('so far this week').waitFor();
  await captureLoadStates(page, 'work/attendance', ATTENDANCE_QUERY_URL, () =>
    getButton(page, /^See /).click(),
  );
  await captureWithText(page, 'No check-ins', 'attendance-empty');
  await closeScreen(page);
  await page.context().setOffline(true);
  await openAndCapture(page, 'Check in', 'Recorded offline', 'offline');
  await admin.org.admin.updateSettings({isPaused: true});
  await page.context().setOffline(false);
  await captureWithText(page, 'Retry', 'paused-failed');
  await getButton(page, /^See /).click();
  await openAndCapture(
    page,
    /, In$/,
    'had no connection',
    'entry-sheet-failed',
  );
});

test.describe('with a 12-hour clock in another zone', () => {
  test.use({locale: 'en-US', timezoneId: 'America/Toronto'});

  test("a member's week", async ({openAs}) => {
    const page = await openDemoWork(openAs, 'aisha');
    await captureScreen(page, 'work/member-overview');
    await openAndCapture(page, /^See /, 'recorded', 'member-attendance');
    await closeScreen(page);
    await openAndCapture(page, /^Schedule/, 'Niamh', 'member-schedule');
  });
});
