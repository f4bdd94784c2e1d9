import {screen} from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';
import {loadEntryPoint} from './loadEntryPoint';

const {launchApp} = loadEntryPoint(() => require('../../index'));

it('replaces the splash screen with the Welcome screen', async () => {
  await launchApp();

  expect(await screen.findByText('Continue with Google')).toBeVisible();
  expect(BootSplash.hide).toHaveBeenCalled();
});
