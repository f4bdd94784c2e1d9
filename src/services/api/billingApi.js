import {getResponseBody} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const createBillingApi = httpClient => ({
  /** @returns {Promise<Schemas['OrgSubscription']>} */
  getSubscription: orgId =>
    httpClient.get(`/orgs/${orgId}/subscription`).then(getResponseBody),

  /** @type {(orgId: string, request: Schemas['Receipt']) => Promise<Schemas['OrgSubscription']>} */
  submitReceipt: (orgId, request) =>
    httpClient
      .post(`/orgs/${orgId}/subscription`, request)
      .then(getResponseBody),
});
