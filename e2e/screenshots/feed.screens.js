import {commitRecord} from '../../test/support/orgActions';
import {commitPost} from '../../test/support/posts';
import {
  choosePostAction,
  closeScreen,
  getPost,
  getSheet,
  goBack,
  scrollFeed,
} from '../support/feedFlows';
import {ORG_NAME, expect, test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  chooseFiles,
  confirmDialog,
  getButton,
  getDemoAccount,
  openOrg,
  signIn,
} from '../support/flows';
import {captureScreen} from './captureScreen';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
const POST_PAGE_URL = /records\?type=post/;

const dismissSheet = async page => {
  await page.mouse.click(195, 20);
  await getSheet(page).waitFor({state: 'detached'});
};

test('feed content', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await page.getByTestId('announcement').waitFor();
  await captureScreen(page, 'feed/feed');
  await scrollFeed(page, 880);
  await captureScreen(page, 'feed/poll');
  await scrollFeed(page, 2400);
  await captureScreen(page, 'feed/video');
  await scrollFeed(page, 6000);
  await getButton(page, 'Show more').scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed/folded');
  await scrollFeed(page, 0);
  await getButton(page, /got it$/).click();
  await captureScreen(page, 'feed/acknowledgements');
  await goBack(page);
  await getButton(page, 'Search posts').click();
  await captureScreen(page, 'feed/search-empty');
  await page.getByLabel('Words or a name').fill('best');
  await captureScreen(page, 'feed/search');
  await page.getByLabel('Words or a name').fill('zebra');
  await captureScreen(page, 'feed/search-no-results');
});

test('post detail', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await getButton(page, '3 comments').click();
  await page.getByLabel('Comment text').fill('Same again next year?');
  await captureScreen(page, 'feed/post-detail');
  await getButton(page, 'Post options').last().click();
  await captureScreen(page, 'feed/post-menu');
  await dismissSheet(page);
  await getButton(page, 'Comment options').first().click();
  await captureScreen(page, 'feed/comment-menu');
  await getButton(page, 'More emoji').click();
  await captureScreen(page, 'feed/emoji-picker');
  await dismissSheet(page);
  await getButton(page, 'See who reacted').click();
  await captureScreen(page, 'feed/post-reactions');
  await goBack(page);
  await getButton(page.getByTestId('post-detail'), 'Photo 1 of 5').click();
  await captureScreen(page, 'feed/media-viewer');
});

test('composer', async ({openAs}) => {
  const page = await openAs(getDemoAccount('priya'), DEMO_ORG_NAME);
  await getButton(page, 'Got it').waitFor();
  await captureScreen(page, 'feed/member');
  await choosePostAction(page, '5 am sunrise', /^Edit/);
  await captureScreen(page, 'feed/post-edit');
  await closeScreen(page);
  await getButton(page, 'Write a post').click();
  await getButton(page, 'Poll').click();
  await page.getByLabel('Post text').fill('Where shall we go on Friday?');
  await page.getByLabel('Option 1').fill('Bowling');
  await page.getByLabel('Option 2').fill('bowling');
  await getButton(page, 'Add option').click();
  await captureScreen(page, 'feed/composer-poll');
  await getButton(page, 'Remove poll').click();
  await page
    .getByLabel('Post text')
    .fill(
      'The top floor is finally open. Big table, soft sofas and the best light in the building. Come up!',
    );
  await chooseFiles(page, 'Photo or video', [
    'people-lounge-chat.jpg',
    'demo-video.mp4',
    'office-meeting-room.jpg',
  ]);
  await getButton(page, 'Remove attachment 3').waitFor();
  await captureScreen(page, 'feed/composer-media');
  await getButton(page, 'View attachment 2').click();
  await page.locator('video').waitFor();
  await captureScreen(page, 'feed/media-viewer-video');
  await closeScreen(page);
  await page.getByLabel('Post text').fill('Thank you ');
  await page.keyboard.type('@');
  await captureScreen(page, 'feed/composer-mention');
});

test('feed loading and error', async ({launchApp, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await launchApp();
  const heldRoutes = [];
  await page.route(POST_PAGE_URL, route => heldRoutes.push(route));
  await signIn(page, owner.account);
  await openOrg(page, ORG_NAME);
  await captureScreen(page, 'feed/loading');
  await Promise.all(heldRoutes.map(route => route.abort()));
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'feed/error');
  await page.unroute(POST_PAGE_URL);
  await getButton(page, 'Try again').click();
  await page.getByText('No posts yet').waitFor();
  await captureScreen(page, 'feed/empty');
});

test('feed offline, paused and deleted', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones(LONG_NAME, 'Maya Okafor');
  const post = await commitPost(
    owner,
    'مرحبا بالجميع! نلتقي يوم الأحد عند المنارة في الثامنة صباحا 🏃‍♀️',
  );
  await commitRecord(owner, {
    type: 'comment',
    parentId: post.id,
    data: {body: `The route: https://maps.example/${'harbour'.repeat(8)}`},
  });
  const page = await openAs(member.account);
  await getPost(page, LONG_NAME).waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Write a post').click();
  await page
    .getByLabel('Post text')
    .fill(
      'The coffee machine lives! Huge thanks to Owen and his very small screwdriver.',
    );
  await chooseFiles(page, 'Photo or video', ['food-espresso.jpg']);
  await getButton(page, 'Remove attachment 1').waitFor();
  await getButton(page, 'Post').click();
  await captureScreen(page, 'feed/offline');
  await choosePostAction(page, 'coffee machine', 'Delete post');
  await captureScreen(page, 'feed/post-delete-dialog');
  await confirmDialog(page, 'Cancel');
  await owner.org.admin.updateSettings({isPaused: true});
  await page.context().setOffline(false);
  await page.getByTestId('post-failed').waitFor();
  await captureScreen(page, 'feed/paused');
  await getButton(page, '1 comment').click();
  await captureScreen(page, 'feed/post-detail-paused');
  await owner.org.records.deleteRecord(post.id);
  await page.getByText('This post is no longer here').waitFor();
  await captureScreen(page, 'feed/post-detail-deleted');
});

test('new posts and a long thread', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones('Tom Whitlock', 'Maya Okafor');
  for (let week = 1; week <= 8; week++) {
    await commitPost(owner, `The plan for week ${week} is up.`);
  }
  const page = await openAs(member.account);
  await getPost(page, 'week 8').waitFor();
  await scrollFeed(page, 300);
  await page.getByTestId('ad-slot').waitFor();
  const post = await commitPost(
    owner,
    'Track is closed tonight. How far shall we run?',
  );
  for (let distance = 1; distance <= 15; distance++) {
    await commitRecord(member, {
      type: 'comment',
      parentId: post.id,
      data: {body: `${distance} km?`},
    });
  }
  await captureScreen(page, 'feed/new-posts');
  await getButton(page, '1 new post').click();
  await getButton(page, '15 comments').click();
  await page.getByLabel('Comment text').fill('Or the pub');
  await getButton(page, 'Send comment').click();
  await expect(
    page.getByTestId('comment-synced').getByText('Or the pub'),
  ).toBeInViewport();
  await getButton(
    page.getByTestId('comment-synced').filter({hasText: 'Or the pub'}),
    'Comment options',
  ).click();
  await getButton(getSheet(page), 'Edit').click();
  await captureScreen(page, 'feed/comment-edit');
});
