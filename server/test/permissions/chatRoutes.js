import {randomUUID} from 'node:crypto';
import {
  buildGrants,
  buildMessage,
  createConversation,
} from '../support/chat.js';
import {buildRecord, generateBase64} from '../support/factories.js';
import {createRecord} from '../support/requests.js';
import {assertSuccess} from '../support/testServer.js';
import {
  ALLOWED,
  MEMBERS,
  UNPAUSED_MEMBERS,
  expectForMembers,
} from './actors.js';

const PARTICIPANTS = expectForMembers(ALLOWED, 'not_found');
const REVIEWERS = {...expectForMembers('not_found'), admin: ALLOWED};

const arrangePeer = ({owner}) => ({peerId: owner.id});

const arrangePost = async ({org, owner}) => ({
  post: await createRecord(org, owner),
});

const arrangeConversation = async ({org, owner, member}) => {
  const conversation = await createConversation(org, member, owner);
  return {conversation, conversationId: conversation.id};
};

/** `reporter` reports their conversation with `reportedUser`. Resolves to the report's id. */
export const createReport = async (org, reporter, reportedUser) => {
  const conversation = await createConversation(org, reporter, reportedUser);
  const report = {
    id: randomUUID(),
    conversationId: conversation.id,
    reportedUserId: reportedUser.id,
    sharedKeys: generateBase64(120),
    grants: buildGrants([reporter]),
  };
  assertSuccess(
    await reporter.sendRequest('POST', `/orgs/${org.id}/reports`, report),
  );
  return report.id;
};

/** The member holds the report's key, so only their role decides whether they may review it. */
const arrangeReport = async ({org, owner, member}) => ({
  reportId: await createReport(org, member, owner),
});

const buildAddress = ({org, conversationId}) => ({
  orgId: org.id,
  conversationId,
});

const buildWritePayload = ({orgId, id, ...write}) => ({
  orgId,
  recordId: id,
  write,
});

const RECEIPT_CASE = {
  expected: MEMBERS,
  arrange: arrangeConversation,
  buildPayload: fixture => ({...buildAddress(fixture), sequence: 1}),
};

export const CHAT_ROUTE_CASES = {
  'GET /orgs/{orgId}/conversations': {expected: MEMBERS},
  'PUT /orgs/{orgId}/direct-conversations/{peerId}': {
    expected: UNPAUSED_MEMBERS,
    arrange: arrangePeer,
  },
  'PATCH /orgs/{orgId}/conversations/{conversationId}': {
    expected: PARTICIPANTS,
    arrange: arrangeConversation,
    buildBody: () => ({isMuted: true}),
  },
  'PUT /orgs/{orgId}/blocks/{peerId}': {
    expected: MEMBERS,
    arrange: arrangePeer,
  },
  'DELETE /orgs/{orgId}/blocks/{peerId}': {
    expected: MEMBERS,
    arrange: arrangePeer,
  },

  'POST /orgs/{orgId}/reports': {
    expected: MEMBERS,
    arrange: arrangePost,
    buildBody: ({actor, post}) => ({
      id: randomUUID(),
      recordId: post.id,
      grants: buildGrants([actor]),
    }),
  },
  'GET /orgs/{orgId}/reports': {expected: MEMBERS},
  'GET /orgs/{orgId}/report-summary': {expected: MEMBERS},
  'PATCH /orgs/{orgId}/reports/{reportId}': {
    expected: REVIEWERS,
    arrange: arrangeReport,
    buildBody: () => ({status: 'closed'}),
  },
  'POST /orgs/{orgId}/reports/{reportId}/grants': {
    expected: MEMBERS,
    arrange: arrangeReport,
    buildBody: ({actor}) => ({grants: buildGrants([actor])}),
  },
  'GET /orgs/{orgId}/reports/{reportId}/transcript': {
    expected: REVIEWERS,
    arrange: arrangeReport,
  },
};

export const CHAT_EVENT_CASES = {
  'message.send': {
    expected: UNPAUSED_MEMBERS,
    arrange: arrangeConversation,
    buildPayload: ({conversation, actor}) =>
      buildWritePayload(buildMessage(conversation, actor)),
  },
  'message.delivered': RECEIPT_CASE,
  'message.read': RECEIPT_CASE,
  'reaction.add': {
    expected: UNPAUSED_MEMBERS,
    arrange: arrangePost,
    buildPayload: ({org, actor, post}) =>
      buildWritePayload(
        buildRecord(org, actor, {type: 'reaction', parentId: post.id}),
      ),
  },
  'conversation.typing': {
    expected: {...PARTICIPANTS, pausedMember: 'org_paused'},
    arrange: arrangeConversation,
    buildPayload: buildAddress,
  },
};
