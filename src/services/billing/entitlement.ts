import { z } from 'zod';

import { createTimestamp, timestampSchema } from '../../utils/timestamps';
import type { Services } from '../createServices';
import type { WriteResult } from '../storage/createRecordStorage';
import type { RecordFormat } from '../storage/recordFormat';
import type { PurchaseResult } from './Billing';

const entitlementSchema = z.object({
  weatherUnlocked: z.boolean(),
  isPurchasePending: z.boolean(),
  purchaseRef: z.string().nullable(),
  verifiedAt: timestampSchema.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const ENTITLEMENT_FORMAT: RecordFormat<Entitlement> = {
  name: 'entitlement',
  version: 1,
  schema: entitlementSchema,
};

export const DEFAULT_ENTITLEMENT: Entitlement = {
  weatherUnlocked: false,
  isPurchasePending: false,
  purchaseRef: null,
  verifiedAt: null,
};

/** Without an answer from the app store, the last verified `entitlement` stands. */
function applyBillingResult(entitlement: Entitlement, result: PurchaseResult): Entitlement {
  if (!['owned', 'pending', 'not_owned'].includes(result.kind)) return entitlement;
  return {
    weatherUnlocked: result.kind === 'owned',
    isPurchasePending: result.kind === 'pending',
    purchaseRef: result.kind === 'owned' ? result.purchaseRef : null,
    verifiedAt: createTimestamp(),
  };
}

export function saveBillingResult(
  services: Services,
  result: PurchaseResult,
): Promise<WriteResult> {
  return services.entitlement.updateValue((entitlement) => applyBillingResult(entitlement, result));
}

export async function verifyEntitlement(services: Services): Promise<void> {
  const entitlementBeforeQuery = services.entitlement.state.getState();
  const result = await services.device.billing.getEntitlement();
  await services.entitlement.updateValue((entitlement) => {
    // A purchase that completed during the query is newer than a negative answer.
    const isStale = result.kind !== 'owned' && entitlement !== entitlementBeforeQuery;
    return isStale ? entitlement : applyBillingResult(entitlement, result);
  });
}
