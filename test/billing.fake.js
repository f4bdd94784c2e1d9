import EventEmitter from 'eventemitter3';
import {DateTime} from 'luxon';
import {AppError} from '../src/domain/appError';

const PRODUCTS = [
  {id: 'pro_yearly', displayPrice: '£190', priceMicros: 190e6},
  {id: 'pro_monthly', displayPrice: '£19', priceMicros: 19e6},
];
const PERIOD_BY_PRODUCT_ID = {pro_yearly: {years: 1}, pro_monthly: {months: 1}};

/** The `Billing` adapter of one store account. Only the dev server accepts its receipts. */
export const createFakeBilling = () => {
  const emitter = new EventEmitter();
  let outcome = 'success';
  let heldPurchases = [];
  let pendingPurchases = [];

  const assertAvailable = () => {
    if (outcome === 'unavailable') {
      throw new AppError('store_unavailable', 'outcome is unavailable');
    }
  };

  const buildPurchase = (productId, accountToken) => {
    const expiresAt = DateTime.now().plus(PERIOD_BY_PRODUCT_ID[productId]);
    return {
      store: 'app_store',
      receipt: `fake:${productId}:${accountToken}:${expiresAt.toMillis()}`,
      accountToken,
    };
  };

  return {
    getProducts: async () => {
      assertAvailable();
      return PRODUCTS;
    },
    purchase: async (productId, {accountToken}) => {
      const purchase = buildPurchase(productId, accountToken);
      switch (outcome) {
        case 'success':
          heldPurchases = [purchase];
          return {status: 'purchased', purchase};
        case 'pending':
          pendingPurchases = [purchase];
          return {status: 'pending'};
        case 'cancel':
          return {status: 'cancelled'};
        default:
          throw new AppError('purchase_failed', `outcome is ${outcome}`);
      }
    },
    restore: async () => {
      assertAvailable();
      return heldPurchases;
    },
    onUpdate: handler => {
      emitter.on('update', handler);
      return () => emitter.off('update', handler);
    },

    /** `value` is `success`, `cancel`, `failure`, `pending` or `unavailable`. */
    setOutcome: value => {
      outcome = value;
    },
    approvePendingPurchase: () => {
      heldPurchases = pendingPurchases;
      emitter.emit('update');
    },
  };
};
