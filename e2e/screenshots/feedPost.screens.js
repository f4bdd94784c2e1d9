import {
  VIDEO_ASSET,
  commitComment,
  commitNumberedPosts,
  commitPoll,
  commitPost,
} from '../../test/support/posts';
import {dismissSheet, getPost, getSheet, goBack} from '../support/feedFlows';
import {expect} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  confirmDialog,
  getButton,
  getDemoAccount,
} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';
import {ARABIC_TEXT, test} from './feedScene';

const UNLIMITED_RATE = -1;
const THREAD_URL = /records\?type=post&id=/;

test('post detail', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await getButton(page, '3 comments').click();
  await page.getByLabel('Comment text').fill('Same again next year?');
  await captureScreen(page, 'feed/post-detail');
  await getButton(page, 'Post options').last().click();
  await captureScreen(page, 'feed/post-menu');
  await getButton(getSheet(page), 'Remove post').click();
  await captureScreen(page, 'feed/post-remove-dialog');
  await confirmDialog(page, 'Cancel');
  await getButton(page, 'See who reacted').click();
  await captureScreen(page, 'feed/post-reactions');
  await goBack(page);
  await getButton(page.getByTestId('post-detail'), 'Photo 1 of 5').click();
  await captureScreen(page, 'feed/media-viewer');
});

test('responding to a comment', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await getButton(page, '3 comments').click();
  await getButton(page, 'Comment options').first().click();
  await captureScreen(page, 'feed/comment-menu');
  await getButton(page, 'More emoji').click();
  await captureScreen(page, 'feed/emoji-picker');
  await page.getByLabel('Search emoji').fill('risograph');
  await captureScreen(page, 'feed/emoji-picker-no-results');
  await dismissSheet(page);
  await page.getByLabel('Comment text').fill('What a view. '.repeat(78));
  await page.keyboard.type('@');
  await captureScreen(page, 'feed/comment-too-long-with-mention');
});

test('a long thread', async ({scene: {page, owner}}) => {
  const post = await commitPoll(owner, 'Run tonight?', ['Yes', 'No']);
  await getButton(page, 'Add a comment').click();
  await captureScreen(page, 'feed/post-detail-empty');
  for (let distance = 1; distance <= 15; distance++) {
    await commitComment(owner, post, `${distance} km?`);
  }
  await page.getByLabel('Comment text').fill('Or the pub');
  await getButton(page, 'Send comment').click();
  const comment = page
    .getByTestId('comment-synced')
    .filter({hasText: 'Or the pub'});
  await expect(comment).toBeInViewport();
  await getButton(comment, 'Comment options').click();
  await getButton(getSheet(page), 'Edit').click();
  await captureScreen(page, 'feed/comment-edit');
});

test('a comment that waits offline and fails', async ({
  scene: {page, owner},
}) => {
  const post = await commitPost(owner, ARABIC_TEXT);
  const comment = await commitComment(
    owner,
    post,
    `The route: https://maps.example/${'harbour'.repeat(4)}`,
  );
  await owner.org.feed.toggleReaction(comment.id, '🎉');
  await getButton(page, '1 comment').click();
  await page.getByRole('checkbox', {name: '🎉'}).waitFor();
  await page.context().setOffline(true);
  await page.getByLabel('Comment text').fill('Count me in');
  await getButton(page, 'Send comment').click();
  await captureScreen(page, 'feed/post-detail-offline');
  await owner.org.admin.updateSettings({isPaused: true});
  await page.context().setOffline(false);
  await page.getByTestId('comment-failed').waitFor();
  await captureScreen(page, 'feed/post-detail-paused');
  await getButton(page, 'Comment options').first().click();
  await getButton(getSheet(page), 'See who reacted').click();
  await owner.org.records.deleteRecord(post.id);
  await page.getByText('No reactions left').waitFor();
  await captureScreen(page, 'feed/post-reactions-deleted');
  await goBack(page);
  await captureScreen(page, 'feed/post-detail-deleted');
  await goBack(page);
  await captureScreen(page, 'feed/failed-comment');
});

test('posts that are older than the feed', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, member] = await createOrgPhones('Tom Whitlock', 'Maya Okafor');
  const firstPost = await commitPost(owner, 'Club kit is here');
  const secondPost = await commitPost(owner, 'Long run on Sunday');
  await commitComment(member, secondPost, 'How far?');
  await commitComment(owner, secondPost, 'To the lighthouse and back');
  await commitNumberedPosts(owner, 30);
  const page = await openAs(member.account);
  await getButton(page, 'Search posts').click();
  await commitComment(member, firstPost, 'Two vests are left');
  await page.getByLabel('Words or a name').fill('vests');
  await captureLoadStates(page, 'feed/post-detail', THREAD_URL, () =>
    getButton(page, /vests/).click(),
  );
  await goBack(page);
  await page.getByLabel('Words or a name').fill('lighthouse');
  await getButton(page, 'Search older posts').click();
  await captureLoadStates(page, 'feed/comments', THREAD_URL, () =>
    getButton(page, /lighthouse/).click(),
  );
  await page.getByText('2 comments').waitFor();
  await captureScreen(page, 'feed/comment-highlighted');
});

test('a video that loads, fails and ends', async ({scene: {page, owner}}) => {
  const item = await owner.org.media.prepareMedia(VIDEO_ASSET);
  await commitPost(owner, 'Sound on!', [item]);
  await page.locator('img[src^="blob:"]').waitFor();
  const session = await page.context().newCDPSession(page);
  const setDownloadRate = bytesPerSec =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: bytesPerSec,
      uploadThroughput: UNLIMITED_RATE,
    });
  await session.send('Network.enable');
  await setDownloadRate(item.file.byteLength / 60);
  await captureLoadStates(
    page,
    'feed/media-viewer',
    `**/media/${item.file.ref}`,
    () => getButton(getPost(page, 'Sound on!'), 'Video 1 of 1').click(),
  );
  await page.getByText(/^Loading… \d+%$/).waitFor();
  await captureScreen(page, 'feed/media-viewer-downloading');
  await setDownloadRate(UNLIMITED_RATE);
  await getButton(page, 'Play video').waitFor();
  await captureScreen(page, 'feed/media-viewer-video');
});
