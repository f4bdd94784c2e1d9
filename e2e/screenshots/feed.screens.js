import {
  VIDEO_ASSET,
  commitComment,
  commitNumberedPosts,
  commitPoll,
  commitPost,
} from '../../test/support/posts';
import {
  choosePostAction,
  getPost,
  goBack,
  scrollFeed,
} from '../support/feedFlows';
import {ORG_NAME} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  chooseFiles,
  confirmDialog,
  getButton,
  getDemoAccount,
  openOrg,
  signIn,
} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';
import {ARABIC_TEXT, LONG_NAME, test} from './feedScene';

const POST_PAGE_URL = /records\?type=post/;

test('the demo feed and its search', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await page.getByTestId('announcement').waitFor();
  await captureScreen(page, 'feed/feed');
  await choosePostAction(page, '5 am sunrise', 'Pin as announcement');
  await captureScreen(page, 'feed/announcement-replace-dialog');
  await confirmDialog(page, 'Cancel');
  await getButton(page, /got it$/).click();
  await captureScreen(page, 'feed/acknowledgements');
  await goBack(page);
  await getButton(page, 'Search posts').click();
  await captureScreen(page, 'feed/search-empty');
  await page.getByLabel('Words or a name').fill('small');
  await captureScreen(page, 'feed/search');
  await page.getByLabel('Words or a name').fill('zebra');
  await captureScreen(page, 'feed/search-no-results');
});

test('each kind of post', async ({scene: {page, owner}}) => {
  await commitPost(owner, 'We ran the coast path, and it rained. '.repeat(12));
  await getButton(page, 'Show more').waitFor();
  await captureScreen(page, 'feed/folded');
  await commitPost(owner, 'Sound on!', [
    await owner.org.media.prepareMedia(VIDEO_ASSET),
  ]);
  await getPost(page, 'Sound on!').waitFor();
  await captureScreen(page, 'feed/video');
  await commitPoll(owner, 'Which route?', [
    'Out along the harbour wall and back through the old town',
    'Hills ⛰️',
    'طريق المنارة',
  ]);
  await getPost(page, 'Which route?').waitFor();
  await captureScreen(page, 'feed/poll');
  await page.getByRole('radio', {name: 'harbour'}).click();
  await captureScreen(page, 'feed/poll-results');
});

test('an announcement', async ({scene: {page, owner}, openAs}) => {
  const post = await commitPost(
    owner,
    `The track is closed for resurfacing until the end of the month, so we meet in the park\n${ARABIC_TEXT}`,
  );
  await owner.org.feed.pinPost(post.id);
  await getButton(page, 'Got it').waitFor();
  await page.getByTestId('notification-banner').waitFor({state: 'hidden'});
  await captureScreen(page, 'feed/announcement');
  await getButton(page, /^Pinned by/).click();
  await captureScreen(page, 'feed/announcement-detail');
  const adminPage = await openAs(owner.account);
  await getButton(adminPage, /got it$/).click();
  await getButton(page.getByTestId('post-detail'), 'Got it').click();
  await adminPage.getByText('Everyone’s got it').waitFor();
  await captureScreen(adminPage, 'feed/acknowledgements-empty');
  await owner.org.feed.unpinPost();
  await adminPage.getByText('no longer pinned').waitFor();
  await captureScreen(adminPage, 'feed/acknowledgements-unpinned');
});

test('feed loading, error and empty', async ({launchApp, createOrgPhones}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await launchApp();
  await signIn(page, owner.account);
  await captureLoadStates(page, 'feed/feed', POST_PAGE_URL, () =>
    openOrg(page, ORG_NAME),
  );
  await page.getByText('No posts yet').waitFor();
  await captureScreen(page, 'feed/empty');
});

test('a post that uploads, waits offline and fails', async ({
  scene: {page, owner},
}) => {
  await commitPost(owner, ARABIC_TEXT);
  await getPost(page, LONG_NAME).waitFor();
  const heldRoutes = [];
  await page.route(/\/records\/[\w-]+$/, route => heldRoutes.push(route));
  await getButton(page, 'Write a post').click();
  await page
    .getByLabel('Post text')
    .fill(
      'The coffee machine lives! Huge thanks to Owen and his very small screwdriver.',
    );
  await chooseFiles(page, 'Photo or video', [
    'food-espresso.jpg',
    'people-lounge-chat.jpg',
  ]);
  await getButton(page, 'Remove attachment 2').waitFor();
  await getButton(page, 'Post').click();
  await page.getByText('100%').waitFor();
  await captureScreen(page, 'feed/uploading');
  await page.context().setOffline(true);
  await Promise.allSettled(heldRoutes.map(route => route.abort()));
  await page.unrouteAll();
  await captureScreen(page, 'feed/offline');
  await choosePostAction(page, 'coffee machine', 'Delete post');
  await captureScreen(page, 'feed/post-delete-dialog');
  await confirmDialog(page, 'Cancel');
  await owner.org.admin.updateSettings({isPaused: true});
  await page.context().setOffline(false);
  await page.getByTestId('post-failed').waitFor();
  await captureScreen(page, 'feed/paused');
});

test('new posts, and older ones offline', async ({openAs, createOrgPhones}) => {
  const [owner, member] = await createOrgPhones('Tom Whitlock', 'Maya Okafor');
  await commitNumberedPosts(owner, 40);
  const page = await openAs(member.account);
  await getPost(page, 'note 40.').waitFor();
  await scrollFeed(page, 300);
  await page.getByTestId('ad-slot').waitFor();
  await commitComment(
    owner,
    await commitPost(owner, 'Track is closed'),
    ARABIC_TEXT,
  );
  await getButton(page, '1 new post').waitFor();
  await captureScreen(page, 'feed/new-posts');
  await page.context().setOffline(true);
  await getButton(page, 'Search posts').click();
  await page.getByLabel('Words or a name').fill('منارة');
  await captureScreen(page, 'feed/search-offline');
});

test('a damaged post and unavailable photos', async ({launchApp}) => {
  const page = await launchApp();
  await page.route(/\/media\//, route => route.abort());
  let damagedId;
  await page.route(POST_PAGE_URL, async route => {
    const response = await route.fetch();
    const json = await response.json();
    damagedId ??= json.records[1].id;
    const records = json.records.map(record =>
      record.id === damagedId ? {...record, envelope: null} : record,
    );
    await route.fulfill({response, json: {...json, records}});
  });
  await signIn(page, getDemoAccount('priya'));
  await openOrg(page, DEMO_ORG_NAME);
  await page.getByText('1 post can’t be shown').waitFor();
  await captureScreen(page, 'feed/damaged');
});
