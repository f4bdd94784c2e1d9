import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {appState} from './appState';
import {authBrowser} from './authBrowser';
import {clipboard} from './clipboard';
import DateTimePicker from './DateTimePicker';
import {files} from './files';
import {haptics} from './haptics';
import {imageProcessor} from './imageProcessor';
import {keychain, recoveryKeyBackup} from './keychain';
import {links} from './links';
import {locale} from './locale';
import {gameAdapters} from './gameAdapters';
import {videoAdapters} from './videoAdapters';
import {mediaPicker} from './mediaPicker';
import {createNetwork} from './network';
import {deriveScryptKey} from './scrypt';
import {sharing} from './sharing';
import {splashScreen} from './splashScreen';

export const createNativeAdapters = apiUrl => ({
  appState,
  authBrowser,
  clipboard,
  DateTimePicker,
  files,
  haptics,
  imageProcessor,
  keychain,
  links,
  locale,
  mediaPicker,
  network: createNetwork(apiUrl),
  recoveryKeyBackup,
  scrypt: deriveScryptKey,
  sharing,
  splashScreen,
  storage: createAsyncStorage('ourfold'),
  WebSocket,
  ...videoAdapters,
  ...gameAdapters,
});
