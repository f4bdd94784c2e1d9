import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {keys} from '../src/db/schema/keys.js';
import {
  buildGrants,
  buildMessage,
  buildReport,
  createChatFixture,
  createMessage,
} from './support/chat.js';
import {buildRecord} from './support/factories.js';
import {createRecord, getSnapshot, putRecord} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const server = setUpServer();

const postReport = ({org, recipient}, report) =>
  recipient.sendRequest('POST', `/orgs/${org.id}/reports`, report);

const createReportFixture = async (messageCount = 1) => {
  const fixture = await createChatFixture(server);
  for (let index = 0; index < messageCount; index++) {
    await createMessage(fixture.conversation, fixture.sender);
  }
  const report = assertSuccess(await postReport(fixture, buildReport(fixture)));
  const path = `/orgs/${fixture.org.id}/reports/${report.id}`;
  return {...fixture, report, path};
};

describe('creating a report', () => {
  it.each([
    [
      'a grant for a member who is not an admin',
      ({recipient, sender}) => ({grants: buildGrants([recipient, sender])}),
      'key_conflict',
    ],
    [
      'no grant for the reporter',
      ({owner}) => ({grants: buildGrants([owner])}),
      'invalid_request',
    ],
    [
      'a reported member outside the conversation',
      ({owner}) => ({reportedUserId: owner.id}),
      'invalid_request',
    ],
    [
      'the reporter as the reported member',
      ({recipient}) => ({reportedUserId: recipient.id}),
      'invalid_request',
    ],
    [
      "a conversation's id",
      ({conversation}) => ({id: conversation.id}),
      'invalid_request',
    ],
    ["the organisation's id", ({org}) => ({id: org.id}), 'id_conflict'],
  ])('refuses %s', async (label, buildOverrides, code) => {
    const fixture = await createChatFixture(server);
    const report = buildReport(fixture, buildOverrides(fixture));

    expect((await postReport(fixture, report)).body.code).toBe(code);
  });

  it('refuses a grant for the reported admin', async () => {
    const fixture = await createChatFixture(server);
    const post = await createRecord(fixture.org, fixture.owner);

    const response = await postReport(fixture, {
      id: randomUUID(),
      recordId: post.id,
      grants: buildGrants([fixture.recipient, fixture.owner]),
    });

    expect(response.body.code).toBe('key_conflict');
  });

  it('returns the first result when the request is repeated', async () => {
    const fixture = await createChatFixture(server);
    const report = buildReport(fixture);

    const first = assertSuccess(await postReport(fixture, report));
    const second = assertSuccess(await postReport(fixture, report));

    expect(second).toEqual(first);
  });

  it('refuses the 21st pending report of one member', async () => {
    const fixture = await createChatFixture(server);
    for (let index = 0; index < 20; index++) {
      assertSuccess(await postReport(fixture, buildReport(fixture)));
    }

    const response = await postReport(fixture, buildReport(fixture));

    expect(response.body.code).toBe('report_limit_reached');
  });

  it("looks like a key's expiry to the reported member", async () => {
    const fixture = await createChatFixture(server);
    const {org, sender, conversation} = fixture;
    const setExpiry = expiresAt =>
      server.backend.context.db
        .update(keys)
        .set({expiresAt})
        .where(eq(keys.id, conversation.keyId));
    const observeKey = async () => ({
      keyGrants: (await getSnapshot(sender, org)).keyGrants,
      error: (await putRecord(sender, buildMessage(conversation, sender))).body,
    });
    await setExpiry(new Date(0));
    const afterExpiry = await observeKey();
    await setExpiry(null);

    assertSuccess(await postReport(fixture, buildReport(fixture)));

    expect(afterExpiry.error.code).toBe('stale_key');
    expect(await observeKey()).toEqual(afterExpiry);
  });
});

describe('reviewing', () => {
  describe.each([
    [
      'the transcript',
      (user, path) => user.sendRequest('GET', `${path}/transcript`),
    ],
    [
      'a status change',
      (user, path) => user.sendRequest('PATCH', path, {status: 'reviewing'}),
    ],
  ])('%s', (label, sendRequest) => {
    it.each(['sender', 'recipient'])('is refused to the %s', async role => {
      const {path, [role]: user} = await createReportFixture();

      expect((await sendRequest(user, path)).status).toBe(404);
    });

    it('is refused once the report is closed', async () => {
      const {owner, path} = await createReportFixture();

      assertSuccess(await owner.sendRequest('PATCH', path, {status: 'closed'}));

      expect((await sendRequest(owner, path)).body.code).toBe('report_closed');
    });
  });

  it('is refused to a reviewer who is no longer an admin', async () => {
    const {org, owner, path} = await createReportFixture();
    const admin = await server.addMember(org, owner, 'admin');
    const grants = buildGrants([admin]);
    await owner.sendRequest('POST', `${path}/grants`, {grants});
    assertSuccess(await admin.sendRequest('GET', `${path}/transcript`));

    await owner.sendRequest('PATCH', `/orgs/${org.id}/members/${admin.id}`, {
      role: 'member',
    });

    const response = await admin.sendRequest('GET', `${path}/transcript`);
    expect(response.status).toBe(404);
  });

  it('pages the transcript, and no cursor passes the report', async () => {
    const {owner, sender, conversation, path} = await createReportFixture(3);
    await server.backend.context.db
      .update(keys)
      .set({isRetired: false})
      .where(eq(keys.id, conversation.keyId));
    await createMessage(conversation, sender);
    const fetchPage = async before =>
      assertSuccess(
        await owner.sendRequest(
          'GET',
          `${path}/transcript?limit=2&before=${before}`,
        ),
      );

    const first = await fetchPage(1_000_000);
    const second = await fetchPage(first.cursor);

    expect(
      [first, second].map(page => [page.records.length, page.hasMore]),
    ).toEqual([
      [2, true],
      [1, false],
    ]);
  });
});

describe('notes', () => {
  const putNote = async ({org, report}, author) => {
    const routing = {
      type: 'report_note',
      parentId: report.id,
      keyId: report.id,
    };
    return (await putRecord(author, buildRecord(org, author, routing))).status;
  };

  it('are limited to one by the reporter', async () => {
    const fixture = await createReportFixture();

    expect([
      await putNote(fixture, fixture.recipient),
      await putNote(fixture, fixture.recipient),
    ]).toEqual([200, 403]);
  });

  it('are refused from the reported member', async () => {
    const fixture = await createReportFixture();

    expect(await putNote(fixture, fixture.sender)).toBe(403);
  });

  it('are accepted from a reviewer once they have closed the report', async () => {
    const fixture = await createReportFixture();
    const {owner, path} = fixture;
    const whileOpen = await putNote(fixture, owner);

    await owner.sendRequest('PATCH', path, {status: 'closed'});

    expect([whileOpen, await putNote(fixture, owner)]).toEqual([403, 200]);
  });
});
