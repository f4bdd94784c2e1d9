import ChatsScreen from '../screens/chat/ChatsScreen';
import {useUnreadCount} from '../screens/chat/hooks/useUnreadCount';
import EventsScreen from '../screens/events/EventsScreen';
import FeedScreen from '../screens/feed/FeedScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import WorkScreen from '../screens/work/WorkScreen';

/** A tab may define `useBadgeCount`, a hook that returns the number on its icon. */
export const TABS = [
  {name: 'Feed', icon: 'home-variant-outline', component: FeedScreen},
  {
    name: 'Chats',
    icon: 'forum-outline',
    component: ChatsScreen,
    useBadgeCount: useUnreadCount,
  },
  {name: 'Events', icon: 'calendar-star-outline', component: EventsScreen},
  {name: 'Work', icon: 'briefcase-outline', component: WorkScreen},
  {name: 'Profile', icon: 'account-circle-outline', component: ProfileScreen},
];
