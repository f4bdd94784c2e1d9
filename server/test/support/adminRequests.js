import {buildInvite, buildOrgCreation} from './factories.js';
import {getSnapshot} from './requests.js';
import {assertSuccess} from './testServer.js';

export const updateOrg = (user, org, settings) =>
  user.sendRequest('PATCH', `/orgs/${org.id}`, settings);

export const setRole = (user, org, target, role) =>
  user.sendRequest('PATCH', `/orgs/${org.id}/members/${target.id}`, {role});

export const removeMember = (user, org, target) =>
  user.sendRequest('DELETE', `/orgs/${org.id}/members/${target.id}`);

export const setTeamMembers = (user, team, members) =>
  user.sendRequest('PUT', `/orgs/${team.orgId}/teams/${team.id}/members`, {
    userIds: members.map(member => member.id),
  });

export const requestDeletion = (user, confirmedOrgs = []) =>
  user.sendRequest('POST', '/me/deletion', {
    confirmedOrgIds: confirmedOrgs.map(org => org.id),
  });

export const getHistoryPage = async (user, org, query) =>
  assertSuccess(
    await user.sendRequest(
      'GET',
      `/orgs/${org.id}/history?${new URLSearchParams(query)}`,
    ),
  );

export const listHistoryActions = async (user, org, query) =>
  (await getHistoryPage(user, org, query)).entries.map(entry => entry.action);

/** Returns the entry of `target` in the snapshot that `viewer` receives. */
export const findSnapshotMember = async (viewer, org, target) =>
  (await getSnapshot(viewer, org)).members.find(
    member => member.userId === target.id,
  );

/** Commits `buildInvite(org)` and returns that request. */
export const createInvite = async (admin, org) => {
  const invite = buildInvite(org);
  assertSuccess(
    await admin.sendRequest('POST', `/orgs/${org.id}/invites`, invite),
  );
  return invite;
};

/** Newest first. `actions` is comma-separated. */
export const listHistoryEntries = async (admin, org, actions) =>
  (await getHistoryPage(admin, org, {actions})).entries;

export const deleteOrg = ({org, owner}) =>
  owner.sendRequest('DELETE', `/orgs/${org.id}`);

export const recreateOrg = ({org, owner}, creation = buildOrgCreation()) =>
  owner.sendRequest('POST', `/orgs/${org.id}/replacement`, creation);
