import type { Catalog } from '../catalog/catalogSchema';
import type { Product } from '../catalog/productSchema';
import { refreshProducts } from '../catalog/resolveProducts';
import { findPrecautions, type PrecautionMatch } from './findPrecautions';

/** Matches stored copies by their current catalog entries, so an old sheet gets new precautions. */
export function findCurrentPrecautions(
  productCopies: readonly Product[],
  catalog: Catalog,
): PrecautionMatch[] {
  return findPrecautions(refreshProducts(productCopies, catalog.products), catalog.precautions);
}
