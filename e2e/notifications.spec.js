import {commitPost} from '../test/support/posts';
import {ORG_NAME, expect, test as baseTest} from './support/fixtures';
import {getButton, openTab, signIn} from './support/flows';
import {openInbox, openProfileRow} from './support/profileFlows';

const POST_BODY = 'Track is closed tonight';

const test = baseTest.extend({
  /** A member's page on the empty feed, and the owner's simulated phone. */
  devices: async ({openAs, createOrgPhones}, provide) => {
    const [owner, member] = await createOrgPhones(
      'Maya Okafor',
      'Tom Whitlock',
    );
    const page = await openAs(member.account);
    await page.getByText('No posts yet').waitFor();
    await provide({owner, page});
  },
});

const expectPostDetail = page =>
  expect(page.getByRole('heading', {name: 'Post', exact: true})).toBeVisible();

test('a banner announces a post on another tab and opens it', async ({
  devices: {owner, page},
}) => {
  await openTab(page, 'Profile');

  await Promise.all([
    page.getByTestId('notification-banner').getByText(POST_BODY).click(),
    commitPost(owner, POST_BODY),
  ]);

  await expectPostDetail(page);
});

test('on the feed, a post marks the bell and shows no banner', async ({
  devices: {owner, page},
}) => {
  await commitPost(owner, POST_BODY);

  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  expect(await page.getByTestId('notification-banner').count()).toBe(0);
});

test('an inbox entry opens its post', async ({devices: {owner, page}}) => {
  await commitPost(owner, POST_BODY);
  await openInbox(page);

  await page.getByTestId('inbox-entry').getByText(POST_BODY).click();

  await expectPostDetail(page);
});

test('leaving the inbox clears the unread dot', async ({
  devices: {owner, page},
}) => {
  await commitPost(owner, POST_BODY);
  await getButton(page, 'Notifications, 1 unread').click();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a kind that is switched off does not notify', async ({
  devices: {owner, page},
}) => {
  await openProfileRow(page, 'Notifications On');
  await page.getByRole('switch', {name: 'New posts'}).click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Feed');

  await commitPost(owner, POST_BODY);
  await page.getByText(POST_BODY).waitFor();
  await openInbox(page);

  await expect(page.getByText('You’re all caught up').last()).toBeVisible();
  await expect(page.getByTestId('inbox-entry')).toHaveCount(0);
});

test('a tapped push notification opens its post', async ({
  devices: {owner, page},
}) => {
  const post = await commitPost(owner, POST_BODY);

  await page.evaluate(
    payload =>
      window.standIns.pushGateway.fireNotification(payload, {isTapped: true}),
    {orgId: owner.org.orgId, recordId: post.id},
  );

  await expectPostDetail(page);
});

test('the Org Picker counts new posts', async ({
  launchApp,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await commitPost(owner, 'First');
  await commitPost(owner, 'Second');
  const page = await launchApp();

  await signIn(page, member.account);

  await expect(page.getByRole('button', {name: ORG_NAME})).toContainText(
    '2 new',
  );
});
