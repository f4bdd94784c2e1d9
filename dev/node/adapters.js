import {randomUUID, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import sharp from 'sharp';
import WebSocket from 'ws';
import {createStore} from 'zustand/vanilla';
import {AUTH_REDIRECT_URI} from '../../src/config/links';
import {createFakeBilling} from '../../test/billing.fake';
import {createFakePushGateway} from '../push.fake';
import {EMPTY_RECOVERY_KEY_BACKUP} from '../recoveryKeyBackup.fake';
import {createNodeFiles} from './files';
import {createMemoryStorage} from './memoryStorage';
import {createVideoProcessor} from './videoProcessor';

/** Submits the fake Google's form. `account.decision` answers its consent page. */
const createAuthBrowser = account => ({
  redirectUri: AUTH_REDIRECT_URI,
  openAuthorization: async url => {
    const googleResponse = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams(account),
      redirect: 'manual',
    });
    const serverResponse = await fetch(googleResponse.headers.get('location'), {
      redirect: 'manual',
    });
    return serverResponse.headers.get('location');
  },
});

const createImageProcessor = directory => ({
  resizeImage: async (sourcePath, {maxEdgePx, quality}) => {
    const uri = `${directory}/${randomUUID()}.jpg`;
    const {width, height} = await sharp(sourcePath)
      .rotate()
      .resize(maxEdgePx, maxEdgePx, {fit: 'inside', withoutEnlargement: true})
      .jpeg({quality: quality * 100})
      .toFile(uri);
    return {uri, width, height};
  },
});

/** A boolean device state that starts true and changes with `setValue`. */
const createDeviceSignal = () => {
  const store = createStore(() => true);
  return {
    setValue: value => store.setState(value),
    getValue: store.getState,
    subscribe: listener => {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
};

/** The adapters of one simulated phone, whose files are in `directory`. */
export const createNodeAdapters = ({account, directory}) => ({
  appState: createDeviceSignal(),
  authBrowser: createAuthBrowser(account),
  billing: createFakeBilling(),
  files: createNodeFiles(directory),
  imageProcessor: createImageProcessor(directory),
  keychain: createMemoryStorage(),
  network: createDeviceSignal(),
  pushGateway: createFakePushGateway(),
  recoveryKeyBackup: EMPTY_RECOVERY_KEY_BACKUP,
  scrypt: promisify(scrypt),
  storage: createMemoryStorage(),
  videoProcessor: createVideoProcessor(directory),
  WebSocket,
});
