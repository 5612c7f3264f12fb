import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Catalog } from '../../services/catalog/catalogSchema';
import type { Product } from '../../services/catalog/productSchema';
import {
  getCatalog,
  refreshCatalog,
  type RefreshOutcome,
} from '../../services/catalog/refreshCatalog';
import { useServices } from '../app/contexts';
import { useCollection } from '../app/useRecords';

export function useCatalog(): Catalog {
  const services = useServices();
  return useStore(services.downloadedCatalog, () => getCatalog(services));
}

/** Refreshes once per launch, and again on `refetch`. */
export function useCatalogRefresh(): UseQueryResult<RefreshOutcome> {
  const services = useServices();
  return useQuery({
    queryKey: ['catalogRefresh'],
    queryFn: () => refreshCatalog(services),
    staleTime: Infinity,
  });
}

interface AvailableProducts {
  catalogProducts: readonly Product[];
  customProducts: readonly Product[];
  allProducts: readonly Product[];
}

export function useAvailableProducts(): AvailableProducts {
  const catalogProducts = useCatalog().products;
  const { records } = useCollection(useServices().customProducts);
  return useMemo(() => {
    const customProducts: Product[] = [...records.values()];
    return { catalogProducts, customProducts, allProducts: customProducts.concat(catalogProducts) };
  }, [catalogProducts, records]);
}
