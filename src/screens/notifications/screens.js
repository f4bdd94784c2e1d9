import InboxScreen from './InboxScreen';

export const NOTIFICATIONS_SCREENS = {Inbox: {component: InboxScreen}};
