import {commitPost} from '../../test/support/posts';
import {test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  getButton,
  getDemoAccount,
  openTab,
} from '../support/flows';
import {openInbox} from '../support/profileFlows';
import {captureScreen} from './captureScreen';

test('the demo inbox', async ({openAs}) => {
  const page = await openAs(getDemoAccount('leo'), DEMO_ORG_NAME);
  await openInbox(page);
  await captureScreen(page, 'notifications/inbox');
  await getButton(page, 'Notification settings').click();
  await captureScreen(page, 'notifications/settings');
});

test('an empty inbox and a banner', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  await openInbox(page);
  await captureScreen(page, 'notifications/inbox-empty');
  await getButton(page, 'Back').click();
  await openTab(page, 'Events');
  await commitPost(owner, 'Cake in the kitchen at 4 🎂 أهلاً بالجميع');
  await page.getByTestId('notification-banner').waitFor();
  await captureScreen(page, 'notifications/banner');
});

test('notifications switched off', async ({openAs, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await openInbox(page);
  await getButton(page, 'Notification settings').click();
  await page.getByRole('switch', {name: 'Allow notifications'}).click();
  await captureScreen(page, 'notifications/settings-off');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'notifications/inbox-off');
});

test('a partly read inbox, offline', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones(
    'Maximiliana Featherstonehaugh',
    'Tom Whitlock',
  );
  const page = await openAs(member.account);
  await commitPost(owner, 'Track is closed tonight');
  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications').waitFor();
  await commitPost(owner, 'أهلاً بالجميع 🎂');
  await getButton(page, 'Notifications, 1 unread').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications/inbox-offline');
});
