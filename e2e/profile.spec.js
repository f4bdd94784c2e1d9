import {expect, test as baseTest} from './support/fixtures';
import {chooseFiles, confirmDialog, getButton, openTab} from './support/flows';
import {openProfileRow} from './support/profileFlows';

const DARK_SURFACE = 'rgb(22, 34, 59)';

const test = baseTest.extend({
  /** A member's page, and the simulated phones of that member and the owner. */
  devices: async ({openAs, createOrgPhones}, provide) => {
    const [owner, member] = await createOrgPhones(
      'Sofia Marín',
      'Tom Whitlock',
    );
    await provide({owner, member, page: await openAs(member.account)});
  },
});

const editName = async (page, name) => {
  await openProfileRow(page, 'Edit profile');
  await page.getByLabel('Your name').fill(name);
};

test('a new name and photo reach other members', async ({
  devices: {owner, member, page},
}) => {
  await editName(page, '  Thomas   Whitlock ');
  await chooseFiles(page, 'Choose photo', ['outdoors-puffin.jpg']);
  await getButton(page, 'Remove photo').waitFor();

  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.org.members.store.getState().membersById[member.userId])
    .toMatchObject({
      name: 'Thomas Whitlock',
      avatar: {kind: 'photo'},
      publicKey: member.client.identity.store.getState().identity.publicKey,
    });
});

test('a blank name cannot be saved', async ({devices: {page}}) => {
  await editName(page, '   ');

  await expect(page.getByRole('alert')).toContainText('Enter a name');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('closing the form asks before it discards a name', async ({
  devices: {page},
}) => {
  await editName(page, 'Thomas');

  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Keep editing');

  await expect(page.getByLabel('Your name')).toHaveValue('Thomas');
});

test('a member gets the Admin Console row on promotion', async ({
  devices: {owner, member, page},
}) => {
  await openTab(page, 'Profile');
  await getButton(page, 'Switch organisation').waitFor();
  await expect(getButton(page, /^Admin Console/)).toBeHidden();

  await owner.org.admin.setRole(member.userId, 'admin');

  await expect(getButton(page, /^Admin Console/)).toBeVisible();
});

test('the chosen appearance survives a restart', async ({devices: {page}}) => {
  await openProfileRow(page, 'Appearance');
  await page.getByRole('radio', {name: 'Dark'}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});

  await page.reload();

  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    DARK_SURFACE,
  );
});

test('the directory search ignores case and accents', async ({
  devices: {page},
}) => {
  await openProfileRow(page, 'Member directory');

  await page.getByLabel('Search by name or team').fill(' MARIN');

  await expect(page.getByTestId('directory-member')).toHaveText([
    /Sofia Marín/,
  ]);
});

test("a member's profile opens a conversation with them", async ({
  devices: {page},
}) => {
  await openProfileRow(page, 'Member directory');
  await getButton(page, /^Sofia Marín/).click();

  await getButton(page, 'Message').click();

  await expect(page.getByRole('textbox', {name: 'Message'})).toBeVisible();
});

test('the Privacy Policy opens before sign-in', async ({launchApp}) => {
  const page = await launchApp();

  await page.getByRole('link', {name: 'Privacy Policy'}).click();

  await expect(page.getByText('who talks to whom')).toBeVisible();
});
