import FeedScreen from '../screens/feed/FeedScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';

/** A tab may define `useBadgeCount`, a hook that returns the number on its icon. */
export const TABS = [
  {name: 'Feed', icon: 'home-variant-outline', component: FeedScreen},
  {name: 'Profile', icon: 'account-circle-outline', component: ProfileScreen},
];
