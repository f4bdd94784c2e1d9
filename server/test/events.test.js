import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {historyEntries} from '../src/db/schema/orgs.js';
import {
  CANCELLED,
  RESTORED,
  UPCOMING,
  buildChildFields,
} from './support/events.js';
import {buildUpdate} from './support/factories.js';
import {createRecord, deleteRecord, putRecord} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const {backend, addMember, createOrgFixture} = setUpServer();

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
