import {createStore} from 'zustand/vanilla';
import {AppError} from '../../domain/appError';
import {
  PRO_PRODUCT_IDS,
  findPurchaseTarget,
  isUpgradable,
} from '../../domain/billing';
import {coalesceCalls, runInBackground} from '../../services/concurrency';

const REJECTION_CODES = [
  'receipt_invalid',
  'purchase_in_use',
  'purchase_inactive',
];

const isRejection = error => REJECTION_CODES.includes(error.code);

/**
 * Buys Pro through the `Billing` adapter. Purchases belong to the phone's store account, so this store outlives
 * the open organisation. `waitReasonByOrgId` holds `pending` while the store awaits a payment or an approval,
 * and `unconfirmed` while a paid purchase has not reached the server.
 */
export const createBillingStore = client => {
  const {api, adapters, orgList, session, connection} = client;
  const {billing} = adapters;
  const store = createStore(() => ({waitReasonByOrgId: {}}));
  const rejectedClaims = new Set();

  const listOrgs = () => orgList.store.getState().orgs ?? [];

  const setWaitReason = (orgId, reason) =>
    store.setState(state => ({
      waitReasonByOrgId: {...state.waitReasonByOrgId, [orgId]: reason},
    }));

  const submitPurchase = async (orgId, purchase) => {
    await api.submitReceipt(orgId, {
      store: purchase.store,
      receipt: purchase.receipt,
    });
    await orgList.refreshOrgs();
    setWaitReason(orgId, undefined);
  };

  const submitHeldPurchase = async (orgId, purchase) => {
    const claim = `${orgId}:${purchase.receipt}`;
    if (rejectedClaims.has(claim)) {
      return;
    }
    try {
      await submitPurchase(orgId, purchase);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      rejectedClaims.add(claim);
      setWaitReason(orgId, undefined);
    }
  };

  /** The store keeps every active purchase, so one that was interrupted or approved later is found here. */
  const submitHeldPurchases = coalesceCalls(async () => {
    if (!listOrgs().some(isUpgradable)) {
      return;
    }
    for (const purchase of await billing.restore({isSilent: true})) {
      const userId = session.store.getState().user.id;
      const target = findPurchaseTarget(purchase, listOrgs(), userId);
      if (target) {
        await submitHeldPurchase(target.id, purchase);
      }
    }
  });

  return {
    store,

    loadProducts: async () => {
      const products = await billing.getProducts();
      if (products.length === 0) {
        throw new AppError(
          'store_unavailable',
          `The store offers none of ${PRO_PRODUCT_IDS.join(', ')}`,
        );
      }
      return PRO_PRODUCT_IDS.flatMap(id =>
        products.filter(product => product.id === id),
      );
    },

    loadSubscription: api.getSubscription,

    /** Resolves to `purchased`, `cancelled`, `pending` or `unconfirmed`. */
    purchasePro: async (orgId, productId) => {
      // Fails before any payment when the server is unreachable, and notices another admin's purchase.
      await orgList.refreshOrgs();
      if (!listOrgs().some(org => org.id === orgId && isUpgradable(org))) {
        return 'cancelled';
      }
      // A store account holds one subscription, which a second purchase would take from its organisation.
      const [heldPurchase] = await billing.restore({isSilent: true});
      if (heldPurchase) {
        await submitPurchase(orgId, heldPurchase);
        return 'purchased';
      }

      const {status, purchase} = await billing.purchase(productId, {
        accountToken: orgId,
      });
      setWaitReason(orgId, status === 'pending' ? status : undefined);
      if (status !== 'purchased') {
        return status;
      }
      try {
        await submitPurchase(orgId, purchase);
        return status;
      } catch (error) {
        if (isRejection(error)) {
          throw error;
        }
        setWaitReason(orgId, 'unconfirmed');
        return 'unconfirmed';
      }
    },

    restorePro: async orgId => {
      const [purchase] = await billing.restore();
      if (!purchase) {
        throw new AppError(
          'purchase_not_found',
          'The store account holds no active subscription',
        );
      }
      await submitPurchase(orgId, purchase);
    },

    /** Returns the function that stops observing. */
    observePurchases: () => {
      const requestSubmission = () => runInBackground(submitHeldPurchases());
      const subscriptions = [
        billing.onUpdate(requestSubmission),
        // The list is fetched again on every reconnect.
        orgList.store.subscribe(
          ({orgs}, previous) => orgs !== previous.orgs && requestSubmission(),
        ),
        connection.store.subscribe(
          ({isForeground}, previous) =>
            isForeground && !previous.isForeground && requestSubmission(),
        ),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
};
