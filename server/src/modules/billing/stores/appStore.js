import {SignJWT} from 'jose';
import {createInvalidReceiptError} from '../errors.js';
import {verifyAppleSignature} from './appleSignature.js';
import {sendStoreRequest} from './storeRequest.js';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;

const assertFieldValue = (transaction, fieldName, allowedValues) => {
  if (!allowedValues.includes(transaction[fieldName])) {
    throw createInvalidReceiptError(
      `${fieldName} must be ${allowedValues.join(' or ')}, received ${transaction[fieldName]}`,
    );
  }
};

/** A `purchaseId` is `<environment>:<originalTransactionId>`. */
export const createAppStoreClient = (config, {apiUrls, rootFingerprint}) => {
  const verifyTransaction = async jws => {
    const transaction = await verifyAppleSignature(jws, rootFingerprint);
    assertFieldValue(transaction, 'bundleId', [config.APP_ID]);
    assertFieldValue(transaction, 'environment', config.APP_STORE_ENVIRONMENTS);
    // A shared subscription has its own transaction id, which would upgrade a second organisation.
    assertFieldValue(transaction, 'inAppOwnershipType', ['PURCHASED']);
    return transaction;
  };

  const signApiToken = () =>
    new SignJWT({bid: config.APP_ID})
      .setProtectedHeader({
        alg: 'ES256',
        kid: config.APP_STORE_KEY_ID,
        typ: 'JWT',
      })
      .setIssuer(config.APP_STORE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(config.APP_STORE_PRIVATE_KEY);

  const fetchStatusItem = async purchaseId => {
    const [environment, originalTransactionId] = purchaseId.split(':');
    const {data: groups} = await sendStoreRequest(
      `${apiUrls[environment]}/inApps/v1/subscriptions/${originalTransactionId}`,
      {
        headers: {authorization: `Bearer ${await signApiToken()}`},
        rejectionStatuses: [400, 404],
      },
    );
    const item = groups
      .flatMap(group => group.lastTransactions)
      .find(other => other.originalTransactionId === originalTransactionId);
    if (!item) {
      throw createInvalidReceiptError(
        `originalTransactionId ${originalTransactionId} is not a subscription`,
      );
    }
    return item;
  };

  const fetchPurchase = async purchaseId => {
    const item = await fetchStatusItem(purchaseId);
    const transaction = await verifyTransaction(item.signedTransactionInfo);
    const renewal = await verifyAppleSignature(
      item.signedRenewalInfo,
      rootFingerprint,
    );
    const isInGracePeriod = item.status === STATUS_GRACE_PERIOD;
    return {
      purchaseId,
      productId: transaction.productId,
      accountToken: transaction.appAccountToken,
      isPaid:
        (item.status === STATUS_ACTIVE || isInGracePeriod) &&
        !transaction.revocationDate,
      expiresAt: new Date(
        isInGracePeriod
          ? renewal.gracePeriodExpiresDate
          : transaction.expiresDate,
      ),
      willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
    };
  };

  return {
    fetchPurchase,
    // A signature stays valid after a refund, so the receipt only identifies the purchase.
    verifyReceipt: async receipt => {
      const {environment, originalTransactionId} =
        await verifyTransaction(receipt);
      return fetchPurchase(`${environment}:${originalTransactionId}`);
    },
  };
};
