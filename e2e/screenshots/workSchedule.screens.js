import {addToDate} from '../../src/domain/calendarDates';
import {
  commitApprovedLeave,
  commitShifts,
  commitTeam,
} from '../../test/support/work';
import {fakeGoogle, test} from '../support/fixtures';
import {confirmDialog, getButton} from '../support/flows';
import {openWorkScreen} from '../support/workFlows';
import {captureLoadStates} from './captureLoadStates';
import {
  LONG_NAMES,
  TODAY,
  captureWithText,
  closeScreen,
  openAndCapture,
  openDemoWork,
} from './workCaptures';

test('demo schedule', async ({openAs}) => {
  const page = await openDemoWork(openAs, 'maya');
  await captureLoadStates(
    page,
    'work/schedule',
    /records\?type=shift&parentId/,
    () => getButton(page, /^Schedule/).click(),
  );
  await captureWithText(page, 'Niamh', 'schedule');
  await openAndCapture(page, 'Add shift', 'New shift', 'shift-editor');
  await closeScreen(page);
  await page.getByRole('radio', {name: 'My shifts'}).click();
  await captureWithText(page, 'London time', 'schedule-own');
});

test('schedule conflicts and states', async ({openAs, createOrgPhones}) => {
  const phones = await createOrgPhones(...LONG_NAMES);
  const [admin, member, colleague] = phones;
  const page = await openAs(admin.account);
  await openWorkScreen(page, /^Schedule/);
  await captureWithText(page, 'Start with a team', 'schedule-no-teams');
  await commitShifts(admin, await commitTeam(admin, phones), [
    {phone: admin, date: TODAY, startTime: '22:00', endTime: '06:00'},
    {phone: member, date: TODAY},
    {phone: member, date: TODAY, startTime: '16:00', endTime: '20:00'},
    {phone: colleague, date: TODAY},
  ]);
  await commitApprovedLeave(admin, admin, {
    startDate: addToDate(TODAY, {days: 1}),
    endDate: addToDate(TODAY, {days: 8}),
  });
  await captureWithText(page, '4 shifts', 'schedule-conflicts');
  await openAndCapture(
    page,
    /16:00–20:00/,
    'Edit shift',
    'shift-editor-conflicts',
  );
  await openAndCapture(page, 'Save shift', 'Before you save', 'shift-warning');
  await confirmDialog(page, 'Keep editing');
  await openAndCapture(page, 'Delete shift', 'Delete this', 'shift-delete');
  await confirmDialog(page, 'Cancel');
  await closeScreen(page);
  await openAndCapture(
    page,
    'Next week',
    'No shifts this week',
    'schedule-empty',
  );
  await openAndCapture(
    page,
    'Copy last week',
    'Copy 4 shifts?',
    'schedule-copy',
  );
  await fakeGoogle.patch(`/accounts/${admin.account.email}`, {isFull: true});
  await page.context().setOffline(true);
  await confirmDialog(page, 'Copy');
  await captureWithText(page, 'waiting to send', 'schedule-offline');
  await page.context().setOffline(false);
  await captureWithText(page, '4 changes weren’t sent', 'schedule-failed');
});
