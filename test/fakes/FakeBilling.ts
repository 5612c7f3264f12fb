import type {
  Billing,
  EntitlementResult,
  PurchaseResult,
} from '../../src/services/billing/Billing';
import { ListenerSet } from './ListenerSet';

export class FakeBilling implements Billing {
  /** The result of both `getEntitlement` and `restore`. */
  entitlementResult: EntitlementResult = { kind: 'not_owned' };
  /** An `owned` or `pending` purchase also becomes `entitlementResult`, as in a store. */
  purchaseResult: PurchaseResult = { kind: 'owned', purchaseRef: 'purchase-1' };
  price: string | null = '$9.99';
  private readonly changeListeners = new ListenerSet();

  async getPrice() {
    return this.price;
  }

  async getEntitlement() {
    return this.entitlementResult;
  }

  async purchase() {
    const result = this.purchaseResult;
    if (result.kind === 'owned' || result.kind === 'pending') this.entitlementResult = result;
    return result;
  }

  async restore() {
    return this.entitlementResult;
  }

  subscribeToChanges(listener: () => void) {
    return this.changeListeners.addListener(listener);
  }

  emitChange() {
    this.changeListeners.emitEvent();
  }
}
