import {
  commitActivities,
  commitEvent,
  commitGalleryPhotos,
} from '../../test/support/eventActions';
import {
  addGalleryFiles,
  dragActivity,
  getEventButton,
  openEvent,
  selectMenuAction,
} from '../support/eventFlows';
import {test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  confirmDialog,
  getButton,
  getDemoAccount,
  openTab,
  pickDateTime,
} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

const LONG_TITLE =
  'The extraordinarily long end-of-year celebration and awards evening 🎉🏆';

const goBack = page => getButton(page, 'Back').click();

test('the demo events', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openTab(page, 'Events');
  await getButton(page, /^RSVP to/).waitFor();
  await captureScreen(page, 'events/list');
  await getEventButton(page, 'Summer party').click();
  await captureScreen(page, 'events/detail');
  await getButton(page, 'Guest list').click();
  await captureScreen(page, 'events/guests');
  await goBack(page);
  await goBack(page);
  await getEventButton(page, 'Studio retreat').click();
  await getButton(page, /^See all/).waitFor();
  await captureScreen(page, 'events/detail-past');
  await getButton(page, /^See all/).click();
  await captureScreen(page, 'events/gallery');
  await getButton(page, 'Add').click();
  await captureScreen(page, 'events/gallery-add');
  await getButton(page, 'Close').click();
  await getButton(page, 'Photo by Priya Nair').click();
  await captureScreen(page, 'events/viewer');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'events/viewer-menu');
});

test('a new event', async ({createOrgPhones, openAs}) => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const page = await openAs(owner.account);
  await captureLoadStates(page, 'events/list', /type=event\b/, () =>
    openTab(page, 'Events'),
  );
  await getButton(page, 'Plan an event').waitFor();
  await captureScreen(page, 'events/list-empty');
  await getButton(page, 'Plan an event').click();
  await pickDateTime(page, 'End date', '2020-01-01');
  await getButton(page, 'Create event').click();
  await captureScreen(page, 'events/form-invalid');
  await page.getByLabel('Event name').fill(LONG_TITLE);
  await pickDateTime(page, 'End time', '23:00');
  await page.getByLabel('Place').fill('قاعة الاحتفالات الكبرى، القاهرة');
  await page
    .getByLabel('Description')
    .fill('Dress up! The menu is at https://example.com/menu');
  await captureScreen(page, 'events/form');
  await captureLoadStates(
    page,
    'events/gallery',
    /type=gallery_item/,
    async () => {
      await getButton(page, 'Create event').click();
      await getButton(page, 'Open gallery').click();
    },
  );
  await getButton(page, 'Add photos and videos').waitFor();
  await captureScreen(page, 'events/gallery-empty');
  await page.context().setOffline(true);
  await addGalleryFiles(page, 'Add photos and videos', [
    'outdoors-puffin.jpg',
    'pets-two-dogs.jpg',
    'food-espresso.jpg',
  ]);
  await getButton(page, 'Photo by Maya Okafor').nth(2).waitFor();
  await captureScreen(page, 'events/gallery-offline');
  await goBack(page);
  await captureScreen(page, 'events/detail-offline');
});

test('the limits', async ({createOrgPhones, openAs}) => {
  const [owner, member] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
  const event = await commitEvent(member, 'Games night', {
    startsIn: {minutes: -5},
    location: 'Top floor',
  });
  await commitEvent(owner, LONG_TITLE);
  await commitActivities(member, event, [
    'Warm-up',
    'Flags of the world',
    LONG_TITLE,
    'مسابقة',
    'Final',
  ]);
  await commitGalleryPhotos(member, event, 4);
  const page = await openAs(member.account);
  await openTab(page, 'Events');
  await getButton(page, /^RSVP to/).click();
  await captureScreen(page, 'events/rsvp-sheet');
  await page.context().setOffline(true);
  await getButton(page, 'Maybe').click();
  await getButton(page, 'New event').click();
  await page.getByLabel('Event name').fill('Bowling');
  await getButton(page, 'Create event').click();
  await commitEvent(member, 'حفلة الصيف', {startsIn: {days: 9}});
  await page.context().setOffline(false);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'events/detail-failed');
  await goBack(page);
  await captureScreen(page, 'events/list-limit');
  await openEvent(page, 'Games night');
  await dragActivity(page, 'Flags of the world', -12);
  await page.screenshot({path: 'build/screenshots/events/detail-drag.png'});
  await page.mouse.up();
  await getButton(page, /^See all/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events/detail-limit');
  await selectMenuAction(page, 'Cancel event');
  await captureScreen(page, 'events/cancel-dialog');
  await confirmDialog(page, 'Cancel event');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'events/detail-menu');
  await getButton(page, 'Edit event').click();
  await getButton(page, 'Save changes').click();
  await owner.org.admin.updateSettings({isPaused: true});
  await getButton(page, 'More options').waitFor({state: 'hidden'});
  await page
    .getByRole('heading', {name: 'Games night'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'events/detail-cancelled-paused');
});
