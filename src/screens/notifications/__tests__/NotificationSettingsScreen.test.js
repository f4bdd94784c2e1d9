import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../../test/support/renderScreen';
import NotificationSettingsScreen from '../NotificationSettingsScreen';

it('translates the heading and the switch of every rule', async () => {
  await renderScreen(NotificationSettingsScreen);

  expect(screen.getByText('New posts')).toBeOnTheScreen();
  expect(screen.queryByText(/notifications\.\w/)).not.toBeOnTheScreen();
});
