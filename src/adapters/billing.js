import StoreBilling from '../../modules/store-billing';
import {AppError} from '../domain/appError';
import {PRO_PRODUCT_IDS} from '../domain/billing';

const rethrowWithCode = code => error => {
  throw new AppError(code, error.message);
};

/**
 * `Billing`, on StoreKit 2 and Google Play Billing. A purchase is `{store, receipt, accountToken}`.
 *
 * - `getProducts()`: resolves to `{id, displayPrice, priceMicros}` items
 * - `purchase(productId, {accountToken})`: resolves to `{status, purchase?}`; `status` is `purchased`, `pending` or `cancelled`
 * - `restore({isSilent})`: resolves to the active purchases; unless `isSilent`, the store may ask the user to sign in
 * - `onUpdate(handler)`: reports a purchase made outside `purchase`, and returns the function that unsubscribes
 */
export const billing = {
  getProducts: () =>
    StoreBilling.getProducts(PRO_PRODUCT_IDS).catch(
      rethrowWithCode('store_unavailable'),
    ),
  purchase: (productId, {accountToken}) =>
    StoreBilling.purchaseProduct(productId, accountToken).catch(
      rethrowWithCode('purchase_failed'),
    ),
  restore: ({isSilent = false} = {}) =>
    StoreBilling.listPurchases(!isSilent).catch(
      rethrowWithCode('store_unavailable'),
    ),
  onUpdate: handler => {
    const subscription = StoreBilling.addListener('onUpdate', handler);
    return () => subscription.remove();
  },
};
