import {readFile} from 'node:fs/promises';
import {commitActivities, commitEvent} from '../test/support/eventActions';
import {
  dragActivity,
  expectRecordData,
  getEventButton,
  openEvent,
  selectMenuAction,
} from './support/eventFlows';
import {expect, test as baseTest} from './support/fixtures';
import {confirmDialog, getButton, openTab, pickDateTime} from './support/flows';

const test = baseTest.extend({
  /** A member's page, on the detail of their own event. */
  scene: async ({createOrgPhones, openAs}, provide) => {
    const [owner, member] = await createOrgPhones('Ada Quill', 'Ben Marsh');
    await commitEvent(member, 'Picnic');
    const page = await openAs(member.account);
    await openEvent(page, 'Picnic');
    await provide({owner, page});
  },
});

const startEventForm = async (page, title) => {
  await getButton(page, 'New event').click();
  await page.getByLabel('Event name').fill(title);
};

const listActivityTitles = async page =>
  (await page.getByRole('listitem').allInnerTexts()).map(
    text => text.split('\n')[0],
  );

test('acceptance 7: a fourth upcoming event on the free plan meets the Upgrade prompt', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner] = await createOrgPhones('Ada Quill');
  await commitEvent(owner, 'Picnic');
  await commitEvent(owner, 'Quiz night');
  const page = await openAs(owner.account);
  await openTab(page, 'Events');
  await startEventForm(page, 'Bowling');

  await commitEvent(owner, 'Fun run');

  await expect(getButton(page, /^Upgrade/)).toBeVisible();
  await expect(getButton(page, 'Create event')).toBeHidden();
  await expect(page.getByLabel('Event name')).toHaveValue('Bowling');

  await getButton(page, 'Close').click();
  await confirmDialog(page, 'Discard');

  await expect(page.getByText('3 of 3 on Free')).toBeVisible();
  await expect(getButton(page, /^Upgrade/)).toBeVisible();
  await expect(getButton(page, 'New event')).toBeHidden();
});

test('a member at the limit is told to ask an admin, until an event is cancelled', async ({
  createOrgPhones,
  openAs,
}) => {
  const [, member] = await createOrgPhones('Ada Quill', 'Ben Marsh');
  for (const title of ['Picnic', 'Quiz night', 'Fun run']) {
    await commitEvent(member, title);
  }
  const page = await openAs(member.account);
  await openTab(page, 'Events');
  await expect(page.getByTestId('upgrade-prompt')).toContainText(
    /ask an admin/i,
  );

  await getEventButton(page, 'Picnic').click();
  await selectMenuAction(page, 'Cancel event');
  await confirmDialog(page, 'Cancel event');
  await getButton(page, 'Back').click();

  await expect(page.getByText('Cancelled', {exact: true})).toBeVisible();
  await expect(getButton(page, 'New event')).toBeVisible();
});

test('a member creates an event', async ({createOrgPhones, openAs}) => {
  const [owner, member] = await createOrgPhones('Ada Quill', 'Ben Marsh');
  const page = await openAs(member.account);
  await openTab(page, 'Events');

  await startEventForm(page, '  ');
  await getButton(page, 'Create event').click();
  await expect(page.getByText('Give your event a name.')).toBeVisible();

  await page.getByLabel('Event name').fill(' Picnic ');
  await page.getByRole('radio', {name: 'Hills'}).click();
  await pickDateTime(page, 'Start date', '2036-06-20');
  await pickDateTime(page, 'End time', '22:30');
  await getButton(page, 'Create event').dblclick();

  await expect(
    page.getByText('Friday 20 June 2036, 18:00–22:30'),
  ).toBeVisible();
  await expectRecordData(owner, 'event').toMatchObject([
    {title: 'Picnic', coverName: 'hills'},
  ]);
});

test('the organiser edits an event', async ({scene: {owner, page}}) => {
  await selectMenuAction(page, 'Edit event');
  await page.getByLabel('Place').fill('The Boathouse');
  await getButton(page, 'Save changes').click();

  await expectRecordData(owner, 'event').toMatchObject([
    {location: 'The Boathouse'},
  ]);
});

test('the organiser deletes an event', async ({scene: {owner, page}}) => {
  await selectMenuAction(page, 'Delete event');
  await confirmDialog(page, 'Delete event');

  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await expectRecordData(owner, 'event').toEqual([]);
});

test('an event that is created and deleted offline is never sent', async ({
  scene: {owner, page},
}) => {
  const committedIds = new Set();
  owner.org.records.subscribeToCommits(changes =>
    changes
      .filter(({record}) => record.type === 'event')
      .forEach(({record}) => committedIds.add(record.id)),
  );
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await startEventForm(page, 'Surprise party');
  await getButton(page, 'Create event').click();

  await selectMenuAction(page, 'Delete event');
  await confirmDialog(page, 'Delete event');
  // Events are sent in order, so this one arrives after any write of the deleted one.
  await startEventForm(page, 'Bowling');
  await getButton(page, 'Create event').click();
  await page.context().setOffline(false);

  await expectRecordData(owner, 'event').toMatchObject([
    {title: 'Picnic'},
    {title: 'Bowling'},
  ]);
  expect(committedIds.size).toBe(1);
});

test('Add to calendar exports an event', async ({createOrgPhones, openAs}) => {
  const [owner] = await createOrgPhones('Ada Quill');
  const {data} = await commitEvent(owner, 'Pizza, games; swim 🎉', {
    startsAt: '2036-06-20T17:00:00Z',
    endsAt: '2036-06-20T21:30:00Z',
    location: 'The Boathouse',
  });
  const page = await openAs(owner.account);
  await openEvent(page, data.title);

  const download = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();

  const calendarText = await readFile(await (await download).path(), 'utf8');
  expect(calendarText.split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20360620T170000Z',
      'DTEND:20360620T213000Z',
      'SUMMARY:Pizza\\, games\\; swim 🎉',
      'LOCATION:The Boathouse',
    ]),
  );
});

test('an event that started five minutes ago is at the top, marked as on now', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner] = await createOrgPhones('Ada Quill');
  await commitEvent(owner, 'Later party');
  await commitEvent(owner, 'Current party', {startsIn: {minutes: -5}});
  await commitEvent(owner, 'Earlier party', {startsIn: {days: -40}});
  const page = await openAs(owner.account);

  await openTab(page, 'Events');

  await expect(getEventButton(page, /^\w+ party$/)).toHaveText([
    /On now.*Current party/,
    /Later party/,
    /Earlier party/,
  ]);
});

test('a member replies, changes the reply and finds it in the guest list', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Ada Quill', 'Ben Marsh');
  await commitEvent(owner, 'Picnic');
  await commitEvent(owner, 'Quiz night', {startsIn: {days: 9}});
  const page = await openAs(member.account);
  await openTab(page, 'Events');

  await getButton(page, 'RSVP to Quiz night').click();
  await getButton(page.getByRole('dialog'), 'Going').click();
  await getEventButton(page, 'Quiz night').click();
  await expect(page.getByRole('radio', {name: 'Going · 2'})).toBeChecked();

  await page.getByRole('radio', {name: 'Maybe · 0'}).click();
  await getButton(page, 'Guest list').click();
  await page.getByRole('radio', {name: 'Maybe · 1', checked: false}).click();
  await expect(getButton(page, 'Ben Marsh')).toBeVisible();
});

test('a member replies to the next event from its card', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner, member] = await createOrgPhones('Ada Quill', 'Ben Marsh');
  await commitEvent(owner, 'Picnic');
  const page = await openAs(member.account);
  await openTab(page, 'Events');

  await getButton(page, 'RSVP to Picnic').click();
  await getButton(page.getByRole('dialog'), 'Going').click();

  await expect(page.getByText('2 going')).toBeVisible();
});

test('the organiser reorders activities by dragging and from the menu', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner] = await createOrgPhones('Ada Quill');
  const event = await commitEvent(owner, 'Picnic');
  await commitActivities(owner, event, ['Flags', 'Songs', 'Films']);
  const page = await openAs(owner.account);
  await openEvent(page, 'Picnic');

  await dragActivity(page, 'Flags', 60);
  await page.mouse.up();
  await expect
    .poll(() => listActivityTitles(page))
    .toEqual(['Songs', 'Flags', 'Films']);

  await getButton(page, 'Move Films').press('Enter');
  await getButton(page, 'Move up').click();
  await expect
    .poll(() => {
      const {getRecord} = owner.org.records;
      return getRecord(event.id).data.activityIds.map(
        id => getRecord(id).data.title,
      );
    })
    .toEqual(['Songs', 'Films', 'Flags']);
});

test('the Upgrade prompt replaces Add at five activities', async ({
  createOrgPhones,
  openAs,
}) => {
  const [owner] = await createOrgPhones('Ada Quill');
  const event = await commitEvent(owner, 'Picnic');
  await commitActivities(owner, event, ['One', 'Two', 'Three', 'Four']);
  const page = await openAs(owner.account);
  await openEvent(page, 'Picnic');
  await getButton(page, 'Add an activity').waitFor();

  await commitActivities(owner, event, ['Five']);

  await expect(page.getByTestId('upgrade-prompt')).toBeVisible();
  await expect(getButton(page, 'Add an activity')).toBeHidden();
});
