import {desc, eq} from 'drizzle-orm';
import {subscriptions} from '../../db/schema/billing.js';
import {ApiError} from '../../errors.js';
import {requireAdmin} from '../orgs/access.js';
import {
  createInvalidReceiptError,
  createStoreUnavailableError,
} from './errors.js';
import {updatePlan} from './plan.js';
import {savePurchase} from './purchases.js';

const PRO_PRODUCT_IDS = ['pro_yearly', 'pro_monthly'];

const getStoreClient = ({storeClients}, store) => {
  if (!storeClients[store]) {
    throw createStoreUnavailableError(`store ${store} is not configured`);
  }
  return storeClients[store];
};

/** Stores what the store reported, then updates the plan of each organisation that it affects. */
const applyPurchase = async (context, store, purchase, claim) => {
  if (!PRO_PRODUCT_IDS.includes(purchase.productId)) {
    throw createInvalidReceiptError(
      `productId ${purchase.productId} is not a Pro product`,
    );
  }
  const {subscription, previousOrgId} = await context.db.transaction(db =>
    savePurchase(db, store, purchase, claim),
  );
  if (previousOrgId && previousOrgId !== subscription.orgId) {
    await updatePlan(context, previousOrgId);
  }
  if (subscription.orgId) {
    await updatePlan(context, subscription.orgId, claim?.userId);
  }
  if (subscription.status === 'active' && purchase.needsAcknowledgement) {
    // The next recheck retries, well within Google's three days.
    await getStoreClient(context, store)
      .acknowledgePurchase(purchase)
      .catch(error =>
        context.logger.warn({err: error}, 'purchase acknowledgement failed'),
      );
  }
  return subscription;
};

/** Idempotent: a repeated receipt only refreshes its subscription. */
export const redeemReceipt = async (
  context,
  orgId,
  userId,
  {store, receipt},
) => {
  await requireAdmin(context.db, orgId, userId);
  await context.consumeRateLimit('receiptVerification', userId);
  const purchase = await getStoreClient(context, store).verifyReceipt(receipt);
  const {status} = await applyPurchase(context, store, purchase, {
    orgId,
    userId,
  });
  if (status !== 'active') {
    throw new ApiError(
      409,
      'purchase_inactive',
      `The purchase of productId ${purchase.productId} is unpaid, expired or refunded`,
    );
  }
};

export const recheckSubscription = async (context, {store, purchaseId}) =>
  applyPurchase(
    context,
    store,
    await getStoreClient(context, store).fetchPurchase(purchaseId),
  );

export const findSubscription = async ({db}, orgId, userId) => {
  await requireAdmin(db, orgId, userId);
  const {store, productId, status, renewsAt, willRenew, purchaserId} =
    subscriptions;
  const [subscription] = await db
    .select({store, productId, status, renewsAt, willRenew, purchaserId})
    .from(subscriptions)
    .where(eq(subscriptions.orgId, orgId))
    .orderBy(desc(eq(status, 'active')), desc(renewsAt))
    .limit(1);
  return subscription ?? null;
};
