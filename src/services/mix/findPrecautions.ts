import { compareStrings } from '../../utils/compareStrings';
import { type Precaution, SEVERITIES } from '../catalog/precautionSchema';
import type { Product } from '../catalog/productSchema';
import { matchesSelector } from './matchesSelector';
import { sortProductsByMixRank } from './sortProductsByMixRank';

export interface PrecautionMatch {
  /** The most severe matching precaution of its `problemId`. */
  precaution: Precaution;
  /** Every product that the problem affects, starting with those of `precaution.selectorA`. */
  products: Product[];
}

function filterProductsWithPartner(products: Product[], partners: Product[]): Product[] {
  return products.filter((product) => partners.some((partner) => partner.id !== product.id));
}

function findAffectedProducts(products: Product[], precaution: Precaution): Product[] {
  const { selectorA, selectorB } = precaution;
  const productsA = products.filter((product) => matchesSelector(product, selectorA));
  if (selectorB === null || productsA.length === 0) return productsA;

  // A premix can match both selectors, but it is not its own partner.
  const productsB = products.filter((product) => matchesSelector(product, selectorB));
  return [
    ...filterProductsWithPartner(productsA, productsB),
    ...filterProductsWithPartner(productsB, productsA),
  ];
}

function compareBySeverity(first: Precaution, second: Precaution): number {
  return (
    SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity) ||
    compareStrings(first.id, second.id)
  );
}

/**
 * Returns one match for each `problemId` among the published `precautions`, worst first. The result
 * does not depend on the order of either argument.
 */
export function findPrecautions(
  products: readonly Product[],
  precautions: readonly Precaution[],
): PrecautionMatch[] {
  const sortedProducts = sortProductsByMixRank(products);
  const matches = precautions
    .filter((precaution) => precaution.published)
    .map((precaution) => ({
      precaution,
      products: findAffectedProducts(sortedProducts, precaution),
    }))
    .filter((match) => match.products.length > 0)
    .sort((first, second) => compareBySeverity(first.precaution, second.precaution));

  const matchesByProblemId = new Map<string, PrecautionMatch>();
  for (const match of matches) {
    const worstMatch = matchesByProblemId.get(match.precaution.problemId) ?? match;
    matchesByProblemId.set(match.precaution.problemId, {
      precaution: worstMatch.precaution,
      products: [...new Set([...worstMatch.products, ...match.products])],
    });
  }
  return [...matchesByProblemId.values()];
}
