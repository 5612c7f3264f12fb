import type { Catalog } from '../../src/services/catalog/catalogSchema';
import { loadBundledCatalog } from '../../src/services/catalog/loadBundledCatalog';
import { createProduct } from './products';

/** Returns a small catalog whose version is the bundled version plus `versionOffset`. */
export function createCatalog(versionOffset: number, products = [createProduct()]) {
  const { catalogVersion, precautions } = loadBundledCatalog();
  return {
    catalogVersion: catalogVersion + versionOffset,
    products,
    precautions: precautions.slice(0, 2),
  } as Catalog;
}
