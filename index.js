import './src/adapters/installCrypto';
import {createNativeAdapters} from './src/adapters';
import {API_URL} from './src/config/api';
import {registerApp} from './src/registerApp';
import HouseAd from './src/screens/billing/components/HouseAd';

registerApp({
  apiUrl: API_URL,
  adapters: {...createNativeAdapters(), AdSlot: HouseAd},
});
