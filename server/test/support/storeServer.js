import {generateKeyPairSync, randomInt, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {serve} from '@hono/node-server';
import {Hono} from 'hono';
import {bearerAuth} from 'hono/bearer-auth';
import {jwtVerify} from 'jose';
import {afterAll, afterEach} from 'vitest';
import {DAY_MS} from '../../src/durations.js';
import {createAppleSigner, issueCertificate} from './appleCertificates.js';

export const APP_STORE_STATUS = {active: 1, gracePeriod: 4, revoked: 5};

const APP_ID = 'app.ourfold';
const PLAY_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

const createAppStore = async app => {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const root = await issueCertificate({name: 'Test root'});
  const signPayload = await createAppleSigner(root);
  const purchases = new Map();

  const verifyToken = token =>
    jwtVerify(token, publicKey, {
      issuer: 'test-issuer',
      audience: 'appstoreconnect-v1',
    }).then(({payload}) => payload.bid === APP_ID);

  app.use('/inApps/*', bearerAuth({verifyToken}));
  app.get('/inApps/v1/subscriptions/:id', async c => {
    const {status, transaction, renewal} = purchases.get(c.req.param('id'));
    const item = {
      status,
      originalTransactionId: transaction.originalTransactionId,
      signedTransactionInfo: await signPayload(transaction),
      signedRenewalInfo: await signPayload(renewal),
    };
    return c.json({data: [{lastTransactions: [item]}]});
  });

  /** Changing the result's `status`, `transaction` or `renewal` changes what the API reports. */
  const createPurchase = async (org, overrides) => {
    const transaction = {
      originalTransactionId: String(randomInt(2 ** 47)),
      bundleId: APP_ID,
      environment: 'Production',
      inAppOwnershipType: 'PURCHASED',
      productId: 'pro_monthly',
      appAccountToken: org.id,
      expiresDate: Date.now() + 30 * DAY_MS,
      ...overrides,
    };
    const purchase = {
      store: 'app_store',
      receipt: await signPayload(transaction),
      status: APP_STORE_STATUS.active,
      transaction,
      renewal: {autoRenewStatus: 1},
    };
    purchases.set(transaction.originalTransactionId, purchase);
    return purchase;
  };

  return {root, privateKey, createPurchase};
};

const createPlayStore = app => {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const accessToken = randomUUID();
  const resources = new Map();

  app.post('/token', async c => {
    await jwtVerify((await c.req.parseBody()).assertion, publicKey, {
      issuer: 'billing@test.example',
      audience: c.req.url,
    });
    return c.json({access_token: accessToken, expires_in: 3600});
  });
  app.use(`${PLAY_PATH}/*`, bearerAuth({token: accessToken}));
  app.get(`${PLAY_PATH}/subscriptionsv2/tokens/:token`, c => {
    const resource = resources.get(c.req.param('token'));
    return resource ? c.json(resource) : c.json({error: {code: 400}}, 400);
  });
  app.post(`${PLAY_PATH}/subscriptions/pro_monthly/tokens/:action`, c => {
    const [, token] = c.req.param('action').match(/^(.+):acknowledge$/);
    resources.get(token).acknowledgementState =
      'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return c.body(null, 204);
  });

  /** Changing the result's `resource` changes what the API reports. */
  const createPurchase = (org, overrides) => {
    const receipt = randomUUID();
    const resource = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: {obfuscatedExternalAccountId: org.id},
      lineItems: [
        {
          productId: 'pro_monthly',
          expiryTime: new Date(Date.now() + 30 * DAY_MS).toISOString(),
          autoRenewingPlan: {autoRenewEnabled: true},
        },
      ],
      ...overrides,
    };
    resources.set(receipt, resource);
    return {store: 'play_store', receipt, resource};
  };

  return {privateKey, createPurchase};
};

/**
 * Serves the App Store Server API and the Google Play Developer API on loopback, for the calling test file.
 * `config` and `endpoints` are the arguments of `createStoreClients`.
 */
export const setUpStoreServer = async () => {
  const app = new Hono();
  let failingPath = null;
  app.use((c, next) =>
    failingPath?.test(c.req.path) ? c.body(null, 503) : next(),
  );
  const appStore = await createAppStore(app);
  const playStore = createPlayStore(app);
  const httpServer = serve({fetch: app.fetch, hostname: '127.0.0.1', port: 0});
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  /** Requests whose path matches `pattern` answer 503, until it is null or the test ends. */
  const setFailingPath = pattern => {
    failingPath = pattern;
  };
  afterEach(() => setFailingPath(null));
  afterAll(() => httpServer.close().closeAllConnections());

  return {
    appStore,
    playStore,
    setFailingPath,
    config: {
      APP_ID,
      APP_STORE_ENVIRONMENTS: ['Production'],
      APP_STORE_ISSUER_ID: 'test-issuer',
      APP_STORE_KEY_ID: 'test-key',
      APP_STORE_PRIVATE_KEY: appStore.privateKey,
      PLAY_CLIENT_EMAIL: 'billing@test.example',
      PLAY_PRIVATE_KEY: playStore.privateKey,
    },
    endpoints: {
      appStore: {
        rootFingerprint: appStore.root.fingerprint,
        apiUrls: {Production: url},
      },
      playStore: {apiUrl: url, tokenUrl: `${url}/token`},
    },
  };
};
