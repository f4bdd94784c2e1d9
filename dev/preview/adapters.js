import {scryptAsync} from '@noble/hashes/scrypt.js';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {appState} from '../../src/adapters/appState';
import {createAudioPlayer} from '../../src/adapters/audioPlayer';
import {clipboard} from '../../src/adapters/clipboard';
import {imageProcessor} from '../../src/adapters/imageProcessor';
import KeepAwake from '../../src/adapters/KeepAwake';
import {links} from '../../src/adapters/links';
import {locale} from '../../src/adapters/locale';
import VideoPlayer from '../../src/adapters/VideoPlayer';
import {authBrowser} from './authBrowser';
import DateTimePicker from './DateTimePicker';
import {createBrowserFiles} from './files';
import {mediaPicker} from './mediaPicker';
import {videoProcessor} from './videoProcessor';

const CONNECTION_EVENTS = ['online', 'offline'];

const network = {
  subscribe: listener => {
    const reportState = () => listener(navigator.onLine);
    CONNECTION_EVENTS.forEach(type =>
      window.addEventListener(type, reportState),
    );
    reportState();
    return () =>
      CONNECTION_EVENTS.forEach(type =>
        window.removeEventListener(type, reportState),
      );
  },
};

const sharing = {
  shareText: clipboard.setText,
  shareFile: async (uri, {name}) =>
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click(),
};

/** Each `deviceName` has its own storage, keychain and files. */
export const createBrowserAdapters = deviceName => ({
  appearance: {setAppearance: () => {}},
  appState,
  authBrowser,
  clipboard,
  createAudioPlayer,
  DateTimePicker,
  files: createBrowserFiles(`ourfold-${deviceName}`),
  haptics: {playFeedback: () => {}},
  imageProcessor,
  KeepAwake,
  keychain: createAsyncStorage(`ourfold-${deviceName}-keychain`),
  links,
  locale,
  mediaPicker,
  network,
  scrypt: (password, salt, dkLen, {N, r, p}) =>
    scryptAsync(password, salt, {N, r, p, dkLen}),
  sharing,
  splashScreen: {hide: () => {}},
  storage: createAsyncStorage(`ourfold-${deviceName}`),
  VideoPlayer,
  videoProcessor,
  WebSocket,
});
