import { compareStrings } from '../../utils/compareStrings';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { CATEGORIES, type Product } from '../catalog/productSchema';
import { getMixRank } from './mixRank';

function compareByMixRank(first: Product, second: Product): number {
  return (
    getMixRank(first) - getMixRank(second) ||
    CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category) ||
    compareStrings(normalizeSearchText(first.name), normalizeSearchText(second.name)) ||
    compareStrings(first.id, second.id)
  );
}

/** Returns a copy of `products` in mixing order: by rank, then category, name and id. */
export function sortProductsByMixRank(products: readonly Product[]): Product[] {
  return [...products].sort(compareByMixRank);
}
