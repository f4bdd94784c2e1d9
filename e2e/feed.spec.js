import {
  commitComment,
  commitNumberedPosts,
  commitPost,
} from '../test/support/posts';
import {
  choosePostAction,
  closeScreen,
  getPost,
  getSheet,
  goBack,
  scrollFeed,
} from './support/feedFlows';
import {test as baseTest, expect} from './support/fixtures';
import {confirmDialog, getButton} from './support/flows';

const POST_BODY = 'Long run on Sunday';

const test = baseTest.extend({
  /** Maya, an admin, and Tom each have the feed open on Tom's post. */
  pages: async ({createOrgPhones, openAs}, provide) => {
    const phones = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
    await commitPost(phones[1], POST_BODY);
    const [maya, tom] = await Promise.all(
      phones.map(phone => openAs(phone.account)),
    );
    await provide({maya, tom});
  },
});

const getReaction = (scope, name) =>
  scope.getByRole('checkbox', {name, exact: true});

const sendComment = async (page, body) => {
  await page.getByLabel('Comment text').fill(body);
  await getButton(page, 'Send comment').click();
};

test('a reaction and a comment made offline show at once and arrive on reconnect', async ({
  pages: {maya, tom},
}) => {
  await getPost(maya, POST_BODY).waitFor();
  await maya.context().setOffline(true);

  await getReaction(maya, 'Like').click();
  await expect(getReaction(maya, 'Like, 1')).toBeChecked();
  await getButton(maya, 'Add a comment').click();
  await sendComment(maya, 'Count me in');
  await expect(maya.getByTestId('comment-pending')).toContainText(
    'Count me in',
  );
  await maya.context().setOffline(false);

  await expect(getReaction(tom, 'Like, 1')).not.toBeChecked();
  await getButton(tom, '1 comment').click();
  await expect(tom.getByTestId('comment-synced')).toContainText('Count me in');
  await getButton(tom, 'See who reacted').click();
  await expect(tom.getByTestId('member-list')).toContainText('Maya Okafor❤️');
});

test('a comment takes any emoji, is edited by its author and removed by an admin', async ({
  pages: {maya, tom},
}) => {
  await getButton(tom, 'Add a comment').click();
  await sendComment(tom, 'Meet at 8');
  await getButton(maya, '1 comment').click();

  await getButton(maya, 'Comment options').click();
  await getButton(maya, 'More emoji').click();
  await maya.getByLabel('Search emoji').fill('pizza');
  await maya.getByRole('radio', {name: '🍕'}).click();
  await expect(
    getReaction(tom.getByTestId('comment-synced'), '🍕, 1'),
  ).toBeVisible();

  await getButton(tom, 'Comment options').click();
  await getButton(getSheet(tom), 'Edit').click();
  await tom.getByLabel('Comment text').fill('Meet at 9');
  await getButton(tom, 'Save comment').click();
  await expect(maya.getByTestId('comment-synced')).toContainText(
    /Edited.*Meet at 9/,
  );

  await getButton(maya, 'Comment options').click();
  await getButton(getSheet(maya), 'Remove comment').click();
  await confirmDialog(maya, 'Remove comment');
  await expect(tom.getByText('No comments yet')).toBeVisible();
});

test('an unchanged comment cannot be saved', async ({pages: {tom}}) => {
  await getButton(tom, 'Add a comment').click();
  await sendComment(tom, 'Meet at 8');

  await getButton(tom, 'Comment options').click();
  await getButton(getSheet(tom), 'Edit').click();

  await expect(getButton(tom, 'Save comment')).toBeDisabled();
});

test('a poll survives leaving the composer and takes one changeable vote per member', async ({
  pages: {maya, tom},
}) => {
  await getButton(maya, 'Write a post').click();
  await getButton(maya, 'Poll').click();
  await maya.getByLabel('Post text').fill('Which route?');
  await maya.getByLabel('Option 1').fill('Harbour');
  await maya.getByLabel('Option 2').fill('Hills');
  await closeScreen(maya);
  await getButton(maya, 'Write a post').click();
  await getButton(maya, 'Post').click();

  await tom.getByRole('radio', {name: 'Harbour'}).click();
  await maya.getByRole('radio', {name: 'Hills'}).click();
  await expect(tom.getByRole('radio', {name: 'Hills'})).toContainText('50%');
  await getButton(tom, 'Change vote').click();
  await tom.getByRole('radio', {name: 'Hills'}).click();

  await expect(maya.getByRole('radio', {name: 'Hills'})).toContainText('100%');
  await expect(maya.getByText('2 of 2 have voted')).toBeVisible();
});

test('an author edits a post to add a mention, and an admin removes it', async ({
  pages: {maya, tom},
}) => {
  await choosePostAction(tom, POST_BODY, 'Edit');
  await tom.getByLabel('Post text').fill('Long run with ');
  await tom.getByLabel('Post text').pressSequentially('@oka');
  await getButton(tom, 'Mention Maya Okafor').click();
  await getButton(tom, 'Save').click();

  await expect(
    getPost(maya, 'Edited').getByRole('link', {name: '@Maya Okafor'}),
  ).toBeVisible();
  await choosePostAction(maya, 'Long run with', 'Remove post');
  await confirmDialog(maya, 'Remove post');

  await expect(tom.getByText('No posts yet')).toBeVisible();
});

test('typing continues after a mention that was completed inside the text', async ({
  pages: {tom},
}) => {
  await getButton(tom, 'Write a post').click();
  const input = tom.getByLabel('Post text');
  await input.fill('won');
  await input.press('Home');
  await tom.keyboard.type('@oka');

  await getButton(tom, 'Mention Maya Okafor').click();
  await tom.keyboard.type('has ');

  await expect(input).toHaveValue('@Maya Okafor has won');
});

test('an admin pins an announcement and sees who has not tapped Got it', async ({
  pages: {maya, tom},
}) => {
  await choosePostAction(maya, POST_BODY, 'Pin as announcement');
  await getButton(maya, '0 of 1 got it').click();
  await expect(maya.getByTestId('member-list')).toContainText('Tom Whitlock');

  await expect(tom.getByTestId('announcement')).toContainText(
    `Pinned by Maya${POST_BODY}`,
  );
  await getButton(tom, 'Got it').click();

  await expect(maya.getByText('Everyone’s got it')).toBeVisible();
  await goBack(maya);
  await choosePostAction(maya, POST_BODY, 'Unpin');
  await confirmDialog(maya, 'Unpin');
  await expect(tom.getByTestId('announcement')).toBeHidden();
});

test("a scrolled feed moves for the member's own post, but not for a colleague's", async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await commitNumberedPosts(owner, 10);
  const page = await openAs(member.account);
  await getPost(page, 'note 10.').waitFor();
  await scrollFeed(page, 600);
  await getPost(page, 'note 2.').waitFor();
  const expectedBox = await getPost(page, 'note 5.').boundingBox();

  await commitPost(owner, 'Track is closed');

  await getButton(page, '1 new post').waitFor();
  expect(await getPost(page, 'note 5.').boundingBox()).toEqual(expectedBox);
  await getButton(page, '1 new post').click();
  await expect(getPost(page, 'Track is closed')).toBeInViewport();

  await scrollFeed(page, 600);
  await getButton(page, 'Write a post').click();
  await page.getByLabel('Post text').fill('Park instead?');
  await getButton(page, 'Post').click();
  await expect(getPost(page, 'Park instead?')).toBeInViewport();
});

test('search reaches a post that was not on the phone', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await commitPost(owner, 'The café opens at seven');
  await commitNumberedPosts(owner, 30);
  const page = await openAs(member.account);
  await getButton(page, 'Search posts').click();

  await page.getByLabel('Words or a name').fill('CAFE');
  await expect(page.getByText('No posts match')).toBeVisible();
  await getButton(page, 'Search older posts').click();
  await page
    .getByTestId('search-results')
    .getByRole('button', {name: 'café'})
    .click();

  await expect(page.getByTestId('post-detail')).toContainText(
    'The café opens at seven',
  );
});

test('search finds a comment on an older post and opens the post at it', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const post = await commitPost(owner, POST_BODY);
  for (let distance = 1; distance <= 40; distance++) {
    await commitComment(member, post, `${distance} km?`);
  }
  await commitNumberedPosts(owner, 30);
  const page = await openAs(member.account);
  await getButton(page, 'Search posts').click();

  await page.getByLabel('Words or a name').fill('25 km');
  await getButton(page, 'Search older posts').click();
  await page
    .getByRole('button', {name: `25 km? On Maya’s post ${POST_BODY}`})
    .click();

  await expect(
    page.getByTestId('comment-synced').getByText('25 km?'),
  ).toBeInViewport();
});

test("a comment's notification opens the post at that comment", async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const post = await commitPost(member, 'One more lap.\n'.repeat(60));
  const page = await openAs(member.account);
  await getPost(page, 'One more lap.').waitFor();

  await Promise.all([
    page.getByTestId('notification-banner').getByText('Count me in').click(),
    commitComment(owner, post, 'Count me in'),
  ]);

  await expect(page.getByTestId('comment-synced')).toBeInViewport();
});

test('a restored draft is discarded after a confirmation', async ({
  pages: {tom},
}) => {
  await getButton(tom, 'Write a post').click();
  await tom.getByLabel('Post text').fill('Half a thought');
  await closeScreen(tom);
  await getButton(tom, 'Write a post').click();

  await getButton(tom, 'Start again').click();
  await confirmDialog(tom, 'Discard');

  await expect(tom.getByLabel('Post text')).toHaveValue('');
});

test("Report opens the report form for a colleague's post", async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  await commitPost(owner, POST_BODY);
  const page = await openAs(member.account);

  await choosePostAction(page, POST_BODY, 'Report post');

  await expect(page.getByRole('heading', {name: 'Report post'})).toBeVisible();
});
