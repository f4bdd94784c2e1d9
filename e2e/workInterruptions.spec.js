import {addToDate, getDateInZone} from '../src/domain/calendarDates';
import {selectLeave} from '../src/stores/work/selectors';
import {
  ZONE,
  commitApprovedLeave,
  commitLeaveRequest,
  commitShifts,
  commitTeam,
} from '../test/support/work';
import {expect, test} from './support/fixtures';
import {confirmDialog, getButton, openTab} from './support/flows';
import {holdRequests} from './support/holdRequests';
import {openHistory, openWorkScreen} from './support/workFlows';

const TODAY = getDateInZone(Date.now(), ZONE);
const LEAVE_FIELDS = {startDate: addToDate(TODAY, {weeks: 1})};
const SHIFT_QUERY_URL = /records\?type=shift/;

test('a second tap on Approve leaves the next request pending', async ({
  openAs,
  createOrgPhones,
}) => {
  const [admin, ...members] = await createOrgPhones(
    'Ada Byron',
    'Ben Okri',
    'Cleo Laine',
  );
  for (const member of members) {
    await commitLeaveRequest(member, LEAVE_FIELDS);
  }
  const page = await openAs(admin.account);
  await openWorkScreen(page, /^Leave/);
  await expect(page.getByText('Nobody else is off')).toHaveCount(2);
  const firstCard = page.getByRole('article').first();
  await getButton(firstCard, 'Approve').hover();
  await page.mouse.down();
  await page.mouse.up();
  await expect(page.getByText('Leave approved for Ben Okri')).toBeVisible();

  await page.mouse.down();
  await page.mouse.up();

  await expect(firstCard).toContainText(/Ben Okri.*Approved/);
  await admin.org.synchronize();
  expect(selectLeave(admin.org.records)).toMatchObject([
    {status: 'approved'},
    {status: 'pending'},
  ]);
});

test("a removed member's request leaves the approval queue", async ({
  openAs,
  createOrgPhones,
}) => {
  const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
  await commitLeaveRequest(member, LEAVE_FIELDS);
  const page = await openAs(admin.account);
  await openTab(page, 'Work');
  await expect(page.getByText('From Ben')).toBeVisible();

  await admin.org.admin.removeMember(member.userId);

  await expect(page.getByText('You’re all caught up')).toBeVisible();
});

test('an admin who is demoted stops seeing who is in', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, admin] = await createOrgPhones('Ada Byron', 'Ben Okri');
  await owner.org.admin.setRole(admin.userId, 'admin');
  const page = await openAs(admin.account);
  await openWorkScreen(page, /^Who’s in today/);

  await owner.org.admin.setRole(admin.userId, 'member');

  await expect(page.getByText('This is for admins')).toBeVisible();
});

test('a shift that is discarded while its conflicts load is not saved', async ({
  openAs,
  createOrgPhones,
}) => {
  const [admin] = await createOrgPhones('Ada Byron');
  await commitTeam(admin, [admin]);
  const page = await openAs(admin.account);
  await openWorkScreen(page, /^Schedule/);
  await expect(page.getByText('No shifts this week')).toBeVisible();
  await getButton(page, 'Add shift').click();
  await page.getByRole('checkbox', {name: 'Ada Byron'}).click();
  const releaseRequests = await holdRequests(page, SHIFT_QUERY_URL);
  await getButton(page, 'Save shift').click();

  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Discard');
  await releaseRequests();

  await getButton(page, 'Next week').click();
  await getButton(page, 'Today').click();
  await expect(page.getByText('No shifts this week')).toBeVisible();
});

test('Try again loads the next shift after it failed', async ({
  openAs,
  createOrgPhones,
}) => {
  const [admin] = await createOrgPhones('Ada Byron');
  await commitShifts(admin, await commitTeam(admin, [admin]), [
    {phone: admin, date: addToDate(TODAY, {days: 1})},
  ]);
  const page = await openAs(admin.account);
  await page.route(SHIFT_QUERY_URL, route => route.abort());
  await openTab(page, 'Work');
  await expect(page.getByText('Your week didn’t load')).toBeVisible();
  await page.unroute(SHIFT_QUERY_URL);

  await getButton(page, 'Try again').click();

  await expect(page.getByText('Tomorrow, 09:00–17:00')).toBeVisible();
});

test("a member who is offline opens next week's own shifts", async ({
  openAs,
  createOrgPhones,
}) => {
  const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
  await commitShifts(admin, await commitTeam(admin, [member]), [
    {phone: member, date: addToDate(TODAY, {weeks: 1})},
  ]);
  const page = await openAs(member.account);
  await openTab(page, 'Work');
  await expect(getButton(page, /^Schedule.*09:00–17:00/)).toBeVisible();
  await expect(page.getByText('No time off booked')).toBeVisible();
  await page.context().setOffline(true);

  await getButton(page, /^Schedule/).click();
  await page.getByRole('radio', {name: 'My shifts'}).click();
  await getButton(page, 'Next week').click();

  await expect(page.getByText('1 shift · 8h')).toBeVisible();
});

test('History shows a change that was made from one of its entries', async ({
  openAs,
  createOrgPhones,
}) => {
  const [admin, member] = await createOrgPhones('Ada Byron', 'Ben Okri');
  await commitApprovedLeave(admin, member, LEAVE_FIELDS);
  const page = await openAs(admin.account);
  await openHistory(page);
  await getButton(page, /You approved Ben Okri’s leave/).click();
  await getButton(page, 'Cancel leave').click();
  await confirmDialog(page, 'Cancel leave');
  await expect(page.getByText('Cancelled', {exact: true})).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /You cancelled Ben Okri’s leave/)).toBeVisible();
});
