import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {commitRecord} from '../../test/support/orgActions';
import {commitPost} from '../../test/support/posts';
import {getMessage, openChat} from '../support/chat';
import {getEventButton} from '../support/eventFlows';
import {test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  getButton,
  getDemoAccount,
  openTab,
} from '../support/flows';

// docs/images/screens.png is a copy of this file.
const OUTPUT_PATH = 'build/screenshots/readme/screens.png';
const TILE = {width: 468, height: 1013, gap: 24, radius: 40};
const SETTLE_DELAY_MS = 1500;

// Public domain or CC0, unlike the photos at the top of the demo's feed.
const PHOTO_NAMES = [
  'landmark-mont-saint-michel.jpg',
  'food-espresso.jpg',
  'landmark-neuschwanstein.jpg',
];

const buildFrame = attributes =>
  Buffer.from(
    `<svg width="${TILE.width}" height="${TILE.height}"><rect width="100%" height="100%" rx="${TILE.radius}" ${attributes}/></svg>`,
  );

const captureTile = async (page, colorScheme) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 16, bottom: 20},
  });
  await page.emulateMedia({colorScheme});
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return sharp(await page.screenshot())
    .resize(TILE.width, TILE.height)
    .composite([
      {input: buildFrame('fill="none" stroke="#80869A" stroke-width="3"')},
      {input: buildFrame(''), blend: 'dest-in'},
    ])
    .toBuffer();
};

const writeRow = async tiles => {
  const step = TILE.width + TILE.gap;
  await mkdir(path.dirname(OUTPUT_PATH), {recursive: true});
  await sharp({
    create: {
      width: tiles.length * step - TILE.gap,
      height: TILE.height,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite(
      tiles.map((input, index) => ({input, left: index * step, top: 0})),
    )
    .png({palette: true})
    .toFile(OUTPUT_PATH);
};

const commitFeed = async ([owner, ...members]) => {
  const [photographer] = members;
  await owner.org.admin.updateSettings({name: DEMO_ORG_NAME});
  const news = await commitPost(
    owner,
    'We won the Tidewater pitch!\nCake in the kitchen at 4. Thank you, all of you.',
  );
  await commitRecord(owner, {
    type: 'announcement',
    parentId: news.id,
    data: {},
  });
  await commitPost(members.at(-1), 'First day! Come and say hello 👋');
  const post = await commitPost(
    photographer,
    'Two weeks, two castles and far too much coffee. It’s good to be back!',
    await Promise.all(
      PHOTO_NAMES.map(name =>
        photographer.org.media.prepareMedia({
          kind: 'photo',
          uri: path.resolve('dev/seed/assets', name),
        }),
      ),
    ),
  );
  await Promise.all(
    members.map((phone, index) =>
      commitRecord(phone, {
        type: 'reaction',
        parentId: post.id,
        data: {emoji: index > 0 ? '❤️' : '😍'},
      }),
    ),
  );
};

test.use({deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}});

test('the row of screens in the README', async ({openAs, createOrgPhones}) => {
  const phones = await createOrgPhones(
    'Maya Okafor',
    'Priya Nair',
    'Tom Whitlock',
    'Leo Chen',
    'Hana Sato',
  );
  await commitFeed(phones);
  const feedPage = await openAs(phones[2].account, DEMO_ORG_NAME);
  await getButton(feedPage, 'Got it').waitFor();
  const tiles = [await captureTile(feedPage, 'light')];

  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openChat(page, 'Studio Ops');
  await getMessage(page, 'sign for the samples').waitFor();
  tiles.push(await captureTile(page, 'dark'));
  await getButton(page, 'Back').click();
  await openTab(page, 'Work');
  await page.getByText('so far this week').waitFor();
  const workTile = await captureTile(page, 'light');
  await openTab(page, 'Events');
  await getButton(page, 'Full table').waitFor();
  tiles.push(await captureTile(page, 'light'));
  await getEventButton(page, 'Studio retreat').click();
  await getButton(page, /Foxes won Guess the Flag/).click();
  tiles.push(await captureTile(page, 'dark'), workTile);

  await writeRow(tiles);
});
