import StoreBilling from '../../../modules/store-billing';
import {billing} from '../billing';

jest.mock('../../../modules/store-billing', () => ({
  addListener: jest.fn(),
  getProducts: jest.fn(),
  listPurchases: jest.fn(),
  purchaseProduct: jest.fn(),
}));

const purchaseProduct = () => billing.purchase('pro', {accountToken: 'token'});

it('resolves a cancelled purchase', async () => {
  StoreBilling.purchaseProduct.mockResolvedValue({status: 'cancelled'});

  expect(await purchaseProduct()).toEqual({status: 'cancelled'});
  expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith('pro', 'token');
});

it.each([
  ['getProducts', 'store_unavailable', billing.getProducts],
  ['listPurchases', 'store_unavailable', billing.restore],
  ['purchaseProduct', 'purchase_failed', purchaseProduct],
])('maps a failure of %s to %s', async (methodName, code, callAdapter) => {
  StoreBilling[methodName].mockRejectedValue(new Error('responseCode 2'));

  await expect(callAdapter()).rejects.toMatchObject({code});
});

it.each([
  [undefined, true],
  [{isSilent: true}, false],
])(
  'maps the restore options %j to shouldSync %j',
  async (options, shouldSync) => {
    StoreBilling.listPurchases.mockResolvedValue([]);

    await billing.restore(options);

    expect(StoreBilling.listPurchases).toHaveBeenLastCalledWith(shouldSync);
  },
);

it('removes its update listener', () => {
  const remove = jest.fn();
  StoreBilling.addListener.mockReturnValue({remove});
  const unsubscribe = billing.onUpdate(() => {});

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
