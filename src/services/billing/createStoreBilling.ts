import {
  loadStoreBillingModule,
  type PurchaseState,
  type StoreBillingModule,
} from '../../../modules/store-billing';
import { raceWithTimeout } from '../../utils/raceWithTimeout';
import type { Billing, EntitlementResult, PurchaseResult } from './Billing';

/** The product id in both App Store Connect and the Play Console. */
const PRODUCT_ID = 'weather_unlock';

/** Applies to queries only; purchase and sign-in sheets wait for the user. */
export const STORE_QUERY_TIMEOUT_MS = 15_000;

const UNAVAILABLE_BILLING: Billing = {
  getPrice: async () => null,
  getEntitlement: async () => ({ kind: 'unavailable' }),
  purchase: async () => ({ kind: 'unavailable' }),
  restore: async () => ({ kind: 'unavailable' }),
  subscribeToChanges: () => () => {},
};

/** Converts `state`, and acknowledges the purchase if the store still requires that. */
function processPurchaseState(store: StoreBillingModule, state: PurchaseState): EntitlementResult {
  switch (state.status) {
    case 'unacknowledged':
      store.acknowledgePurchase?.(state.purchaseRef).catch((error: unknown) => {
        console.warn('acknowledgePurchase failed; the next entitlement query retries', error);
      });
      return { kind: 'owned', purchaseRef: state.purchaseRef };
    case 'purchased':
      return { kind: 'owned', purchaseRef: state.purchaseRef };
    default:
      return { kind: state.status };
  }
}

async function queryPrice(store: StoreBillingModule): Promise<string | null> {
  try {
    return await raceWithTimeout(store.getPrice(PRODUCT_ID), STORE_QUERY_TIMEOUT_MS, null);
  } catch {
    return null;
  }
}

async function queryEntitlement(store: StoreBillingModule): Promise<EntitlementResult> {
  try {
    const query = store.getPurchaseState(PRODUCT_ID);
    const state = await raceWithTimeout(query, STORE_QUERY_TIMEOUT_MS, { status: 'unavailable' });
    return processPurchaseState(store, state);
  } catch {
    return { kind: 'unavailable' };
  }
}

async function runPurchaseFlow(store: StoreBillingModule): Promise<PurchaseResult> {
  try {
    const result = await store.purchaseProduct(PRODUCT_ID);
    switch (result.status) {
      case 'already_owned':
        return await queryEntitlement(store);
      case 'cancelled':
      case 'failed':
        return { kind: result.status };
      default:
        return processPurchaseState(store, result);
    }
  } catch {
    return { kind: 'failed' };
  }
}

async function restoreEntitlement(store: StoreBillingModule): Promise<EntitlementResult> {
  try {
    await store.syncPurchases?.();
  } catch {
    // Without a sync the local cache can prove ownership, but not its absence.
    const cachedResult = await queryEntitlement(store);
    return cachedResult.kind === 'owned' ? cachedResult : { kind: 'unavailable' };
  }
  return queryEntitlement(store);
}

export function createStoreBilling(): Billing {
  const store = loadStoreBillingModule();
  if (store === null) return UNAVAILABLE_BILLING;

  let activePurchase: Promise<PurchaseResult> | null = null;

  return {
    getPrice: () => queryPrice(store),
    getEntitlement: () => queryEntitlement(store),
    purchase() {
      activePurchase ??= runPurchaseFlow(store).finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },
    restore: () => restoreEntitlement(store),
    subscribeToChanges(listener) {
      const subscription = store.addListener('onPurchasesChanged', () => listener());
      return () => subscription.remove();
    },
  };
}
