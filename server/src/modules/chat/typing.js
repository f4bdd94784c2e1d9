import {assertNotPaused} from '../orgs/access.js';
import {listParticipantIds, requireParticipant} from './access.js';

export const relayTyping = async ({db, hub}, {userId, payload}) => {
  const address = {...payload, userId};
  const participant = await requireParticipant(db, address);
  assertNotPaused(participant);
  if (participant.isPeerReachable) {
    const {orgId, conversationId} = payload;
    const userIds = await listParticipantIds(db, orgId, conversationId);
    hub.sendToUsers(
      userIds.filter(id => id !== userId),
      'conversation.typing',
      address,
    );
  }
};
