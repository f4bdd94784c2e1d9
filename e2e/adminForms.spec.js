import {commitTeam} from '../test/support/work';
import {openAdminConsole, pressRow} from './support/adminFlows';
import {expect, test} from './support/fixtures';
import {confirmDialog, getButton} from './support/flows';
import {holdRequests} from './support/holdRequests';

test('closing Rename during its save leaves the console open', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await openAdminConsole(page);
  await pressRow(page, 'Rename organisation');
  await page.getByLabel('Organisation name').fill('Dockside Runners');
  const releaseRequests = await holdRequests(
    page,
    `**/orgs/${owner.org.orgId}`,
  );
  await getButton(page, 'Save').click();

  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Discard');
  await releaseRequests();

  await expect(page.getByText('Dockside Runners').last()).toBeVisible();
  await pressRow(page, 'History');
  await expect(page.getByText('You renamed the organisation')).toBeVisible();
});

test('Select all adds only the members who match the search', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await commitTeam(owner, [], 'Pacers');
  const page = await openAs(owner.account);
  await openAdminConsole(page);
  await pressRow(page, 'Teams');
  await pressRow(page, 'Pacers');
  await getButton(page, 'Choose members').click();

  await page.getByLabel('Search by name or team').fill('whit');
  await getButton(page, 'Select all').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.org.members.store.getState().teams)
    .toMatchObject([{memberIds: [member.userId]}]);
});
