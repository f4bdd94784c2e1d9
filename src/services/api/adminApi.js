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
});
