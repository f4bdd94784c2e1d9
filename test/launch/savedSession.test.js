import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getGenericPassword} from 'react-native-keychain';
import SAVED_KEYCHAIN from '../fixtures/format-1/keychain.json';
import SAVED_STORAGE from '../fixtures/format-1/storage.json';
import {loadEntryPoint} from './loadEntryPoint';

process.env.EXPO_PUBLIC_API_URL = 'https://api.ourfold.example';
const {launchApp} = loadEntryPoint(() => require('../../index'));

beforeEach(async () => {
  Linking.getInitialURL.mockResolvedValue(null);
  getGenericPassword.mockImplementation(async ({service}) => {
    const password = SAVED_KEYCHAIN[service.replace('ourfold.', '')];
    // The fixture's owner would otherwise be asked to save their recovery key first.
    return password
      ? {password: password.replace('"unseen"', '"saved"')}
      : false;
  });
  await createAsyncStorage('ourfold').setMany(SAVED_STORAGE);
});

it('shows the cached feed', async () => {
  await launchApp();

  expect(await screen.findByText('After the rotation')).toBeOnTheScreen();
});

it.each(['Chats', 'Events', 'Work', 'Profile'])(
  'opens the %s tab',
  async label => {
    const name = new RegExp(`^${label}`);
    await launchApp();

    await fireEventAsync.press(await screen.findByRole('tab', {name}));

    expect(screen.getByRole('tab', {name})).toBeSelected();
  },
);

it('opens the invite link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('ourfold://join/7K2M9QXD');

  await launchApp();

  expect(await screen.findByDisplayValue(/7K2M.?9QXD/)).toBeOnTheScreen();
});
