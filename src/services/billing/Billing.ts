/** `unavailable` means that the store gave no answer, which never revokes the entitlement. */
export type EntitlementResult =
  | { kind: 'owned'; purchaseRef: string }
  | { kind: 'pending' }
  | { kind: 'not_owned' }
  | { kind: 'unavailable' };

export type PurchaseResult = EntitlementResult | { kind: 'cancelled' } | { kind: 'failed' };

/** The app store's side of the weather entitlement. No method rejects. */
export interface Billing {
  /** Returns the localized price, or null if the store is unavailable. */
  getPrice(): Promise<string | null>;
  getEntitlement(): Promise<EntitlementResult>;
  purchase(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so only a user action calls it. */
  restore(): Promise<EntitlementResult>;
  /** Reports changes outside `purchase`, such as a late approval. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
}
