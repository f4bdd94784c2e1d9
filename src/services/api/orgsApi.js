import {getResponseBody} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const createOrgsApi = httpClient => ({
  /** @returns {Promise<Schemas['OrgList']>} */
  listOrgs: () => httpClient.get('/orgs').then(getResponseBody),

  /** @type {(request: Schemas['OrgCreation']) => Promise<Schemas['OrgSnapshot']>} */
  createOrg: request => httpClient.post('/orgs', request).then(getResponseBody),

  /** @returns {Promise<Schemas['OrgSnapshot']>} */
  getSnapshot: orgId => httpClient.get(`/orgs/${orgId}`).then(getResponseBody),

  saveVisit: orgId => httpClient.post(`/orgs/${orgId}/visits`),

  checkStorage: orgId => httpClient.post(`/orgs/${orgId}/storage-check`),

  /** @returns {Promise<Schemas['KeyHolders']>} */
  getKeyHolders: (orgId, scopeId) =>
    httpClient
      .get(`/orgs/${orgId}/scopes/${scopeId}/key-holders`)
      .then(getResponseBody),

  /** @param {Schemas['KeyCreation']} request */
  createKey: (orgId, request) =>
    httpClient.post(`/orgs/${orgId}/keys`, request),
});
