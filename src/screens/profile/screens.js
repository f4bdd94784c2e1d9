import UpgradeScreen from '../billing/UpgradeScreen';
import DocumentScreen from '../legal/DocumentScreen';
import NotificationSettingsScreen from '../notifications/NotificationSettingsScreen';
import EditProfileScreen from './EditProfileScreen';
import MemberDirectoryScreen from './MemberDirectoryScreen';
import MemberProfileScreen from './MemberProfileScreen';
import ProfileScreen from './ProfileScreen';

/** Screens that need a signed-in user but no open organisation. */
export const ACCOUNT_SCREENS = {
  Account: {component: ProfileScreen},
  NotificationSettings: {component: NotificationSettingsScreen},
  Upgrade: {component: UpgradeScreen},
};

/** Also reachable before sign-in. */
export const LEGAL_SCREENS = {Document: {component: DocumentScreen}};

export const PROFILE_SCREENS = {
  EditProfile: {component: EditProfileScreen},
  MemberDirectory: {component: MemberDirectoryScreen},
  MemberProfile: {component: MemberProfileScreen},
};
