import { z } from 'zod';

import { createTimestamp, timestampSchema } from '../../utils/timestamps';
import type { Services } from '../createServices';
import type { PurchaseResult } from './Billing';
import type { WriteResult } from '../storage/createRecordStorage';
import type { RecordFormat } from '../storage/recordFormat';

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

/** Stores the app store's answer. Without an answer, the last verified entitlement stands. */
export function saveBillingResult(
  services: Services,
  result: PurchaseResult,
): Promise<WriteResult> {
  const isAnswer = ['owned', 'pending', 'not_owned'].includes(result.kind);
  return services.entitlement.updateValue((entitlement) => {
    if (!isAnswer) return entitlement;
    return {
      weatherUnlocked: result.kind === 'owned',
      isPurchasePending: result.kind === 'pending',
      purchaseRef: result.kind === 'owned' ? result.purchaseRef : null,
      verifiedAt: createTimestamp(),
    };
  });
}

export async function verifyEntitlement(services: Services): Promise<void> {
  const entitlementBeforeQuery = services.entitlement.state.getState();
  const result = await services.device.billing.getEntitlement();
  // A purchase that completed during the query is newer than a negative answer.
  const isStale =
    result.kind !== 'owned' && services.entitlement.state.getState() !== entitlementBeforeQuery;
  if (!isStale) await saveBillingResult(services, result);
}
