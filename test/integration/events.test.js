import path from 'node:path';
import {describe, expect, it} from 'vitest';
import {EVENTS_NOTIFICATION_RULES} from '../../src/stores/notifications/rules/events';
import {setUpBackend} from '../support/backend';
import {commitEvent} from '../support/eventActions';
import {PHOTO_PATH} from '../support/posts';

const {createOrgPhones} = setUpBackend();

/** `changeEvent(change)` runs `change(admin.org, event)` and delivers the result to the organiser's phone. */
const createEventFixture = async () => {
  const [admin, organiser] = await createOrgPhones('Ada', 'Ben');
  const event = await commitEvent(organiser, 'Picnic');
  await admin.org.synchronize();
  const changeEvent = async change => {
    await change(admin.org, event);
    await admin.org.records.waitUntilSynced(event.id);
    await organiser.org.synchronize();
  };
  return {admin, organiser, event, changeEvent};
};

const moveEvent = (org, event) =>
  org.events.updateDetails(event, {location: 'Castle Park'});
const cancelEvent = (org, event) => org.events.setCancelled(event.id, true);
const deleteEvent = (org, event) => org.records.deleteRecord(event.id);
const reorderActivities = (org, event) =>
  org.events.setActivityOrder(event.id, [crypto.randomUUID()]);

describe('an edit from a form that opened earlier', () => {
  const renameEvent = async ({org}, event) =>
    org.records.waitUntilSynced(
      await org.events.updateDetails(event, {title: 'Barbecue'}),
    );

  it('keeps a cancellation made meanwhile', async () => {
    const {organiser, event, changeEvent} = await createEventFixture();
    await changeEvent(cancelEvent);

    const {data} = await renameEvent(organiser, event);

    expect(data).toMatchObject({title: 'Barbecue', isCancelled: true});
  });

  it('conflicts with another edit instead of overwriting it', async () => {
    const {organiser, event, changeEvent} = await createEventFixture();
    await changeEvent(moveEvent);

    await expect(renameEvent(organiser, event)).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });
});

describe('the notification rules', () => {
  const collectMatchedKinds = ({org}) => {
    const kinds = [];
    org.records.subscribeToCommits(changes => {
      for (const change of changes) {
        const rules = EVENTS_NOTIFICATION_RULES.filter(
          rule =>
            rule.recordType === change.record.type &&
            rule.matchChange(change, org),
        );
        kinds.push(...rules.map(rule => rule.kind));
      }
    });
    return kinds;
  };

  it.each([
    ['an upcoming', {days: 2}, ['eventCreated']],
    ['a past', {days: -2}, []],
  ])(
    'classify the creation of %s event',
    async (_description, startsIn, expectedKinds) => {
      const [author, reader] = await createOrgPhones('Ada', 'Ben');
      const kinds = collectMatchedKinds(reader);

      await commitEvent(author, 'Picnic', {startsIn});
      await reader.org.synchronize();

      expect(kinds).toEqual(expectedKinds);
    },
  );

  it.each([
    ['an edit', moveEvent, ['eventChanged']],
    ['a cancellation', cancelEvent, ['eventCancelled']],
    ['a deletion', deleteEvent, ['eventCancelled']],
    ['a reorder', reorderActivities, []],
  ])('classify %s', async (_description, change, expectedKinds) => {
    const {organiser, changeEvent} = await createEventFixture();
    const kinds = collectMatchedKinds(organiser);

    await changeEvent(change);

    expect(kinds).toEqual(expectedKinds);
  });
});

describe('adding to a gallery', () => {
  it('queues the readable files when another is not an image', async () => {
    const {organiser, event} = await createEventFixture();
    const assets = [PHOTO_PATH, path.resolve('package.json'), PHOTO_PATH].map(
      uri => ({kind: 'photo', uri}),
    );

    const errors = await organiser.org.events.gallery.addAssets(
      event.id,
      assets,
    );

    expect(errors.map(error => error.code)).toEqual(['media_unsupported']);
    expect(
      organiser.org.records.listRecords('gallery_item', event.id),
    ).toHaveLength(2);
  });
});
