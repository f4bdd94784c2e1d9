import {createDraftStore} from './draftStore';
import {createInviteStore} from './inviteStore';
import {createMediaActions} from './mediaActions';
import {createMemberStore} from './memberStore';

/**
 * Each factory receives the organisation's client and becomes its property of the same name, in this order.
 * A feature may define `load()`, awaited before the first screen, and `synchronize()`, run after every catch-up.
 */
export const ORG_FEATURES = {
  members: createMemberStore,
  media: createMediaActions,
  drafts: createDraftStore,
  invites: createInviteStore,
};
