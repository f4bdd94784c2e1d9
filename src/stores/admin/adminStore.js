import {createHistoryList} from './historyList';

/** An admin's actions. They need a connection, and resolve once the snapshot shows the change. */
export const createAdminStore = org => {
  const {client, orgId, snapshot} = org;
  const {api} = client;

  const applyChange = async request => {
    await request;
    await snapshot.refreshSnapshot();
  };

  return {
    /** `settings` has any of `name`, `isPaused` and `historyRetentionDays`. */
    updateSettings: settings => applyChange(api.updateOrg(orgId, settings)),
    setRole: (userId, role) => applyChange(api.setRole(orgId, userId, role)),
    removeMember: userId => applyChange(api.removeMember(orgId, userId)),
    /** The team's record must be committed. */
    setTeamMembers: (teamId, userIds) =>
      applyChange(api.setTeamMembers(orgId, teamId, userIds)),
    getStorageUsage: () => api.getStorageUsage(orgId),
    /** `filters` has any of `from`, `to`, `userId` and `actions`. */
    createHistoryList: filters => createHistoryList(org, filters),
  };
};
