import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSnapshot} from '../hooks/useOrg';
import JoinGameBanner from '../screens/games/components/JoinGameBanner';
import InviteNeededScreen from '../screens/orgStatus/InviteNeededScreen';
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

/** The tabs, or the reason why the organisation cannot be opened. */
const OrgHome = () => {
  const isDisconnected = useSnapshot(
    snapshot => snapshot.status === 'disconnected',
  );
  const needsInvite = useSnapshot(snapshot => snapshot.needsInvite);
  useVisitReporting();

  if (isDisconnected) {
    return <StorageUnavailableScreen />;
  }
  if (needsInvite) {
    return <InviteNeededScreen />;
  }
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};

export default OrgHome;
