import type { Billing, EntitlementResult } from '../../../src/services/billing/Billing';
import type { PreviewScenario } from './previewScenario';

// Kept in localStorage, apart from the app's records, as a store account would be.
const PURCHASE_KEY = 'preview:isPurchased';
const OWNED: EntitlementResult = { kind: 'owned', purchaseRef: 'preview-purchase' };

/** `owned` and `unavailable` apply from launch; the other outcomes are results of `purchase`. */
export function createPreviewBilling(outcome: PreviewScenario['billing']): Billing {
  let isPending = false;

  async function getEntitlement(): Promise<EntitlementResult> {
    if (outcome === 'unavailable') return { kind: 'unavailable' };
    if (outcome === 'owned' || localStorage.getItem(PURCHASE_KEY) !== null) return OWNED;
    return { kind: isPending ? 'pending' : 'not_owned' };
  }

  return {
    getPrice: async () => (outcome === 'unavailable' ? null : '$9.99'),
    getEntitlement,
    async purchase() {
      if (outcome === undefined || outcome === 'owned') {
        localStorage.setItem(PURCHASE_KEY, 'true');
        return OWNED;
      }
      isPending = outcome === 'pending';
      return { kind: outcome };
    },
    restore: getEntitlement,
    subscribeToChanges: () => () => {},
  };
}
