import {readFile} from 'node:fs/promises';
import {
  GEOTAGGED_VIDEO_PATHS,
  UPRIGHT_JPEG,
  VIDEO_COORDINATES,
  buildCameraJpeg,
  inspectImage,
} from '../test/support/mediaFixtures';
import {PHOTO_ASSET, commitPost, loadPostBodies} from '../test/support/posts';
import {closeScreen, suspendImageEncoding} from './support/feedFlows';
import {expect, test} from './support/fixtures';
import {chooseFiles, getButton} from './support/flows';

/** Presses `buttonName` in the composer and waits until `file` is attachment number `position`. */
const attachFile = async (page, buttonName, file, position) => {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
  await getButton(page, `Remove attachment ${position}`).waitFor();
};

const loadPostedMedia = async phone => {
  await loadPostBodies(phone);
  return phone.org.records.listRecords('post')[0].data.media;
};

test('a rotated, geotagged photo from the library or the camera arrives upright without metadata', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const file = {
    name: 'camera.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildCameraJpeg(),
  };
  const page = await openAs(member.account);

  await getButton(page, 'Write a post').click();
  await attachFile(page, 'Photo or video', file, 1);
  await getButton(page, 'Camera').click();
  await attachFile(page, 'Take a photo', file, 2);
  await getButton(page, 'Post').click();
  await page.getByTestId('post-synced').waitFor();

  const items = await loadPostedMedia(owner);
  const {getFileUri} = owner.org.media;
  expect(items).toHaveLength(2);
  for (const item of items) {
    expect(await inspectImage(await getFileUri(item.file))).toEqual({
      ...UPRIGHT_JPEG,
      width: 1536,
      height: 2048,
    });
    expect(await inspectImage(await getFileUri(item.thumbnail))).toEqual({
      ...UPRIGHT_JPEG,
      width: 600,
      height: 800,
    });
  }
});

test('a geotagged video shows upload progress, loses its coordinates and still plays', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  const progressBar = page.getByRole('progressbar', {name: 'Uploading'});
  // The post is written after its media, so holding that request keeps the progress bar on screen.
  await page.route(/\/records\/[\w-]+$/, async route => {
    await expect(progressBar).toHaveText('100%');
    await route.continue();
  });

  await getButton(page, 'Write a post').click();
  await attachFile(page, 'Photo or video', GEOTAGGED_VIDEO_PATHS.ios, 1);
  await getButton(page, 'Post').click();
  const playbackEnd = page.evaluate(
    () =>
      new Promise(resolve =>
        document.addEventListener(
          'ended',
          event => resolve(event.target.duration),
          true,
        ),
      ),
  );
  await getButton(page.getByTestId('post-synced'), 'Video 1 of 1').click();

  expect(await playbackEnd).toBe(1);
  const [item] = await loadPostedMedia(owner);
  expect(
    await readFile(await owner.org.media.getFileUri(item.file), 'latin1'),
  ).not.toContain(VIDEO_COORDINATES);
});

test('an unreadable file is refused, and the photo picked after it is added', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await getButton(page, 'Write a post').click();

  await chooseFiles(page, 'Photo or video', [
    'CREDITS.md',
    'food-espresso.jpg',
  ]);

  await expect(page.getByText('We couldn’t read that file')).toBeVisible();
  await expect(page.getByText('1 of 10 added')).toBeVisible();
});

test('a reopened composer waits for the photos that are still being prepared', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  const resumeEncoding = await suspendImageEncoding(page);
  await getButton(page, 'Write a post').click();
  await page.getByLabel('Post text').fill('Coffee');
  await chooseFiles(page, 'Photo or video', [
    'food-espresso.jpg',
    'pets-two-dogs.jpg',
  ]);

  await closeScreen(page);
  await getButton(page, 'Write a post').click();

  await expect(getButton(page, 'Post')).toBeDisabled();
  await resumeEncoding();
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
});

test('the feed loads thumbnails only, and the viewer swipes, zooms and shares', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const page = await openAs(member.account);
  const downloadedRefs = new Set();
  await page.route(/\/media\/[\w-]+$/, route => {
    downloadedRefs.add(route.request().url().split('/').at(-1));
    return route.continue();
  });
  const items = [
    await owner.org.media.prepareMedia(PHOTO_ASSET),
    await owner.org.media.prepareMedia(PHOTO_ASSET),
  ];
  await commitPost(owner, 'Coffee', items);
  await expect(
    page.getByRole('article').locator('img[src^="blob:"]'),
  ).toHaveCount(2);
  expect(downloadedRefs).toEqual(
    new Set(items.map(item => item.thumbnail.ref)),
  );

  await getButton(page, 'Photo 1 of 2').click();
  await getButton(page, 'Next').hover();
  await page.mouse.move(360, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, {steps: 10});
  await page.mouse.up();
  await expect(page.getByText('2 of 2', {exact: true})).toBeVisible();

  const photo = page.getByRole('img', {name: 'Photo', exact: true});
  const session = await page.context().newCDPSession(page);
  const sendPinch = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-distance, distance].map((offset, id) => ({
        id,
        x: 195 + offset,
        y: 420,
      })),
    });
  await sendPinch('touchStart', 20);
  for (let distance = 30; distance <= 160; distance += 10) {
    await sendPinch('touchMove', distance);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(600);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  expect(await readFile(await (await download).path())).toHaveLength(
    items[1].file.byteLength,
  );
});
