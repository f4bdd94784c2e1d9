import {createInvalidReceiptError} from '../src/modules/billing/errors.js';

const FAKE_RECEIPT =
  /^fake:(?<productId>\w+):(?<accountToken>[\w-]+):(?<expiresAtMs>\d{1,13})$/;

const parseFakeReceipt = async receipt => {
  const fields = receipt.match(FAKE_RECEIPT)?.groups;
  if (!fields) {
    throw createInvalidReceiptError(`it must match ${FAKE_RECEIPT}`);
  }
  return {
    purchaseId: receipt,
    productId: fields.productId,
    accountToken: fields.accountToken,
    isPaid: true,
    expiresAt: new Date(Number(fields.expiresAtMs)),
    willRenew: true,
  };
};

const fakeStoreClient = {
  verifyReceipt: parseFakeReceipt,
  fetchPurchase: parseFakeReceipt,
};

/** Accepts the unsigned receipts of the app's test/billing.fake.js. */
export const FAKE_STORE_CLIENTS = {
  app_store: fakeStoreClient,
  play_store: fakeStoreClient,
};
