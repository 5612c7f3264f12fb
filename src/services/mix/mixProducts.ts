import { z } from 'zod';

import { MAX_MIX_PRODUCT_COUNT } from '../../config/limits';
import { productSchema, type Product } from '../catalog/productSchema';
import { refreshProducts } from '../catalog/resolveProducts';
import type { RecordFormat } from '../storage/recordFormat';
import { getMixRank } from './mixRank';
import { sortProductsByMixRank } from './sortProductsByMixRank';

/** The current mix: copies of its products, in mixing order. */
export const MIX_FORMAT: RecordFormat<Product[]> = {
  name: 'mix',
  version: 1,
  schema: z.array(productSchema).max(MAX_MIX_PRODUCT_COUNT),
};

export function isCustomOrder(products: readonly Product[]): boolean {
  return sortProductsByMixRank(products).some(({ id }, index) => id !== products[index]?.id);
}

/** A corrected copy that keeps its original's name counts as the same product. */
export function findDuplicate(products: readonly Product[], product: Product): Product | undefined {
  const getOriginalId = ({ id, originalProductId }: Product): string => originalProductId ?? id;
  return products.find(
    (other) =>
      other.id === product.id ||
      (getOriginalId(other) === getOriginalId(product) && other.name === product.name),
  );
}

/** Returns `products` itself if the mix is full or already holds `product`. */
export function addProduct(products: Product[], product: Product): Product[] {
  const isDuplicate = findDuplicate(products, product) !== undefined;
  if (isDuplicate || products.length >= MAX_MIX_PRODUCT_COUNT) return products;
  if (!isCustomOrder(products)) return sortProductsByMixRank([...products, product]);

  // Keep the custom order, and insert after the last product that the guideline puts no later.
  const index = products.findLastIndex((other) => getMixRank(other) <= getMixRank(product)) + 1;
  return [...products.slice(0, index), product, ...products.slice(index)];
}

export function removeProduct(products: readonly Product[], productId: string): Product[] {
  return products.filter(({ id }) => id !== productId);
}

export function moveProduct(
  products: readonly Product[],
  product: Product,
  targetIndex: number,
): Product[] {
  const otherProducts = removeProduct(products, product.id);
  const index = Math.max(0, targetIndex);
  return [...otherProducts.slice(0, index), product, ...otherProducts.slice(index)];
}

/** The guideline order follows a change to a product; a custom order stays. */
function sortUnlessCustomOrder(
  previousProducts: readonly Product[],
  products: Product[],
): Product[] {
  return isCustomOrder(previousProducts) ? products : sortProductsByMixRank(products);
}

export function replaceProduct(
  products: readonly Product[],
  productId: string,
  replacement: Product,
): Product[] {
  return sortUnlessCustomOrder(
    products,
    products.map((product) => (product.id === productId ? replacement : product)),
  );
}

/** Replaces each product with its version in `availableProducts`, if it has one. */
export function refreshMix(
  products: readonly Product[],
  availableProducts: readonly Product[],
): Product[] {
  return sortUnlessCustomOrder(products, refreshProducts(products, availableProducts));
}
