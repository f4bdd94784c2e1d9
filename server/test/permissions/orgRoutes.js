import {randomBytes, randomUUID} from 'node:crypto';
import {DAY_MS} from '../../src/durations.js';
import {removeMember} from '../support/adminRequests.js';
import {
  buildInvite,
  buildKeyCreation,
  buildOrgCreation,
  buildUpdate,
} from '../support/factories.js';
import {createRecord, putRecord, uploadMedia} from '../support/requests.js';
import {assertSuccess} from '../support/testServer.js';
import {arrangeInvite} from './accountRoutes.js';
import {
  ADMINS,
  ALLOWED,
  MEMBERS,
  OWNER_ONLY,
  UNPAUSED_MEMBERS,
  expectForMembers,
} from './actors.js';

const MONTH_MS = 30 * DAY_MS;

const arrangeOtherMember = async ({server, org, owner}) => ({
  userId: (await server.addMember(org, owner)).id,
});

const arrangeOwnPost = async ({org, member}) => {
  const post = await createRecord(org, member);
  return {post, recordId: post.id};
};

const arrangeOwnMedia = async ({org, member}) => {
  const {mediaRef} = assertSuccess(
    await uploadMedia(member, org, randomBytes(64)),
  );
  await createRecord(org, member, {mediaRefs: [mediaRef]});
  return {mediaRef};
};

const arrangeRetiredKey = async ({server, org, owner}) => {
  assertSuccess(
    await removeMember(owner, org, await server.addMember(org, owner)),
  );
};

export const ORG_ROUTE_CASES = {
  'GET /orgs/{orgId}': {expected: MEMBERS},
  'PATCH /orgs/{orgId}': {
    expected: ADMINS,
    buildBody: () => ({isPaused: false}),
  },
  'DELETE /orgs/{orgId}': {expected: OWNER_ONLY},
  'POST /orgs/{orgId}/replacement': {
    expected: OWNER_ONLY,
    buildBody: () => buildOrgCreation(),
  },
  'POST /orgs/{orgId}/visits': {expected: MEMBERS},
  'POST /orgs/{orgId}/storage-check': {expected: MEMBERS},
  'GET /orgs/{orgId}/storage-usage': {expected: ADMINS},
  'GET /orgs/{orgId}/history': {expected: ADMINS},

  'PATCH /orgs/{orgId}/members/{userId}': {
    expected: ADMINS,
    arrange: arrangeOtherMember,
    buildBody: () => ({role: 'admin'}),
  },
  'DELETE /orgs/{orgId}/members/{userId}': {
    expected: ADMINS,
    arrange: arrangeOtherMember,
  },
  'PUT /orgs/{orgId}/teams/{teamId}/members': {
    expected: ADMINS,
    arrange: async ({org, owner}) => ({
      teamId: (await createRecord(org, owner, {type: 'team'})).id,
    }),
    buildBody: ({actor}) => ({userIds: [actor.id]}),
  },

  'GET /orgs/{orgId}/invites': {expected: ADMINS},
  'POST /orgs/{orgId}/invites': {
    expected: ADMINS,
    buildBody: ({org}) => buildInvite(org),
  },
  'PATCH /orgs/{orgId}/invites/{inviteId}': {
    expected: ADMINS,
    arrange: arrangeInvite,
    buildBody: () => ({usesLeft: 5}),
  },
  'DELETE /orgs/{orgId}/invites/{inviteId}': {
    expected: ADMINS,
    arrange: arrangeInvite,
  },

  'GET /orgs/{orgId}/scopes/{scopeId}/key-holders': {
    expected: MEMBERS,
    arrange: ({org}) => ({scopeId: org.id}),
  },
  'POST /orgs/{orgId}/keys': {
    expected: MEMBERS,
    arrange: arrangeRetiredKey,
    buildBody: ({org, owner, actor}) =>
      buildKeyCreation(org.id, [owner, actor]),
  },

  'GET /orgs/{orgId}/records': {expected: MEMBERS, query: {since: 0}},
  'PUT /orgs/{orgId}/records/{recordId}': {
    expected: UNPAUSED_MEMBERS,
    arrange: arrangeOwnPost,
    sendRequest: ({actor, post}) => putRecord(actor, buildUpdate(post)),
  },
  'DELETE /orgs/{orgId}/records/{recordId}': {
    expected: UNPAUSED_MEMBERS,
    arrange: arrangeOwnPost,
    query: {mutationId: randomUUID()},
  },
  'POST /media': {
    expected: UNPAUSED_MEMBERS,
    sendRequest: ({actor, org}) => uploadMedia(actor, org, randomBytes(64)),
  },
  'GET /media/{mediaRef}': {
    expected: expectForMembers(ALLOWED, 'not_found'),
    arrange: arrangeOwnMedia,
  },

  'GET /orgs/{orgId}/events/{eventId}/gallery-summary': {
    expected: MEMBERS,
    arrange: async ({org, owner}) => ({
      eventId: (
        await createRecord(org, owner, {
          type: 'event',
          effectiveAt: new Date().toISOString(),
        })
      ).id,
    }),
  },

  'GET /orgs/{orgId}/subscription': {expected: ADMINS},
  'POST /orgs/{orgId}/subscription': {
    expected: ADMINS,
    buildBody: ({org}) => ({
      store: 'play_store',
      receipt: `fake:pro_monthly:${org.id}:${Date.now() + MONTH_MS}`,
    }),
  },
};
