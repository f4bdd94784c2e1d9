import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useTheme} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';
import OverlayProvider from '../components/overlays/OverlayProvider';
import {REDUCED_MOTION_FADE_MS} from '../constants/motion';
import {useClient} from '../hooks/useClient';
import {OrgContext} from '../hooks/useOrg';
import NotificationBanner from '../screens/notifications/components/NotificationBanner';
import {addFocusGuard} from './FocusGuard';
import {SCREENS_BY_STAGE} from './screens';
import {useAppStage} from './useAppStage';
import {useInviteLinks} from './useInviteLinks';

const Stack = createStackNavigator();

const FADE_SPEC = {
  animation: 'timing',
  config: {duration: REDUCED_MOTION_FADE_MS},
};
const REDUCED_MOTION_OPTIONS = {
  animation: 'fade',
  transitionSpec: {open: FADE_SPEC, close: FADE_SPEC},
};

const renderScreen = ([name, {layout, ...screenProps}]) => (
  <Stack.Screen
    key={name}
    name={name}
    layout={addFocusGuard(layout)}
    {...screenProps}
  />
);

const RootNavigator = ({stackOptions}) => {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const activeOrg = useStore(
    useClient().orgList.store,
    state => state.activeOrg,
  );
  const stage = useAppStage(activeOrg);
  const navigationRef = useNavigationContainerRef();
  const openPendingInvite = useInviteLinks(navigationRef);

  // The key discards the navigation state, so no screen outlives the stage or organisation that it needs.
  return (
    <OrgContext value={activeOrg}>
      <OverlayProvider key={`${stage}:${activeOrg?.instanceId}`}>
        <NavigationContainer
          ref={navigationRef}
          theme={theme.navigation}
          onReady={openPendingInvite}>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              ...(isMotionReduced && REDUCED_MOTION_OPTIONS),
              ...stackOptions,
            }}>
            {Object.entries(SCREENS_BY_STAGE[stage]).map(renderScreen)}
          </Stack.Navigator>
          {stage === 'inOrg' && (
            <NotificationBanner navigationRef={navigationRef} />
          )}
        </NavigationContainer>
      </OverlayProvider>
    </OrgContext>
  );
};

export default RootNavigator;
