import {getResponseBody} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const createInvitesApi = httpClient => ({
  /** @returns {Promise<Schemas['InviteList']>} */
  listInvites: orgId =>
    httpClient.get(`/orgs/${orgId}/invites`).then(getResponseBody),

  /** @type {(orgId: string, request: Schemas['InviteCreation']) => Promise<Schemas['Invite']>} */
  createInvite: (orgId, request) =>
    httpClient.post(`/orgs/${orgId}/invites`, request).then(getResponseBody),

  /** @returns {Promise<Schemas['Invite']>} */
  updateInvite: (orgId, inviteId, limits) =>
    httpClient
      .patch(`/orgs/${orgId}/invites/${inviteId}`, limits)
      .then(getResponseBody),

  revokeInvite: (orgId, inviteId) =>
    httpClient.delete(`/orgs/${orgId}/invites/${inviteId}`),

  /** @returns {Promise<Schemas['InviteLookup']>} */
  lookUpInvite: lookupToken =>
    httpClient.post('/invites/lookup', {lookupToken}).then(getResponseBody),

  /** @param {Schemas['InviteRedemption']} request */
  redeemInvite: request => httpClient.post('/invites/redemption', request),
});
