import { useEffect, useMemo, useState } from 'react';

import { isCustomProduct } from '../../services/catalog/customProducts';
import type { Category, Product } from '../../services/catalog/productSchema';
import { resolveProducts } from '../../services/catalog/resolveProducts';
import { createSearchIndex } from '../../services/catalog/search/createSearchIndex';
import type { SearchIndex } from '../../services/catalog/search/SearchIndex';
import { searchProducts } from '../../services/catalog/search/searchProducts';
import type { Favorite } from '../../services/favorites/favoriteSchema';
import { listFavoriteProducts } from '../../services/favorites/listFavoriteProducts';
import { memoizeByReference } from '../../utils/collections';
import { useServices } from '../app/contexts';
import type { ProductSection } from './ProductList';
import { useAvailableProducts } from './useCatalog';

export const getSearchIndex = memoizeByReference((products: readonly Product[]) =>
  createSearchIndex(products),
);

/** Returns null until the first index is built. */
function useSearchIndex(products: readonly Product[]): SearchIndex | null {
  const [index, setIndex] = useState<SearchIndex | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void getSearchIndex(products).then((builtIndex) => isCurrent && setIndex(builtIndex));
    return () => {
      isCurrent = false;
    };
  }, [products]);
  return index;
}

export interface ProductSearch {
  query: string;
  category: Category | 'custom' | null;
  /** Restricts the results to these, unless null. */
  favorites: ReadonlyMap<string, Favorite> | null;
}

/** Returns null while the catalog is being indexed. */
export function useProductSearch({
  query,
  category,
  favorites,
}: ProductSearch): ProductSection[] | null {
  const { catalogProducts, customProducts, allProducts } = useAvailableProducts();
  const catalogIndex = useSearchIndex(catalogProducts);
  const customIndex = useSearchIndex(customProducts);
  // Read once, so that rows do not move under the finger as products are picked.
  const [recentReferences] = useState(useServices().recentProducts.state.getState);

  return useMemo(() => {
    if (!catalogIndex || !customIndex) return null;

    function matchesFilters(product: Product): boolean {
      if (favorites && !favorites.has(product.id)) return false;
      return category === 'custom'
        ? isCustomProduct(product)
        : !category || product.category === category;
    }

    const hasQuery = query.trim() !== '';
    if (favorites && !hasQuery) {
      return [{ products: listFavoriteProducts(favorites, allProducts).filter(matchesFilters) }];
    }

    const products = searchProducts([catalogIndex, customIndex], query, matchesFilters);
    const recentProducts = hasQuery
      ? []
      : resolveProducts(recentReferences, allProducts).filter(matchesFilters);
    if (recentProducts.length === 0) return [{ products }];

    const recentIds = new Set(recentProducts.map(({ id }) => id));
    return [
      { title: 'Recently used', products: recentProducts },
      { title: 'A to Z', products: products.filter(({ id }) => !recentIds.has(id)) },
    ];
  }, [allProducts, catalogIndex, category, customIndex, favorites, query, recentReferences]);
}
