/* global HTMLInputElement */
import {commitPoll} from '../../test/support/posts';
import {
  choosePostAction,
  closeScreen,
  suspendImageEncoding,
} from '../support/feedFlows';
import {
  DEMO_ORG_NAME,
  chooseFiles,
  confirmDialog,
  getButton,
  getDemoAccount,
} from '../support/flows';
import {captureScreen} from './captureScreen';
import {ARABIC_TEXT, test} from './feedScene';

/** The preview's picker is a file input, so this makes it reject as the phone's does. */
const denyCameraPermission = page =>
  page.evaluate(() => {
    HTMLInputElement.prototype.click = () => {
      throw Object.assign(new Error('The camera permission is blocked'), {
        code: 'camera_permission_denied',
      });
    };
  });

test('composing a post with media', async ({openAs}) => {
  const page = await openAs(getDemoAccount('priya'), DEMO_ORG_NAME);
  await getButton(page, 'Write a post').click();
  await captureScreen(page, 'feed/composer-empty');
  await page
    .getByLabel('Post text')
    .fill(
      'The top floor is finally open. Big table, soft sofas and the best light in the building. Come up!',
    );
  const resumeEncoding = await suspendImageEncoding(page);
  await chooseFiles(page, 'Photo or video', [
    'people-lounge-chat.jpg',
    'demo-video.mp4',
    'office-meeting-room.jpg',
  ]);
  await captureScreen(page, 'feed/composer-preparing');
  await resumeEncoding();
  await getButton(page, 'Remove attachment 3').waitFor();
  await captureScreen(page, 'feed/composer-media');
  await page.getByLabel('Post text').fill('Thank you ');
  await page.keyboard.type('@');
  await captureScreen(page, 'feed/composer-mention');
  await getButton(page, 'Mention Aisha Rahman').click();
  await closeScreen(page);
  await getButton(page, 'Write a post').click();
  await captureScreen(page, 'feed/composer-restored');
  await getButton(page, 'Start again').click();
  await captureScreen(page, 'feed/composer-restored-dialog');
});

test('composing a poll', async ({scene: {page}}) => {
  await getButton(page, 'Write a post').click();
  await getButton(page, 'Poll').click();
  await captureScreen(page, 'feed/composer-poll-empty');
  await page.getByLabel('Post text').fill('Where shall we go on Friday?');
  await page.getByLabel('Option 1').fill('Bowling');
  await page.getByLabel('Option 2').fill('bowling');
  await getButton(page, 'Add option').click();
  await captureScreen(page, 'feed/composer-poll');
  await getButton(page, 'Remove poll').click();
  await captureScreen(page, 'feed/composer-poll-dialog');
});

test('a composer that cannot post', async ({scene: {page, owner}}) => {
  await getButton(page, 'Write a post').click();
  await getButton(page, 'Camera').click();
  await captureScreen(page, 'feed/composer-camera');
  await denyCameraPermission(page);
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'feed/composer-camera-denied');
  await confirmDialog(page, 'Not now');
  await page.getByLabel('Post text').fill('One more lap. '.repeat(150));
  await captureScreen(page, 'feed/composer-too-long');
  await page.getByLabel('Post text').fill(ARABIC_TEXT);
  await owner.org.admin.updateSettings({isPaused: true});
  await page.getByRole('status').getByText('is paused').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'feed/composer-paused-offline');
});

test('editing a post', async ({openAs}) => {
  const page = await openAs(getDemoAccount('priya'), DEMO_ORG_NAME);
  await choosePostAction(page, '5 am sunrise', 'Edit');
  await captureScreen(page, 'feed/post-edit');
  await getButton(page, 'Remove attachment 1').click();
  await closeScreen(page);
  await captureScreen(page, 'feed/post-edit-dialog');
});

test('editing a poll', async ({scene: {page, member}}) => {
  await commitPoll(member, 'Which route?', ['Harbour', 'Hills ⛰️']);
  await choosePostAction(page, 'Which route?', 'Edit');
  await captureScreen(page, 'feed/post-edit-poll');
});
