import type { Services } from '../createServices';
import { isCustomProduct } from './customProducts';
import type { Product } from './productSchema';

/** Loads the current version of each custom product among `copies`. A deleted one is omitted. */
export async function loadCustomProducts(
  { customProducts }: Services,
  copies: readonly Product[],
): Promise<Product[]> {
  const results = await Promise.all(
    copies.filter(isCustomProduct).map(({ id }) => customProducts.loadRecord(id)),
  );
  return results.flatMap((result) => (result.kind === 'found' ? result.record : []));
}
