import {SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import {sendStoreRequest} from './storeRequest.js';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// Google's access tokens last an hour.
const ACCESS_TOKEN_TTL_MS = 50 * 60_000;
// A cancelled subscription stays paid until its expiryTime.
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** A `purchaseId` is the purchase token, which is also the receipt. */
export const createPlayStoreClient = (config, {apiUrl, tokenUrl}) => {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${config.APP_ID}/purchases`;

  const requestAccessToken = async () => {
    const assertion = await new SignJWT({scope: PUBLISHER_SCOPE})
      .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
      .setIssuer(config.PLAY_CLIENT_EMAIL)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(config.PLAY_PRIVATE_KEY);
    const body = await sendStoreRequest(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    return body.access_token;
  };

  const accessTokens = new LRUCache({
    max: 1,
    ttl: ACCESS_TOKEN_TTL_MS,
    fetchMethod: requestAccessToken,
  });

  const sendApiRequest = async (path, options) =>
    sendStoreRequest(`${purchasesUrl}/${path}`, {
      ...options,
      headers: {
        authorization: `Bearer ${await accessTokens.fetch(PUBLISHER_SCOPE)}`,
        'content-type': 'application/json',
      },
    });

  const fetchPurchase = async purchaseId => {
    const subscription = await sendApiRequest(
      `subscriptionsv2/tokens/${encodeURIComponent(purchaseId)}`,
      {rejectionStatuses: [400, 404, 410]},
    );
    const [lineItem] = subscription.lineItems;
    return {
      purchaseId,
      productId: lineItem.productId,
      accountToken:
        subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      isPaid: PAID_STATES.includes(subscription.subscriptionState),
      // A pending purchase has no expiryTime.
      expiresAt: new Date(lineItem.expiryTime ?? Date.now()),
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      replacedPurchaseId: subscription.linkedPurchaseToken,
      needsAcknowledgement:
        subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  };

  return {
    fetchPurchase,
    verifyReceipt: fetchPurchase,
    acknowledgePurchase: ({productId, purchaseId}) =>
      sendApiRequest(
        `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseId)}:acknowledge`,
        {method: 'POST', body: '{}'},
      ),
  };
};
