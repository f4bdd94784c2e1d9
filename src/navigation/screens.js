import {ACTIVITIES_SCREENS} from '../screens/activities/screens';
import {defineAdminScreen} from '../screens/admin/defineAdminScreen';
import {ADMIN_SCREENS} from '../screens/admin/screens';
import {CHAT_SCREENS} from '../screens/chat/screens';
import {EVENTS_SCREENS} from '../screens/events/screens';
import {FEED_SCREENS} from '../screens/feed/screens';
import {GAMES_SCREENS} from '../screens/games/screens';
import {MEDIA_SCREENS} from '../screens/media/screens';
import {NOTIFICATIONS_SCREENS} from '../screens/notifications/screens';
import CreateOrgScreen from '../screens/onboarding/CreateOrgScreen';
import InviteScreen from '../screens/onboarding/InviteScreen';
import JoinOrgScreen from '../screens/onboarding/JoinOrgScreen';
import OrgPickerScreen from '../screens/onboarding/OrgPickerScreen';
import RecoveryKeyScreen from '../screens/onboarding/RecoveryKeyScreen';
import RestoreScreen from '../screens/onboarding/RestoreScreen';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen';
import {
  ACCOUNT_SCREENS,
  LEGAL_SCREENS,
  PROFILE_SCREENS,
} from '../screens/profile/screens';
import {REPORT_SCREENS} from '../screens/reports/screens';
import {WORK_SCREENS} from '../screens/work/screens';
import OrgHome from './OrgHome';

const SIGNED_IN_SCREENS = {
  OrgPicker: {component: OrgPickerScreen},
  CreateOrg: {component: CreateOrgScreen},
  JoinOrg: {component: JoinOrgScreen, getId: ({params}) => params?.code},
  RecoveryKey: {component: RecoveryKeyScreen},
  ...ACCOUNT_SCREENS,
  ...LEGAL_SCREENS,
};

/** Route name to `Stack.Screen` props, per stage. A stage starts on its first screen. */
export const SCREENS_BY_STAGE = {
  signedOut: {Welcome: {component: WelcomeScreen}, ...LEGAL_SCREENS},
  locked: {Restore: {component: RestoreScreen}},
  choosingOrg: SIGNED_IN_SCREENS,
  savingRecoveryKey: {
    RecoveryKey: {
      component: RecoveryKeyScreen,
      initialParams: {isRequired: true},
    },
  },
  inOrg: {
    Home: {component: OrgHome},
    Invite: defineAdminScreen(InviteScreen),
    ...SIGNED_IN_SCREENS,
    ...ACTIVITIES_SCREENS,
    ...ADMIN_SCREENS,
    ...CHAT_SCREENS,
    ...REPORT_SCREENS,
    ...EVENTS_SCREENS,
    ...GAMES_SCREENS,
    ...MEDIA_SCREENS,
    ...NOTIFICATIONS_SCREENS,
    ...WORK_SCREENS,
    ...FEED_SCREENS,
    ...PROFILE_SCREENS,
  },
};
