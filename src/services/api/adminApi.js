import {getResponseBody} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const createAdminApi = httpClient => ({
  /** @param {Schemas['OrgSettingsUpdate']} settings */
  updateOrg: (orgId, settings) => httpClient.patch(`/orgs/${orgId}`, settings),

  setRole: (orgId, userId, role) =>
    httpClient.patch(`/orgs/${orgId}/members/${userId}`, {role}),

  removeMember: (orgId, userId) =>
    httpClient.delete(`/orgs/${orgId}/members/${userId}`),

  setTeamMembers: (orgId, teamId, userIds) =>
    httpClient.put(`/orgs/${orgId}/teams/${teamId}/members`, {userIds}),

  /** @returns {Promise<Schemas['HistoryPage']>} */
  listHistory: (orgId, params) =>
    httpClient.get(`/orgs/${orgId}/history`, {params}).then(getResponseBody),

  /** @returns {Promise<Schemas['StorageUsage']>} */
  getStorageUsage: orgId =>
    httpClient.get(`/orgs/${orgId}/storage-usage`).then(getResponseBody),

  deleteOrg: orgId => httpClient.delete(`/orgs/${orgId}`),

  /** @param {Schemas['OrgCreation']} request */
  recreateOrg: (orgId, request) =>
    httpClient.post(`/orgs/${orgId}/replacement`, request),
});
