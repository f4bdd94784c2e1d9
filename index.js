import './src/adapters/installCrypto';
import {createNativeAdapters} from './src/adapters';
import {API_URL} from './src/config/api';
import {registerApp} from './src/registerApp';

registerApp({apiUrl: API_URL, adapters: createNativeAdapters(API_URL)});
