import {
  commitActivities,
  commitEvent,
  commitGalleryPhotos,
} from '../../test/support/eventActions';
import {commitActivity} from '../../test/support/games';
import {openActivity} from '../support/activityFlows';
import {
  addGalleryFiles,
  dragActivity,
  getEventButton,
  openEvent,
  selectMenuAction,
} from '../support/eventFlows';
import {fakeGoogle, test} from '../support/fixtures';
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

const LONG_DESCRIPTION = [
  'Dress up! Drinks start at six, dinner is at seven, and the awards follow once the plates are cleared.',
  'The menu is at https://example.com/menu',
].join('\n\n');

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
  await page.getByLabel('Description').fill(LONG_DESCRIPTION);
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
  await fakeGoogle.patch(`/accounts/${owner.account.email}`, {isFull: true});
  await page.context().setOffline(false);
  await getButton(page, /^See all/).click();
  await page
    .getByRole('alert')
    .getByText(/^3 photos/)
    .waitFor();
  await captureScreen(page, 'events/gallery-failed');
  await getButton(page, 'Discard all').click();
  await captureScreen(page, 'events/gallery-discard');
});

test('another member’s event', async ({createOrgPhones, openAs}) => {
  const [owner, member] = await createOrgPhones(
    'Maximiliana Featherstonehaugh',
    'Tom Whitlock',
  );
  await commitEvent(owner, 'حفلة الصيف', {
    startsIn: {days: -40},
    location: 'قاعة الاحتفالات، القاهرة',
  });
  const event = await commitEvent(owner, 'Quiz night', {
    startsIn: {minutes: -5},
    coverName: 'confetti',
  });
  const activity = await commitActivity(owner, {eventId: event.id});
  await commitActivities(owner, event, ['Final']);
  const page = await openAs(member.account);
  await captureLoadStates(page, 'events/guests', /type=rsvp/, async () => {
    await openEvent(page, 'Quiz night');
    await getButton(page, 'Guest list').click();
  });
  await page.getByRole('radio', {name: 'Maybe · 0'}).click();
  await captureScreen(page, 'events/guests-empty');
  await goBack(page);
  await owner.org.games.hostGame(activity.id);
  await getButton(page, 'Play Trivia Quiz now').waitFor();
  await captureScreen(page, 'events/detail-game-running');
  await openActivity(page, 'Trivia Quiz');
  await captureScreen(page, 'activities/detail-game-running');
  await goBack(page);
  await goBack(page);
  await captureScreen(page, 'events/list-unanswered');
  await getEventButton(page, 'Quiz night').click();
  await owner.org.records.deleteRecord(event.id);
  await getButton(page, 'See all events').waitFor();
  await captureScreen(page, 'events/detail-deleted');
  await getButton(page, 'See all events').click();
  await owner.org.admin.updateSettings({isPaused: true});
  await getButton(page, 'New event').waitFor({state: 'hidden'});
  await page.context().setOffline(true);
  await captureScreen(page, 'events/list-past-paused-offline');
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
  await captureLoadStates(page, 'events/detail', /type=activity/, () =>
    openEvent(page, 'Games night'),
  );
  await getButton(page, `Move ${LONG_TITLE}`).press('Enter');
  await captureScreen(page, 'events/move-sheet');
  await getButton(page, 'Move down').click();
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
  await getButton(page, 'Delete event').click();
  await captureScreen(page, 'events/delete-dialog');
  await confirmDialog(page, 'Keep event');
  await selectMenuAction(page, 'Edit event');
  await pickDateTime(page, 'Start date', '2020-01-01');
  await captureScreen(page, 'events/form-edit-past');
  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Discard');
  await owner.org.admin.updateSettings({isPaused: true});
  await getButton(page, 'More options').waitFor({state: 'hidden'});
  await page
    .getByRole('heading', {name: 'Games night'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'events/detail-cancelled-paused');
});
