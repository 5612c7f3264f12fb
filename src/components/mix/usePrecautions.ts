import { useEffect } from 'react';
import { useStore } from 'zustand';

import { loadCustomProducts } from '../../services/catalog/loadCustomProducts';
import type { Product } from '../../services/catalog/productSchema';
import { refreshProducts } from '../../services/catalog/resolveProducts';
import { findCurrentPrecautions } from '../../services/mix/findCurrentPrecautions';
import type { PrecautionMatch } from '../../services/mix/findPrecautions';
import { useServices } from '../app/contexts';
import { useCatalog } from '../catalog/useCatalog';

/** Matches `copies` by their current versions, in the catalog or among the custom products. */
export function usePrecautions(copies: readonly Product[]): PrecautionMatch[] {
  const services = useServices();
  const catalog = useCatalog();
  const customProducts = useStore(services.customProducts.state, ({ records }) => records);
  useEffect(() => void loadCustomProducts(services, copies), [copies, services]);
  return findCurrentPrecautions(refreshProducts(copies, [...customProducts.values()]), catalog);
}
