import { loadStoreBillingModule } from '../../../modules/store-billing';
import { createStoreBilling, STORE_QUERY_TIMEOUT_MS } from './createStoreBilling';

jest.mock('../../../modules/store-billing', () => ({ loadStoreBillingModule: jest.fn() }));

const PURCHASED = { status: 'purchased', purchaseRef: 'token-1' };
const UNACKNOWLEDGED = { status: 'unacknowledged', purchaseRef: 'token-1' };
const OWNED = { kind: 'owned', purchaseRef: 'token-1' };
const UNAVAILABLE = { kind: 'unavailable' };

function setUpBilling(platform: 'ios' | 'android' = 'android') {
  const store = {
    getPrice: jest.fn().mockResolvedValue('$9.99'),
    getPurchaseState: jest.fn().mockResolvedValue({ status: 'not_owned' }),
    purchaseProduct: jest.fn().mockResolvedValue(PURCHASED),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  const missingMethod = platform === 'ios' ? 'acknowledgePurchase' : 'syncPurchases';
  jest.mocked(loadStoreBillingModule).mockReturnValue({ ...store, [missingMethod]: undefined });
  return { store, billing: createStoreBilling() };
}

afterEach(() => jest.useRealTimers());

test('a build without the native module is unavailable, never owned', async () => {
  jest.mocked(loadStoreBillingModule).mockReturnValue(null);
  const billing = createStoreBilling();

  expect(await billing.getPrice()).toBeNull();
  expect(await billing.getEntitlement()).toEqual(UNAVAILABLE);
  expect(await billing.purchase()).toEqual(UNAVAILABLE);
  expect(await billing.restore()).toEqual(UNAVAILABLE);
});

describe('getPrice', () => {
  test('returns the localized price', async () => {
    expect(await setUpBilling().billing.getPrice()).toBe('$9.99');
  });

  test('returns null after a query error', async () => {
    const { store, billing } = setUpBilling();
    store.getPrice.mockRejectedValue(new Error('Network error'));

    expect(await billing.getPrice()).toBeNull();
  });
});

describe('getEntitlement', () => {
  test('returns not_owned once a purchase is revoked', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchaseState.mockResolvedValueOnce(PURCHASED);

    expect(await billing.getEntitlement()).toEqual(OWNED);
    expect(await billing.getEntitlement()).toEqual({ kind: 'not_owned' });
  });

  test('returns unavailable after a query error', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchaseState.mockRejectedValue(new Error('Service disconnected'));

    expect(await billing.getEntitlement()).toEqual(UNAVAILABLE);
  });

  test('returns unavailable when the query times out', async () => {
    jest.useFakeTimers();
    const { store, billing } = setUpBilling();
    store.getPurchaseState.mockReturnValue(new Promise(() => {}));

    const result = billing.getEntitlement();
    await jest.advanceTimersByTimeAsync(STORE_QUERY_TIMEOUT_MS);

    expect(await result).toEqual(UNAVAILABLE);
  });
});

describe('purchase', () => {
  test('returns owned for a finished iOS transaction', async () => {
    expect(await setUpBilling('ios').billing.purchase()).toEqual(OWNED);
  });

  test.each(['pending', 'cancelled', 'failed', 'unavailable'])(
    'returns %s without acknowledging',
    async (status) => {
      const { store, billing } = setUpBilling();
      store.purchaseProduct.mockResolvedValue({ status });

      expect(await billing.purchase()).toEqual({ kind: status });
      expect(store.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  test('grants despite a failed acknowledgement, which the next query retries', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue(UNACKNOWLEDGED);
    store.getPurchaseState.mockResolvedValue(UNACKNOWLEDGED);
    store.acknowledgePurchase.mockRejectedValueOnce(new Error('responseCode 12'));

    expect(await billing.purchase()).toEqual(OWNED);
    await billing.getEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['token-1'], ['token-1']]);
  });

  test('a pending purchase is owned and acknowledged after the change event', async () => {
    const { store, billing } = setUpBilling();
    const listener = jest.fn(billing.getEntitlement);
    billing.subscribeToChanges(listener);
    store.purchaseProduct.mockResolvedValue({ status: 'pending' });
    await billing.purchase();

    store.getPurchaseState.mockResolvedValue(UNACKNOWLEDGED);
    const [, emitChange] = store.addListener.mock.lastCall;
    emitChange();

    expect(await listener.mock.results[0]?.value).toEqual(OWNED);
    expect(store.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  test('an already owned product is granted from a query', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue({ status: 'already_owned' });
    store.getPurchaseState.mockResolvedValue(PURCHASED);

    expect(await billing.purchase()).toEqual(OWNED);
  });

  test('overlapping calls share one purchase sheet', async () => {
    const { store, billing } = setUpBilling();

    expect(await Promise.all([billing.purchase(), billing.purchase()])).toEqual([OWNED, OWNED]);
    expect(store.purchaseProduct.mock.calls).toEqual([['weather_unlock']]);
  });

  test('can be retried after a native error', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockRejectedValueOnce(new Error('Invalid signature'));

    expect(await billing.purchase()).toEqual({ kind: 'failed' });
    expect(await billing.purchase()).toEqual(OWNED);
  });
});

describe('restore', () => {
  test('queries the purchases on Android', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchaseState.mockResolvedValue(PURCHASED);

    expect(await billing.restore()).toEqual(OWNED);
  });

  test('syncs on iOS, which getEntitlement does not', async () => {
    const { store, billing } = setUpBilling('ios');
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchaseState.mockResolvedValue(PURCHASED);
    });

    expect(await billing.getEntitlement()).toEqual({ kind: 'not_owned' });
    expect(await billing.restore()).toEqual(OWNED);
  });

  test.each([
    [PURCHASED, OWNED],
    [{ status: 'not_owned' }, UNAVAILABLE],
  ])('after a failed sync, the cached state %j returns %j', async (state, expected) => {
    const { store, billing } = setUpBilling('ios');
    store.syncPurchases.mockRejectedValue(new Error('Request cancelled'));
    store.getPurchaseState.mockResolvedValue(state);

    expect(await billing.restore()).toEqual(expected);
  });
});
