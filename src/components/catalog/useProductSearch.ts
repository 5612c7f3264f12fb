import { useEffect, useMemo, useState } from 'react';

import type { Product } from '../../services/catalog/productSchema';
import { getSearchIndex } from '../../services/catalog/search/createSearchIndex';
import {
  listProductSections,
  type ProductSearch,
  type ProductSection,
} from '../../services/catalog/search/listProductSections';
import type { SearchIndex } from '../../services/catalog/search/SearchIndex';
import { useServices } from '../app/contexts';
import { useAvailableProducts } from './useCatalog';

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

/** Returns null while the catalog is being indexed. */
export function useProductSearch({
  query,
  category,
  favorites,
}: ProductSearch): ProductSection[] | null {
  const { catalogProducts, customProducts, allProducts } = useAvailableProducts();
  const catalogIndex = useSearchIndex(catalogProducts);
  const customIndex = useSearchIndex(customProducts);
  // Read once, so that selecting a product does not reorder the rows.
  const [recentReferences] = useState(useServices().recentProducts.state.getState);

  return useMemo(() => {
    if (!catalogIndex || !customIndex) return null;

    return listProductSections(
      { query, category, favorites },
      { indexes: [catalogIndex, customIndex], allProducts, recentReferences },
    );
  }, [allProducts, catalogIndex, category, customIndex, favorites, query, recentReferences]);
}
