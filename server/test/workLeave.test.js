import {describe, expect, it} from 'vitest';
import {listHistoryEntries} from './support/adminRequests.js';
import {buildRecord, buildUpdate} from './support/factories.js';
import {
  createRecord,
  deleteRecord,
  listRecords,
  listSortedStatuses,
  putRecord,
} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';
import {getDateFromToday, listReadableIds} from './support/work.js';

const {addMember, createOrgFixture} = setUpServer();

const createRequest = (org, member, endDayOffset = 10) =>
  createRecord(org, member, {
    type: 'leave_request',
    effectiveAt: getDateFromToday(endDayOffset),
  });

const buildChild = (request, fields) =>
  buildRecord(
    {id: request.orgId},
    {id: request.authorId},
    {parentId: request.id, ...fields},
  );

const buildDecision = (request, attributes) =>
  buildChild(request, {
    type: 'leave_decision',
    attributes: {
      status: 'approved',
      requestVersion: 1,
      decisionCount: 0,
      ...attributes,
    },
  });

const buildCancellation = request =>
  buildChild(request, {type: 'leave_cancellation'});

const createRequestFixture = async endDayOffset => {
  const fixture = await createOrgFixture();
  return {
    ...fixture,
    request: await createRequest(fixture.org, fixture.member, endDayOffset),
  };
};

const createApprovalFixture = async endDayOffset => {
  const fixture = await createRequestFixture(endDayOffset);
  const decision = buildDecision(fixture.request);
  assertSuccess(await putRecord(fixture.owner, decision));
  return {...fixture, decision};
};

describe('a member', () => {
  it('cannot approve their own leave', async () => {
    const {member, request} = await createRequestFixture();

    expect((await putRecord(member, buildDecision(request))).status).toBe(403);
  });

  it.each([
    ['approve', buildDecision],
    ['cancel', buildCancellation],
  ])("cannot %s another member's leave", async (_, buildWrite) => {
    const {org, owner, request} = await createRequestFixture();
    const colleague = await addMember(org, owner);

    expect((await putRecord(colleague, buildWrite(request))).status).toBe(404);
  });

  it("cannot replace an admin's decision", async () => {
    const {member, decision} = await createApprovalFixture();

    expect((await putRecord(member, buildUpdate(decision))).status).toBe(403);
  });

  it.each(['request', 'decision'])('cannot delete the %s', async name => {
    const {member, [name]: record} = await createApprovalFixture();

    expect((await deleteRecord(member, record)).status).toBe(403);
  });

  it('cannot edit a decided request', async () => {
    const {member, request} = await createApprovalFixture();

    expect((await putRecord(member, buildUpdate(request))).body.code).toBe(
      'leave_not_pending',
    );
  });

  it("cannot read another member's leave", async () => {
    const {org, owner, member, request, decision} =
      await createApprovalFixture();
    const colleague = await addMember(org, owner);
    const cancellation = buildCancellation(request);
    assertSuccess(await putRecord(member, cancellation));
    const writes = [request, decision, cancellation];

    expect(await listReadableIds(member, org, writes)).toHaveLength(3);
    expect(await listReadableIds(owner, org, writes)).toHaveLength(3);
    expect(await listReadableIds(colleague, org, writes)).toEqual([]);
  });

  it('cannot set the allowance', async () => {
    const {org, member} = await createOrgFixture();

    expect(
      (
        await putRecord(
          member,
          buildRecord(org, member, {type: 'org_settings'}),
        )
      ).status,
    ).toBe(403);
  });
});

describe('approved leave that has ended', () => {
  it('cannot be cancelled by its member', async () => {
    const {member, request} = await createApprovalFixture(-3);

    expect(
      (await putRecord(member, buildCancellation(request))).body.code,
    ).toBe('leave_already_taken');
  });

  it('can be cancelled by an admin', async () => {
    const {owner, request} = await createApprovalFixture(-3);

    expect((await putRecord(owner, buildCancellation(request))).status).toBe(
      200,
    );
  });
});

describe('a decision', () => {
  it('enters the history with its status', async () => {
    const {org, owner, request} = await createApprovalFixture();

    expect(
      await listHistoryEntries(owner, org, 'leave.approved'),
    ).toMatchObject([{actorId: owner.id, targetRef: request.id}]);
  });

  it('is rejected when the request was edited meanwhile', async () => {
    const {owner, member, request} = await createRequestFixture();
    assertSuccess(await putRecord(member, buildUpdate(request)));

    expect((await putRecord(owner, buildDecision(request))).body.code).toBe(
      'leave_changed',
    );
  });

  it('is rejected when the request was cancelled meanwhile', async () => {
    const {owner, member, request} = await createRequestFixture();
    assertSuccess(await putRecord(member, buildCancellation(request)));

    expect((await putRecord(owner, buildDecision(request))).body.code).toBe(
      'leave_not_pending',
    );
  });

  it('is rejected with an unknown status', async () => {
    const {owner, request} = await createRequestFixture();

    expect(
      (await putRecord(owner, buildDecision(request, {status: 'maybe'})))
        .status,
    ).toBe(400);
  });

  it("commits for one of two admins who concurrently approve a member's requests", async () => {
    const {org, owner, member, request} = await createRequestFixture();
    const secondAdmin = await addMember(org, owner, 'admin');
    const secondRequest = await createRequest(org, member);

    const responses = await Promise.all([
      putRecord(owner, buildDecision(request)),
      putRecord(secondAdmin, buildDecision(secondRequest)),
    ]);

    expect(listSortedStatuses(responses)).toEqual([200, 409]);
  });

  it('removes its request from the isChildless query', async () => {
    const {org, owner, member} = await createApprovalFixture();
    const pendingRequest = await createRequest(org, member);

    const {body} = await listRecords(owner, org, {
      type: 'leave_request',
      isChildless: true,
    });

    expect(body.records.map(record => record.id)).toEqual([pendingRequest.id]);
  });
});
