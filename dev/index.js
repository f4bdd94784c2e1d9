import '../src/adapters/installCrypto';
import {createNativeAdapters} from '../src/adapters';
import {registerApp} from '../src/registerApp';
import {createStandIns} from './standIns';
import {API_URL, GOOGLE_URL} from './urls';

registerApp({
  apiUrl: API_URL,
  adapters: {
    ...createNativeAdapters(),
    ...createStandIns({googleUrl: GOOGLE_URL}),
  },
});
