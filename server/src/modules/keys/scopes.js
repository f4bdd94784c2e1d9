import {listMemberIds} from '../orgs/access.js';

const findOrgKeyHolders = (db, orgId, scopeId) =>
  scopeId === orgId ? listMemberIds(db, orgId) : null;

/** One function per kind of scope: `(db, orgId, scopeId)` resolves to user ids, or to null for another kind. */
const KEY_HOLDER_FINDERS = [findOrgKeyHolders];

/** Returns the ids of the members who may hold the scope's next key. */
export const listKeyHolders = async (db, orgId, scopeId) => {
  for (const findKeyHolders of KEY_HOLDER_FINDERS) {
    const userIds = await findKeyHolders(db, orgId, scopeId);
    if (userIds) {
      return userIds;
    }
  }
  return [];
};
