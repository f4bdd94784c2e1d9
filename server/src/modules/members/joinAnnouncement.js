import {eq} from 'drizzle-orm';
import {memberships} from '../../db/schema/orgs.js';
import {deriveDirectConversationId} from '../chat/conversationIds.js';
import {listMemberIds} from '../orgs/access.js';
import {selectMembers} from '../orgs/snapshot.js';

/** Sends `org.changed` with all that a first-time member changes for the others, so that their phones fetch nothing. */
export const announceJoin = async (transaction, userId) => {
  const {db, org} = transaction;
  const [member] = await selectMembers(
    db,
    org.id,
    eq(memberships.userId, userId),
  );
  const memberIds = await listMemberIds(db, org.id);
  transaction.notifyOrgChanged([userId]);
  transaction.afterCommit(({hub, secrets}) => {
    for (const peerId of memberIds.filter(id => id !== userId)) {
      const conversationId = deriveDirectConversationId(secrets, org.id, [
        userId,
        peerId,
      ]);
      hub.sendToUsers([peerId], 'org.changed', {
        orgId: org.id,
        join: {member, memberCount: memberIds.length, conversationId},
      });
    }
  });
};
