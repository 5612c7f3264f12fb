import { z } from 'zod';

import { removeDuplicates } from '../../utils/collections';
import type { RecordFormat } from '../storage/recordFormat';
import { productReferenceSchema, type ProductReference } from './resolveProducts';

const MAX_RECENT_PRODUCT_COUNT = 10;

/** Most recent first. */
export const RECENT_PRODUCTS_FORMAT: RecordFormat<ProductReference[]> = {
  name: 'recentProducts',
  version: 1,
  schema: z.array(productReferenceSchema),
};

export function addRecentProduct(
  recentProducts: readonly ProductReference[],
  { id, name }: ProductReference,
): ProductReference[] {
  const references = removeDuplicates(
    [{ id, name }, ...recentProducts],
    (reference) => reference.id,
  );
  return references.slice(0, MAX_RECENT_PRODUCT_COUNT);
}
