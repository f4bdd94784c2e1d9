import {and, eq} from 'drizzle-orm';
import {invites, memberships, teamMembers} from '../../db/schema/orgs.js';
import {runHooks} from '../hooks.js';
import {deleteGrants, retireKey} from '../keys/grants.js';
import {matchMembership} from '../orgs/access.js';

/** Ends a member's access, revokes open invites and retires the organisation key. */
export const endMembership = async (transaction, userId) => {
  const {db, org} = transaction;
  await db
    .update(memberships)
    .set({status: 'removed', role: 'member'})
    .where(matchMembership(org.id, userId));
  await db
    .delete(teamMembers)
    .where(and(eq(teamMembers.orgId, org.id), eq(teamMembers.userId, userId)));
  await db.delete(invites).where(eq(invites.orgId, org.id));
  await deleteGrants(transaction, userId);
  await retireKey(transaction, org.id);
  await runHooks('onMemberRemoved', transaction, {userId});
  transaction.notifyOrgChanged();
  transaction.notifyOrgChanged([userId]);
};
