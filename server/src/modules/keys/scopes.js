import {DAY_MS} from '../../durations.js';
import {listParticipantIds} from '../chat/access.js';
import {listMemberIds} from '../orgs/access.js';

const MEAN_CONVERSATION_KEY_LIFETIME_MS = 30 * DAY_MS;

/** Returns the ids of the members who may hold the next key of the organisation or of a conversation. */
export const listKeyHolders = (db, orgId, scopeId) =>
  scopeId === orgId
    ? listMemberIds(db, orgId)
    : listParticipantIds(db, orgId, scopeId);

/**
 * A conversation's key expires at a time that no member is told. The distribution is exponential, hence
 * memoryless, so a retirement by a report looks like an expiry whatever the key's age.
 */
export const generateKeyExpiry = (orgId, scopeId) =>
  scopeId === orgId
    ? null
    : new Date(
        Date.now() -
          MEAN_CONVERSATION_KEY_LIFETIME_MS * Math.log(1 - Math.random()),
      );
