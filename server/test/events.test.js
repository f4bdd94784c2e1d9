import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {historyEntries} from '../src/db/schema/orgs.js';
import {buildRecord, buildUpdate} from './support/factories.js';
import {createRecord, deleteRecord, putRecord} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const {backend, addMember, createOrgFixture, updateOrgRow} = setUpServer();

const UPCOMING = {type: 'event', effectiveAt: '2099-06-18T21:00:00.000Z'};
const PAST = {type: 'event', effectiveAt: '2020-06-18T21:00:00.000Z'};
const CANCELLED = {attributes: {isCancelled: true}};
const RESTORED = {attributes: {isCancelled: false}};
const EVENT_LIMIT_ERROR = {status: 403, body: {code: 'event_limit_reached'}};

const buildChildFields = (type, event) => ({type, parentId: event.id});

const createRecords = (count, ...args) =>
  Promise.all(Array.from({length: count}, () => createRecord(...args)));

/** Sends `count` new records at once, and resolves to the error codes of the refused ones. */
const putConcurrently = async (count, org, author, fields) => {
  const responses = await Promise.all(
    Array.from({length: count}, () =>
      putRecord(author, buildRecord(org, author, fields)),
    ),
  );
  return responses.flatMap(response => response.body.code ?? []);
};

const createFixtureAtLimit = async columns => {
  const {org, member} = await createOrgFixture(columns);
  const [event] = await createRecords(3, org, member, UPCOMING);
  const putUpcomingEvent = () =>
    putRecord(member, buildRecord(org, member, UPCOMING));
  return {org, member, event, putUpcomingEvent};
};

describe('the event quota', () => {
  it('commits 3 of 5 concurrent upcoming events', async () => {
    const {org, member} = await createOrgFixture();

    expect(await putConcurrently(5, org, member, UPCOMING)).toEqual([
      'event_limit_reached',
      'event_limit_reached',
    ]);
  });

  it('rejects moving a past event into the future at the limit', async () => {
    const {org, member} = await createFixtureAtLimit();
    const pastEvent = await createRecord(org, member, PAST);

    expect(
      await putRecord(member, buildUpdate(pastEvent, UPCOMING)),
    ).toMatchObject(EVENT_LIMIT_ERROR);
  });

  it('does not count a cancelled event', async () => {
    const {member, event, putUpcomingEvent} = await createFixtureAtLimit();

    await putRecord(member, buildUpdate(event, CANCELLED));

    expect((await putUpcomingEvent()).status).toBe(200);
  });

  it('does not count a deleted event', async () => {
    const {member, event, putUpcomingEvent} = await createFixtureAtLimit();

    await deleteRecord(member, event);

    expect((await putUpcomingEvent()).status).toBe(200);
  });

  it('rejects restoring a cancelled event at the limit', async () => {
    const {org, member} = await createFixtureAtLimit();
    const event = await createRecord(org, member, {...UPCOMING, ...CANCELLED});

    expect(await putRecord(member, buildUpdate(event, RESTORED))).toMatchObject(
      EVENT_LIMIT_ERROR,
    );
  });

  it('does not limit a Pro organisation', async () => {
    const {putUpcomingEvent} = await createFixtureAtLimit({plan: 'pro'});

    expect((await putUpcomingEvent()).status).toBe(200);
  });

  it('accepts an edit while a downgraded organisation is over the limit', async () => {
    const {org, member} = await createOrgFixture({plan: 'pro'});
    const [event] = await createRecords(5, org, member, UPCOMING);
    await updateOrgRow(org, {plan: 'free'});

    expect((await putRecord(member, buildUpdate(event))).status).toBe(200);
  });

  it('rejects an isCancelled attribute that is not a boolean', async () => {
    const {org, member} = await createOrgFixture();
    const event = buildRecord(org, member, {
      ...UPCOMING,
      attributes: {isCancelled: 'yes'},
    });

    expect((await putRecord(member, event)).status).toBe(400);
  });
});

describe('the activity quota', () => {
  it('commits 5 of 7 concurrent activities', async () => {
    const {org, owner, member} = await createOrgFixture();
    const event = await createRecord(org, owner, UPCOMING);

    expect(
      await putConcurrently(
        7,
        org,
        member,
        buildChildFields('activity', event),
      ),
    ).toEqual(['activity_limit_reached', 'activity_limit_reached']);
  });

  it('accepts an edit while a downgraded organisation is over the limit', async () => {
    const {org, member} = await createOrgFixture({plan: 'pro'});
    const event = await createRecord(org, member, UPCOMING);
    const [activity] = await createRecords(
      6,
      org,
      member,
      buildChildFields('activity', event),
    );
    await updateOrgRow(org, {plan: 'free'});

    expect((await putRecord(member, buildUpdate(activity))).status).toBe(200);
  });
});

describe('permissions', () => {
  it("rejects a member's edit of another member's event", async () => {
    const {org, owner, member} = await createOrgFixture();
    const event = await createRecord(org, owner, UPCOMING);

    expect((await putRecord(member, buildUpdate(event))).status).toBe(403);
  });

  it.each([
    {type: 'activity', actor: 'organiser', expectedStatus: 200},
    {type: 'activity', actor: 'member', expectedStatus: 403},
    {type: 'gallery_item', actor: 'owner', expectedStatus: 200},
    {type: 'gallery_item', actor: 'organiser', expectedStatus: 403},
    {type: 'rsvp', actor: 'owner', expectedStatus: 403},
  ])(
    "answers $expectedStatus when $actor deletes another member's $type",
    async ({type, actor, expectedStatus}) => {
      const {org, owner, member} = await createOrgFixture();
      const organiser = await addMember(org, owner);
      const author = await addMember(org, owner);
      const event = await createRecord(org, organiser, UPCOMING);
      const record = await createRecord(
        org,
        author,
        buildChildFields(type, event),
      );

      const response = await deleteRecord(
        {owner, member, organiser}[actor],
        record,
      );

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('the history', () => {
  it('has one entry for each change to an event', async () => {
    const {org, member} = await createOrgFixture();
    let event = await createRecord(org, member, UPCOMING);
    for (const changes of [{}, CANCELLED, RESTORED]) {
      event = buildUpdate(event, changes);
      assertSuccess(await putRecord(member, event));
    }
    await deleteRecord(member, event);

    const entries = await backend.context.db
      .select()
      .from(historyEntries)
      .where(eq(historyEntries.targetRef, event.id));

    expect(entries.map(entry => entry.action).sort()).toEqual([
      'event.cancelled',
      'event.created',
      'event.deleted',
      'event.restored',
      'event.updated',
    ]);
  });
});

describe('the gallery summary', () => {
  const getSummary = async (user, org, event) =>
    assertSuccess(
      await user.sendRequest(
        'GET',
        `/orgs/${org.id}/events/${event.id}/gallery-summary`,
      ),
    );

  it('counts the remaining items and their authors', async () => {
    const {org, owner, member} = await createOrgFixture();
    const event = await createRecord(org, owner, PAST);
    const fields = buildChildFields('gallery_item', event);
    const [item] = await createRecords(3, org, member, fields);
    await createRecord(org, owner, fields);
    await deleteRecord(member, item);

    expect(await getSummary(member, org, event)).toEqual({
      itemCount: 3,
      contributorCount: 2,
    });
  });

  it("counts nothing for another organisation's event", async () => {
    const {org, owner} = await createOrgFixture();
    const other = await createOrgFixture();
    const event = await createRecord(org, owner, PAST);
    await createRecord(org, owner, buildChildFields('gallery_item', event));

    expect(await getSummary(other.member, other.org, event)).toEqual({
      itemCount: 0,
      contributorCount: 0,
    });
  });
});
