import { compareStrings } from '../../utils/compareStrings';
import type { Product } from '../catalog/productSchema';
import { resolveProducts } from '../catalog/resolveProducts';
import type { Favorite } from './favoriteSchema';

/** In name order. A favorite that has left the catalog is omitted. */
export function listFavoriteProducts(
  favorites: ReadonlyMap<string, Favorite>,
  availableProducts: readonly Product[],
): Product[] {
  return resolveProducts([...favorites.values()], availableProducts).sort((first, second) =>
    compareStrings(first.name.toLowerCase(), second.name.toLowerCase()),
  );
}
