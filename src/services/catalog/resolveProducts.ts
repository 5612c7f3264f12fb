import { z } from 'zod';

import type { Product } from './productSchema';

/** A product by id, with the name or alias under which the user picked it. */
export const productReferenceSchema = z.object({ id: z.string().min(1), name: z.string() });

export type ProductReference = z.infer<typeof productReferenceSchema>;

/** Returns the product for each reference that `availableProducts` holds, in reference order. */
export function resolveProducts(
  references: readonly ProductReference[],
  availableProducts: readonly Product[],
): Product[] {
  const ids = new Set(references.map(({ id }) => id));
  const matches = availableProducts.filter((product) => ids.has(product.id));
  const productsById = new Map(matches.map((product) => [product.id, product]));
  return references.flatMap(({ id, name }) => {
    const product = productsById.get(id);
    if (!product) return [];
    return product.aliases.includes(name) ? { ...product, name } : product;
  });
}

/** Replaces each stored copy with its current version. A copy that has none is kept. */
export function refreshProducts(
  copies: readonly Product[],
  availableProducts: readonly Product[],
): Product[] {
  const currentProducts = resolveProducts(copies, availableProducts);
  return copies.map((copy) => currentProducts.find(({ id }) => id === copy.id) ?? copy);
}
