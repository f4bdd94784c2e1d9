import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useStore} from 'zustand';
import {useOrg} from '../hooks/useOrg';
import JoinGameBanner from '../screens/games/components/JoinGameBanner';
import InviteNeededScreen from '../screens/orgStatus/InviteNeededScreen';
import OrgLoadingScreen from '../screens/orgStatus/OrgLoadingScreen';
import StorageUnavailableScreen from '../screens/orgStatus/StorageUnavailableScreen';
import TabBar from './TabBar';
import {TABS} from './tabs';
import {useVisitReporting} from './useVisitReporting';

const Tab = createBottomTabNavigator();

const renderTabBar = props => (
  <>
    <JoinGameBanner />
    <TabBar {...props} />
  </>
);

const OrgTabs = () => {
  useVisitReporting();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};

const selectScreen = ({snapshot}) => {
  if (!snapshot) {
    return OrgLoadingScreen;
  }
  if (snapshot.status === 'disconnected') {
    return StorageUnavailableScreen;
  }
  return snapshot.needsInvite ? InviteNeededScreen : OrgTabs;
};

/** The tabs, or the reason why the organisation cannot be shown. */
const OrgHome = () => {
  const HomeScreen = useStore(useOrg().snapshot.store, selectScreen);
  return <HomeScreen />;
};

export default OrgHome;
