import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../src/durations.js';
import {verifyAppleSignature} from '../src/modules/billing/stores/appleSignature.js';
import {
  PRODUCTION_STORES,
  createStoreClients,
} from '../src/modules/billing/stores/index.js';
import {
  createAppleSigner,
  issueCertificate,
} from './support/appleCertificates.js';
import {APP_STORE_STATUS, setUpStoreServer} from './support/storeServer.js';

const {appStore, playStore, config, endpoints} = await setUpStoreServer();
const clients = createStoreClients(config, endpoints);
const org = {id: randomUUID()};

const expectInvalidReceipt = (verification, reason) =>
  expect(verification).rejects.toMatchObject({
    code: 'receipt_invalid',
    message: expect.stringContaining(reason),
  });

describe('App Store', async () => {
  const {verifyReceipt} = clients.app_store;
  const otherRoot = await issueCertificate({name: 'Test root'});
  const otherIntermediate = await issueCertificate({name: 'Test intermediate'});

  it('reports a signed, active transaction as paid', async () => {
    const {receipt, transaction} = await appStore.createPurchase(org);

    expect(await verifyReceipt(receipt)).toEqual({
      purchaseId: `Production:${transaction.originalTransactionId}`,
      productId: 'pro_monthly',
      accountToken: org.id,
      isPaid: true,
      expiresAt: new Date(transaction.expiresDate),
      willRenew: true,
    });
  });

  it.each([
    ['no certificates', {header: {x5c: undefined}}, '3 certificates'],
    ['a foreign intermediate', {intermediate: {issuer: otherRoot}}, 'chain'],
    ['a foreign leaf', {leaf: {issuer: otherIntermediate}}, 'chain'],
    ['a non-CA intermediate', {intermediate: {isCa: false}}, 'chain'],
    ['no intermediate OID', {intermediate: {oid: null}}, 'extensions'],
    ['no leaf OID', {leaf: {oid: null}}, 'extensions'],
    ['an expired leaf', {leaf: {notAfter: new Date('2021')}}, 'signedDate'],
  ])('rejects a chain with %s', async (description, overrides, reason) => {
    const {transaction} = await appStore.createPurchase(org);
    const signPayload = await createAppleSigner(appStore.root, overrides);

    await expectInvalidReceipt(
      verifyReceipt(await signPayload(transaction)),
      reason,
    );
  });

  it("rejects the tests' root certificate under the production pin", async () => {
    const {receipt} = await appStore.createPurchase(org);

    await expectInvalidReceipt(
      verifyAppleSignature(receipt, PRODUCTION_STORES.appStore.rootFingerprint),
      'pinned root',
    );
  });

  it("rejects a transaction with another transaction's signature", async () => {
    const first = await appStore.createPurchase(org);
    const second = await appStore.createPurchase(org);
    const [header, payload] = first.receipt.split('.');
    const signature = second.receipt.split('.')[2];

    await expectInvalidReceipt(
      verifyReceipt(`${header}.${payload}.${signature}`),
      'signature',
    );
  });

  it.each([
    ['bundleId', 'app.other'],
    ['environment', 'Sandbox'],
    ['environment', 'Xcode'],
    ['inAppOwnershipType', 'FAMILY_SHARED'],
  ])('rejects %s %s', async (fieldName, value) => {
    const {receipt} = await appStore.createPurchase(org, {[fieldName]: value});

    await expectInvalidReceipt(verifyReceipt(receipt), fieldName);
  });

  it('reports a receipt from before a refund as unpaid', async () => {
    const purchase = await appStore.createPurchase(org);
    purchase.status = APP_STORE_STATUS.revoked;
    purchase.transaction.revocationDate = Date.now();

    expect(await verifyReceipt(purchase.receipt)).toMatchObject({
      isPaid: false,
    });
  });

  it('extends the expiry through the billing grace period', async () => {
    const purchase = await appStore.createPurchase(org, {
      expiresDate: Date.now() - DAY_MS,
    });
    purchase.status = APP_STORE_STATUS.gracePeriod;
    purchase.renewal.gracePeriodExpiresDate = Date.now() + DAY_MS;

    expect(await verifyReceipt(purchase.receipt)).toMatchObject({
      isPaid: true,
      expiresAt: new Date(purchase.renewal.gracePeriodExpiresDate),
    });
  });
});

describe('Google Play', () => {
  it.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
    ['PENDING_PURCHASE_CANCELED', false],
  ])('reports state %s as isPaid %s', async (state, isPaid) => {
    const {receipt} = playStore.createPurchase(org, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    expect(await clients.play_store.verifyReceipt(receipt)).toMatchObject({
      isPaid,
      accountToken: org.id,
    });
  });
});

it.each(['app_store', 'play_store'])(
  'rejects a receipt of the fake Billing adapter at %s',
  store =>
    expect(
      clients[store].verifyReceipt(
        `fake:pro_yearly:${org.id}:${Date.now() + DAY_MS}`,
      ),
    ).rejects.toMatchObject({code: 'receipt_invalid'}),
);
