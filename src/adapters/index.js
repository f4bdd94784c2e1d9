import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {appearance} from './appearance';
import {appState} from './appState';
import {createAudioPlayer} from './audioPlayer';
import {authBrowser} from './authBrowser';
import {billing} from './billing';
import {clipboard} from './clipboard';
import DateTimePicker from './DateTimePicker';
import {files} from './files';
import {haptics} from './haptics';
import {imageProcessor} from './imageProcessor';
import KeepAwake from './KeepAwake';
import {keychain, recoveryKeyBackup} from './keychain';
import {links} from './links';
import {locale} from './locale';
import {mediaPicker} from './mediaPicker';
import {network} from './network';
import {pushGateway} from './pushGateway';
import {deriveScryptKey} from './scrypt';
import {sharing} from './sharing';
import {splashScreen} from './splashScreen';
import VideoPlayer from './VideoPlayer';
import {videoProcessor} from './videoProcessor';

export const createNativeAdapters = () => ({
  appearance,
  appState,
  authBrowser,
  billing,
  clipboard,
  createAudioPlayer,
  DateTimePicker,
  files,
  haptics,
  imageProcessor,
  KeepAwake,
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
  VideoPlayer,
  videoProcessor,
  WebSocket,
});
