import { Platform } from 'react-native';

import type { StoreBillingModule, StoreErrorCode, StorePurchase } from '../../modules/store-billing';
import { StoreBilling } from './StoreBilling';

const PRICE = { displayPrice: '4,99 €', price: 4.99, currencyCode: 'EUR' };

function getExpectedIds(slug: string): { productId: string; basePlanId?: string } {
  return Platform.OS === 'ios'
    ? { productId: `app.renday.tracker.${slug}` }
    : { productId: 'app.renday.tracker.subscription', basePlanId: slug };
}

function createPurchase(
  state: StorePurchase['state'],
  purchasedOn: string,
  expiresOn?: string,
): StorePurchase {
  const expiresAtMs = expiresOn === undefined ? undefined : Date.parse(expiresOn);
  return { state, purchasedAtMs: Date.parse(purchasedOn), expiresAtMs };
}

function createStoreError(code: StoreErrorCode) {
  return Object.assign(new Error(code), { code });
}

let store: jest.Mocked<StoreBillingModule>;
let billing: StoreBilling;

beforeEach(() => {
  const products = ['monthly', 'weekly', 'annual'].map((slug) => ({ ...getExpectedIds(slug), ...PRICE }));
  store = {
    getProducts: jest.fn().mockResolvedValue(products),
    purchase: jest.fn().mockResolvedValue('completed'),
    getPurchases: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  billing = new StoreBilling(store);
});

describe('getPlans', () => {
  it('returns the known plans in display order', async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'annual', ...PRICE },
      { id: 'monthly', ...PRICE },
    ]);
  });

  it('rejects as "unavailable" when the store has no products', async () => {
    store.getProducts.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toMatchObject({ failure: 'unavailable' });
  });

  it('rejects as "unreachable" after the timeout', async () => {
    store.getProducts.mockReturnValue(new Promise(() => {}));
    const assertion = expect(billing.getPlans()).rejects.toMatchObject({ failure: 'unreachable' });
    await jest.advanceTimersByTimeAsync(20_000);
    await assertion;
  });
});

describe('purchase', () => {
  it('passes the ids of this platform', async () => {
    await billing.purchase('sixMonth');
    const { productId, basePlanId = null } = getExpectedIds('semiannual');
    expect(store.purchase).toHaveBeenCalledWith(productId, basePlanId);
  });

  it('returns the subscription after a paid purchase', async () => {
    store.getPurchases.mockResolvedValue([createPurchase('active', '2027-01-01')]);
    expect(await billing.purchase('annual')).toEqual({
      status: 'purchased',
      subscription: { isSubscribed: true, startedAt: '2027-01-01T00:00:00.000Z' },
    });
  });

  it('returns "pending" while the purchase awaits approval', async () => {
    store.purchase.mockResolvedValue('pending');
    expect(await billing.purchase('annual')).toEqual({ status: 'pending' });
  });

  it('returns "pending" when the completed purchase is unpaid', async () => {
    store.getPurchases.mockResolvedValue([createPurchase('pending', '2027-01-01')]);
    expect(await billing.purchase('annual')).toEqual({ status: 'pending' });
  });

  it('returns "cancelled" when the sheet is dismissed', async () => {
    store.purchase.mockRejectedValue(createStoreError('ERR_CANCELLED'));
    expect(await billing.purchase('annual')).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['ERR_NETWORK', 'unreachable'],
    ['ERR_DECLINED', 'declined'],
    ['ERR_NOT_ALLOWED', 'notAllowed'],
    ['ERR_UNAVAILABLE', 'unavailable'],
    ['ERR_STORE', 'unknown'],
  ] as const)('rejects %s as "%s"', async (code, failure) => {
    store.purchase.mockRejectedValue(createStoreError(code));
    await expect(billing.purchase('annual')).rejects.toMatchObject({ failure });
  });
});

describe('getEntitlement', () => {
  it('reports no subscription when every purchase has ended', async () => {
    store.getPurchases.mockResolvedValue([createPurchase('ended', '2026-01-01', '2026-02-01')]);
    expect(await billing.getEntitlement()).toEqual({ isSubscribed: false });
  });

  it('rejects when the cache is empty and the store is offline', async () => {
    store.getProducts.mockRejectedValue(createStoreError('ERR_NETWORK'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('reports a cached subscription while the store is offline', async () => {
    store.getProducts.mockRejectedValue(createStoreError('ERR_NETWORK'));
    store.getPurchases.mockResolvedValue([createPurchase('active', '2027-01-01')]);
    expect(await billing.getEntitlement()).toMatchObject({ isSubscribed: true });
  });

  it('starts the subscription at the first renewal after the last gap', async () => {
    store.getPurchases.mockResolvedValue([
      createPurchase('ended', '2026-06-01', '2026-07-01'),
      createPurchase('ended', '2026-11-01', '2026-12-01'),
      createPurchase('active', '2027-01-01', '2027-02-01'),
      createPurchase('ended', '2026-12-01', '2027-01-01'),
    ]);
    expect(await billing.getEntitlement()).toEqual({
      isSubscribed: true,
      startedAt: '2026-11-01T00:00:00.000Z',
      expiresAt: '2027-02-01T00:00:00.000Z',
    });
  });

  it('does not call syncPurchases, which asks for a sign-in', async () => {
    await billing.getEntitlement();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('returns the subscription that syncPurchases loads', async () => {
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([createPurchase('active', '2027-01-01')]);
    });
    expect(await billing.restore()).toMatchObject({ subscription: { isSubscribed: true } });
  });

  it('returns "cancelled" when the sign-in is dismissed', async () => {
    store.syncPurchases.mockRejectedValue(createStoreError('ERR_CANCELLED'));
    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

it('removes the native listener when unsubscribed', () => {
  const remove = jest.fn();
  store.addListener.mockReturnValue({ remove });
  billing.addTransactionListener(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
