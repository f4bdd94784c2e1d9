import {and, eq} from 'drizzle-orm';
import {validate as isUuid} from 'uuid';
import {subscriptions} from '../../db/schema/billing.js';
import {orgs} from '../../db/schema/orgs.js';
import {ApiError} from '../../errors.js';
import {createNotMemberError} from '../orgs/access.js';

/**
 * @typedef {object} Purchase The current state of a purchase, as a store client reports it.
 * @property {string} purchaseId Stable across renewals.
 * @property {string} productId
 * @property {string} [accountToken] The organisation id that the app attached to the purchase.
 * @property {boolean} isPaid False when it is pending, on hold, paused, expired or refunded.
 * @property {Date} expiresAt
 * @property {boolean} willRenew
 * @property {string} [replacedPurchaseId]
 * @property {boolean} [needsAcknowledgement]
 */

export const matchSubscription = ({store, purchaseId}) =>
  and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));

/** Returns `orgId` if that organisation exists, and blocks its deletion until the transaction ends. */
const lockOrgId = async (db, orgId) => {
  if (!isUuid(orgId)) {
    return undefined;
  }
  const [org] = await db
    .select({id: orgs.id})
    .from(orgs)
    .where(eq(orgs.id, orgId))
    .for('key share');
  return org?.id;
};

/** Returns the `{orgId, purchaserId}` that the replacing purchase inherits, if any. */
const retireReplacedPurchase = async (db, store, purchase) => {
  if (!purchase.replacedPurchaseId || !purchase.isPaid) {
    return undefined;
  }
  const [binding] = await db
    .update(subscriptions)
    .set({status: 'expired', isReplaced: true})
    .where(matchSubscription({store, purchaseId: purchase.replacedPurchaseId}))
    .returning({
      orgId: subscriptions.orgId,
      purchaserId: subscriptions.purchaserId,
    });
  return binding;
};

/**
 * Stores `purchase` in the transaction `db`. It is bound to the first of these that exists: the organisation
 * that it was bought for, the one that it is already bound to, the one in `claim` (`{orgId, userId}`).
 */
export const savePurchase = async (db, store, purchase, claim) => {
  const {purchaseId, productId, expiresAt, willRenew} = purchase;
  const tokenOrgId = await lockOrgId(db, purchase.accountToken);
  if (claim && !(await lockOrgId(db, claim.orgId))) {
    throw createNotMemberError(claim.orgId);
  }
  const inheritedBinding = await retireReplacedPurchase(db, store, purchase);

  // The upsert locks the row, so that concurrent claims of one purchase run in turn.
  const state = {
    productId,
    willRenew,
    renewsAt: expiresAt,
    checkedAt: new Date(),
  };
  const [existing] = await db
    .insert(subscriptions)
    .values({
      ...state,
      ...inheritedBinding,
      store,
      purchaseId,
      status: 'expired',
    })
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.purchaseId],
      set: state,
    })
    .returning();

  const orgId = tokenOrgId ?? existing.orgId ?? claim?.orgId ?? null;
  if (claim && orgId !== claim.orgId) {
    throw new ApiError(
      409,
      'purchase_in_use',
      `The purchase belongs to an organisation other than orgId ${claim.orgId}`,
    );
  }
  const isActive =
    purchase.isPaid && expiresAt > new Date() && !existing.isReplaced;
  const [subscription] = await db
    .update(subscriptions)
    .set({
      orgId,
      purchaserId: claim?.userId ?? existing.purchaserId,
      status: isActive ? 'active' : 'expired',
    })
    .where(matchSubscription(existing))
    .returning();
  return {subscription, previousOrgId: existing.orgId};
};
