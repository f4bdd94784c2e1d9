/* global afterEach */
import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {renderAsync} from '@testing-library/react-native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import OverlayProvider from '../../src/components/overlays/OverlayProvider';
import {LIGHT_THEME} from '../../src/constants/theme';
import {ClientContext} from '../../src/hooks/useClient';
import {OrgContext} from '../../src/hooks/useOrg';
import {initializeI18n} from '../../src/i18n';
import {openCachedOrg} from './cachedOrg';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

const DEFAULT_ADAPTERS = {
  AdSlot: () => null,
  files: {listFiles: async () => [], remove: async () => {}},
  haptics: {playFeedback: () => {}},
};

const Stack = createStackNavigator();
const openOrgs = [];

initializeI18n();
afterEach(() => openOrgs.splice(0).forEach(org => org.close()));

/**
 * Renders a screen inside the app's providers and resolves to its organisation client. `adapters` are the
 * fakes that the test hands in; `params` are the route's; the other options are those of `openCachedOrg`.
 */
export const renderScreen = async (
  ScreenComponent,
  {adapters, params, ...orgOptions} = {},
) => {
  const org = await openCachedOrg({
    ...orgOptions,
    adapters: {...DEFAULT_ADAPTERS, ...adapters},
  });
  openOrgs.push(org);
  await renderAsync(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <ClientContext value={org.client}>
        <OrgContext value={org}>
          <PaperProvider theme={LIGHT_THEME}>
            <BottomSheetModalProvider>
              <OverlayProvider>
                <NavigationContainer>
                  <Stack.Navigator
                    screenOptions={{headerShown: false, animation: 'none'}}>
                    <Stack.Screen
                      name="Subject"
                      component={ScreenComponent}
                      initialParams={params}
                    />
                  </Stack.Navigator>
                </NavigationContainer>
              </OverlayProvider>
            </BottomSheetModalProvider>
          </PaperProvider>
        </OrgContext>
      </ClientContext>
    </SafeAreaProvider>,
  );
  return org;
};
