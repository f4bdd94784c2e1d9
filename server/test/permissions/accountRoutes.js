import {createInvite} from '../support/adminRequests.js';
import {
  buildIdentity,
  buildOrgCreation,
  buildRedemption,
} from '../support/factories.js';
import {ANY_USER} from './actors.js';

const buildFlowRequest = () => ({
  redirectUri: 'ourfold://auth',
  codeChallenge: 'c'.repeat(43),
});

export const arrangeInvite = async ({org, owner}) => {
  const invite = await createInvite(owner, org);
  return {invite, inviteId: invite.id};
};

// A removal revokes the invite.
const INVITE_HOLDERS = {...ANY_USER, removedMember: 'invite_not_found'};

/** The routes that need no membership. */
export const ACCOUNT_ROUTE_CASES = {
  'GET /health': {expected: ANY_USER},
  'GET /app-requirements': {expected: ANY_USER},
  'POST /auth/flows': {expected: ANY_USER, buildBody: buildFlowRequest},
  'GET /auth/google/callback': {
    expected: ANY_USER,
    query: {state: 'unknown'},
  },
  'POST /auth/session': {
    expected: ANY_USER,
    buildBody: async ({server, actor}) => ({
      ...(await server.authorizeAccount('/auth/flows', {
        email: actor.email,
        name: actor.displayName,
      })),
      ageConfirmed: true,
    }),
  },
  'DELETE /session': {expected: ANY_USER},
  'GET /me': {expected: ANY_USER},
  'PUT /me/identity': {expected: ANY_USER, buildBody: buildIdentity},
  'POST /me/identity/reset': {expected: ANY_USER, buildBody: buildIdentity},
  'DELETE /me/other-sessions': {expected: ANY_USER},
  'POST /me/drive/flows': {expected: ANY_USER, buildBody: buildFlowRequest},
  'PUT /me/drive': {
    expected: ANY_USER,
    sendRequest: ({server, actor}) => server.grantDriveAccess(actor),
  },
  'DELETE /me/drive': {expected: ANY_USER},
  'POST /me/deletion': {expected: ANY_USER, buildBody: () => ({})},
  'DELETE /me/deletion': {expected: ANY_USER},
  'GET /users/{userId}/status': {
    expected: ANY_USER,
    arrange: ({owner}) => ({userId: owner.id}),
  },
  'GET /orgs': {expected: ANY_USER},
  'POST /orgs': {
    expected: ANY_USER,
    sendRequest: async ({server, actor}) => {
      await server.grantDriveAccess(actor);
      return actor.sendRequest('POST', '/orgs', buildOrgCreation());
    },
  },
  'POST /invites/lookup': {
    expected: INVITE_HOLDERS,
    arrange: arrangeInvite,
    buildBody: ({invite}) => ({lookupToken: invite.lookupToken}),
  },
  'POST /invites/redemption': {
    expected: {...INVITE_HOLDERS, pausedMember: 'org_paused'},
    arrange: arrangeInvite,
    buildBody: ({org, invite}) => buildRedemption(org, invite),
  },
};
