import {getResponseBody} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const createAccountApi = httpClient => ({
  /** @returns {Promise<Schemas['AppRequirements']>} */
  getAppRequirements: () =>
    httpClient.get('/app-requirements').then(getResponseBody),

  /** @type {(request: Schemas['AuthFlowRequest']) => Promise<Schemas['AuthFlow']>} */
  startSignIn: request =>
    httpClient.post('/auth/flows', request).then(getResponseBody),

  /** @returns {Promise<Schemas['Session']>} */
  createSession: request =>
    httpClient.post('/auth/session', request).then(getResponseBody),

  deleteSession: token =>
    httpClient.delete('/session', {
      headers: {Authorization: `Bearer ${token}`},
    }),

  /** @returns {Promise<Schemas['User']>} */
  getUser: () => httpClient.get('/me').then(getResponseBody),

  /** @returns {Promise<Schemas['UserStatus']>} */
  getUserStatus: userId =>
    httpClient.get(`/users/${userId}/status`).then(getResponseBody),

  /** @type {(request: Schemas['AuthFlowRequest']) => Promise<Schemas['AuthFlow']>} */
  startDriveConsent: request =>
    httpClient.post('/me/drive/flows', request).then(getResponseBody),

  /** @returns {Promise<Schemas['User']>} */
  saveDriveGrant: request =>
    httpClient.put('/me/drive', request).then(getResponseBody),

  /** @type {(identity: Schemas['Identity']) => Promise<Schemas['User']>} */
  createIdentity: identity =>
    httpClient.put('/me/identity', identity).then(getResponseBody),

  /** @type {(identity: Schemas['Identity']) => Promise<Schemas['User']>} */
  resetIdentity: identity =>
    httpClient.post('/me/identity/reset', identity).then(getResponseBody),

  deleteOtherSessions: () => httpClient.delete('/me/other-sessions'),

  /** @returns {Promise<Schemas['User']>} */
  revokeDriveGrant: () => httpClient.delete('/me/drive').then(getResponseBody),

  /** @returns {Promise<Schemas['User']>} */
  requestDeletion: confirmedOrgIds =>
    httpClient.post('/me/deletion', {confirmedOrgIds}).then(getResponseBody),

  /** @returns {Promise<Schemas['User']>} */
  cancelDeletion: () => httpClient.delete('/me/deletion').then(getResponseBody),
});
