import {FEED_SCREENS} from '../screens/feed/screens';
import CreateOrgScreen from '../screens/onboarding/CreateOrgScreen';
import InviteScreen from '../screens/onboarding/InviteScreen';
import JoinOrgScreen from '../screens/onboarding/JoinOrgScreen';
import OrgPickerScreen from '../screens/onboarding/OrgPickerScreen';
import RecoveryKeyScreen from '../screens/onboarding/RecoveryKeyScreen';
import RestoreScreen from '../screens/onboarding/RestoreScreen';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen';
import OrgLoadingScreen from '../screens/orgStatus/OrgLoadingScreen';
import {ACCOUNT_SCREENS} from '../screens/profile/screens';
import OrgHome from './OrgHome';

const SIGNED_IN_SCREENS = {
  OrgPicker: {component: OrgPickerScreen},
  CreateOrg: {component: CreateOrgScreen},
  JoinOrg: {component: JoinOrgScreen, getId: ({params}) => params?.code},
  RecoveryKey: {component: RecoveryKeyScreen},
  ...ACCOUNT_SCREENS,
};

/** Route name to `Stack.Screen` props, per stage. A stage starts on its first screen. */
export const SCREENS_BY_STAGE = {
  signedOut: {Welcome: {component: WelcomeScreen}},
  locked: {Restore: {component: RestoreScreen}},
  choosingOrg: SIGNED_IN_SCREENS,
  savingRecoveryKey: {
    RecoveryKey: {
      component: RecoveryKeyScreen,
      initialParams: {isRequired: true},
    },
  },
  loadingOrg: {Home: {component: OrgLoadingScreen}, ...SIGNED_IN_SCREENS},
  inOrg: {
    Home: {component: OrgHome},
    Invite: {component: InviteScreen},
    ...SIGNED_IN_SCREENS,
    ...FEED_SCREENS,
  },
};
