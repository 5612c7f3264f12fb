import type { Favorite } from '../../favorites/favoriteSchema';
import { listFavoriteProducts } from '../../favorites/listFavoriteProducts';
import { isCustomProduct } from '../customProducts';
import type { Category, Product } from '../productSchema';
import { resolveProducts, type ProductReference } from '../resolveProducts';
import type { SearchIndex } from './SearchIndex';
import { searchProducts } from './searchProducts';

export interface ProductSearch {
  query: string;
  category: Category | 'custom' | null;
  /** Restricts the results to these, unless null. */
  favorites: ReadonlyMap<string, Favorite> | null;
}

interface ProductSources {
  /** Together they cover `allProducts`. */
  indexes: readonly SearchIndex[];
  allProducts: readonly Product[];
  recentReferences: readonly ProductReference[];
}

export interface ProductSection {
  title?: string;
  products: readonly Product[];
}

/** The picker's rows. Without a query, recently used products come first, in their own section. */
export function listProductSections(
  { query, category, favorites }: ProductSearch,
  { indexes, allProducts, recentReferences }: ProductSources,
): ProductSection[] {
  function matchesFilters(product: Product): boolean {
    if (favorites && !favorites.has(product.id)) return false;
    if (category === 'custom') return isCustomProduct(product);
    return category === null || product.category === category;
  }

  if (query.trim() !== '') return [{ products: searchProducts(indexes, query, matchesFilters) }];
  if (favorites) {
    return [{ products: listFavoriteProducts(favorites, allProducts).filter(matchesFilters) }];
  }

  const products = searchProducts(indexes, '', matchesFilters);
  const recentProducts = resolveProducts(recentReferences, allProducts).filter(matchesFilters);
  if (recentProducts.length === 0) return [{ products }];

  const recentIds = new Set(recentProducts.map(({ id }) => id));
  return [
    { title: 'Recently used', products: recentProducts },
    { title: 'A to Z', products: products.filter(({ id }) => !recentIds.has(id)) },
  ];
}
