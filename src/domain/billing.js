import {listOwnedOrgs} from './orgLimits';

export const YEARLY_PRODUCT_ID = 'pro_yearly';
const MONTHLY_PRODUCT_ID = 'pro_monthly';
const MONTHS_PER_YEAR = 12;

/** In display order. */
export const PRO_PRODUCT_IDS = [YEARLY_PRODUCT_ID, MONTHLY_PRODUCT_ID];

/** The whole months that the yearly price saves. Rounded down, so the offer is never overstated. */
export const countFreeMonths = products => {
  const [yearly, monthly] = PRO_PRODUCT_IDS.map(id =>
    products.find(product => product.id === id),
  );
  if (!yearly || !monthly) {
    return 0;
  }
  const paidMonthCount = Math.ceil(yearly.priceMicros / monthly.priceMicros);
  return Math.max(0, MONTHS_PER_YEAR - paidMonthCount);
};

export const isUpgradable = org => org.plan === 'free' && org.role === 'admin';

/**
 * Returns the organisation that a held purchase should upgrade without a tap, if any: the one that it was
 * bought for or, when the user no longer has that one, the only one that they own.
 */
export const findPurchaseTarget = (purchase, orgs, userId) => {
  const ownedOrgs = listOwnedOrgs(orgs, userId);
  const target =
    orgs.find(org => org.id === purchase.accountToken) ??
    (ownedOrgs.length === 1 ? ownedOrgs[0] : undefined);
  return target && isUpgradable(target) ? target : undefined;
};
