import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {PaperProvider} from 'react-native-paper';
import Text from '../../../components/Text';
import {LIGHT_THEME} from '../../../constants/theme';
import {ClientContext} from '../../../hooks/useClient';
import {initializeI18n} from '../../../i18n';
import StartupGate from '../../../navigation/StartupGate';
import ErrorBoundary from '../ErrorBoundary';

/** Renders an app whose screen throws until the client has started more than `crashCount` times. */
const renderCrashingApp = async crashCount => {
  const client = {
    start: jest.fn(),
    stop: jest.fn(),
    api: {getAppRequirements: async () => ({minimumVersion: '0.0.0'})},
    realtime: {subscribe: () => {}},
    orgList: {clearActiveOrgId: async () => {}},
    adapters: {splashScreen: {hide: () => {}}},
  };
  const CrashingScreen = () => {
    if (client.start.mock.calls.length <= crashCount) {
      throw new Error('Render failed');
    }
    return <Text>Feed</Text>;
  };
  await renderAsync(
    <ClientContext value={client}>
      <PaperProvider theme={LIGHT_THEME}>
        <ErrorBoundary>
          <StartupGate>
            <CrashingScreen />
          </StartupGate>
        </ErrorBoundary>
      </PaperProvider>
    </ClientContext>,
  );
  return client;
};

const getRestartButton = () => screen.getByRole('button', {name: /restart/i});

beforeAll(() => {
  initializeI18n();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('stops the client when a screen throws', async () => {
  const client = await renderCrashingApp(1);

  expect(client.stop).toHaveBeenCalledTimes(1);
});

it('starts the client again and shows the app after a restart', async () => {
  const client = await renderCrashingApp(1);

  await fireEventAsync.press(getRestartButton());

  expect(await screen.findByText('Feed')).toBeOnTheScreen();
  expect(client.start).toHaveBeenCalledTimes(2);
});

it('offers another restart when the screen throws again', async () => {
  const client = await renderCrashingApp(2);

  await fireEventAsync.press(getRestartButton());

  expect(client.stop).toHaveBeenCalledTimes(2);
  expect(getRestartButton()).toBeOnTheScreen();
});
