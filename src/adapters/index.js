import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {appearance} from './appearance';
import {appState} from './appState';
import {authBrowser} from './authBrowser';
import {billing} from './billing';
import {clipboard} from './clipboard';
import DateTimePicker from './DateTimePicker';
import {files} from './files';
import {gameAdapters} from './gameAdapters';
import {haptics} from './haptics';
import {imageProcessor} from './imageProcessor';
import {keychain, recoveryKeyBackup} from './keychain';
import {links} from './links';
import {locale} from './locale';
import {mediaPicker} from './mediaPicker';
import {network} from './network';
import {pushGateway} from './pushGateway';
import {deriveScryptKey} from './scrypt';
import {sharing} from './sharing';
import {splashScreen} from './splashScreen';
import {videoAdapters} from './videoAdapters';

export const createNativeAdapters = () => ({
  appearance,
  appState,
  authBrowser,
  billing,
  clipboard,
  DateTimePicker,
  files,
  haptics,
  imageProcessor,
  keychain,
  links,
  locale,
  mediaPicker,
  network,
  pushGateway,
  recoveryKeyBackup,
  scrypt: deriveScryptKey,
  sharing,
  splashScreen,
  storage: createAsyncStorage('ourfold'),
  WebSocket,
  ...videoAdapters,
  ...gameAdapters,
});
