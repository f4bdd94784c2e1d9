import {describe, expect, it} from 'vitest';
import {
  CANCELLED,
  PAST,
  RESTORED,
  UPCOMING,
  buildChildFields,
} from './support/events.js';
import {buildRecord, buildUpdate} from './support/factories.js';
import {
  createRecord,
  createRecords,
  deleteRecord,
  putRecord,
} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {createOrgFixture, updateOrgRow} = setUpServer();

const EVENT_LIMIT_ERROR = {status: 403, body: {code: 'event_limit_reached'}};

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
