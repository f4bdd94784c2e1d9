import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import {shareAsync} from 'expo-sharing';
import {Appearance, Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {appearance} from '../appearance';
import {clipboard} from '../clipboard';
import {haptics} from '../haptics';
import {locale} from '../locale';
import {sharing} from '../sharing';
import {splashScreen} from '../splashScreen';

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => 'copied',
  setStringAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'en-IE'}, {languageTag: 'ga-IE'}],
}));

it.each([
  ['automatic', 'unspecified'],
  ['dark', 'dark'],
])('maps the appearance %s to the colour scheme %s', (name, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setAppearance(name);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('reads the clipboard', async () => {
  expect(await clipboard.getText()).toBe('copied');
});

it('writes the clipboard', async () => {
  await clipboard.setText('7K2M9QXD');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('7K2M9QXD');
});

it.each([
  ['selection', 'selectionAsync', []],
  ['light', 'impactAsync', ['light']],
  ['medium', 'impactAsync', ['medium']],
  ['heavy', 'impactAsync', ['heavy']],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
])('plays %s feedback with %s', (kind, functionName, expectedArguments) => {
  haptics.playFeedback(kind);

  expect(Haptics[functionName].mock.lastCall).toEqual(expectedArguments);
});

it('reports the preferred language', () => {
  expect(locale.getLanguageTag()).toBe('en-IE');
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareText('Join us');

  expect(share).toHaveBeenCalledWith({message: 'Join us'});
});

it('shares a file with its name and MIME type', async () => {
  await sharing.shareFile('file:///a.csv', {
    name: 'a.csv',
    mimeType: 'text/csv',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    dialogTitle: 'a.csv',
    mimeType: 'text/csv',
  });
});

it('fades the splash screen out', async () => {
  await splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
