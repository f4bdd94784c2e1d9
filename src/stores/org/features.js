import {createActivityStore} from '../activities/activityStore';
import {createAdminStore} from '../admin/adminStore';
import {createChatStore} from '../chat/chatStore';
import {createEventStore} from '../events/eventStore';
import {createFeedStore} from '../feed/feedStore';
import {createGameStore} from '../games/gameStore';
import {createNotificationStore} from '../notifications/notificationStore';
import {createReportStore} from '../reports/reportStore';
import {createWorkStore} from '../work/workStore';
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
  feed: createFeedStore,
  admin: createAdminStore,
  chat: createChatStore,
  reports: createReportStore,
  events: createEventStore,
  activities: createActivityStore,
  games: createGameStore,
  work: createWorkStore,
  notifications: createNotificationStore,
};
