import {createAppStoreClient} from './appStore.js';
import {createPlayStoreClient} from './playStore.js';

export const PRODUCTION_STORES = {
  appStore: {
    // The SHA-256 fingerprint of Apple Root CA - G3.
    rootFingerprint:
      '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79',
    apiUrls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
  },
  playStore: {
    tokenUrl: 'https://oauth2.googleapis.com/token',
    apiUrl: 'https://androidpublisher.googleapis.com',
  },
};

/**
 * Returns a client for each store whose credentials are configured. Its `verifyReceipt(receipt)` and
 * `fetchPurchase(purchaseId)` resolve to the `Purchase` that ../purchases.js describes.
 */
export const createStoreClients = (config, {appStore, playStore}) => ({
  app_store:
    config.APP_STORE_PRIVATE_KEY && createAppStoreClient(config, appStore),
  play_store:
    config.PLAY_PRIVATE_KEY && createPlayStoreClient(config, playStore),
});
