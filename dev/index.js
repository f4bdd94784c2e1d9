import '../src/adapters/installCrypto';
import {TurboModuleRegistry} from 'react-native';
import {createNativeAdapters} from '../src/adapters';
import {registerApp} from '../src/registerApp';
import ports from './ports.json';
import {createStandIns} from './standIns';

// The computer that served this bundle also runs the API and the fake Google.
const {hostname} = new URL(
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL,
);

registerApp({
  apiUrl: `http://${hostname}:${ports.api}`,
  adapters: {
    ...createNativeAdapters(),
    ...createStandIns({googleUrl: `http://${hostname}:${ports.google}`}),
  },
});
