import type { Selector } from '../catalog/precautionSchema';
import type { Product } from '../catalog/productSchema';

type Criteria = Omit<Selector, 'except'>;

/** A custom product may have a subcategory or formulation but no ingredient that carries the tag. */
const IMPLIED_TAGS = new Map([
  ['OIL', 'oil'],
  ['crop_oil', 'oil'],
  ['methylated_seed_oil', 'oil'],
  ['high_surfactant_oil', 'oil'],
  ['acidifier', 'acidifier'],
]);

function hasTag(product: Product, tag: string): boolean {
  return (
    product.tags.includes(tag) ||
    IMPLIED_TAGS.get(product.formulation) === tag ||
    IMPLIED_TAGS.get(product.subcategory ?? '') === tag
  );
}

function hasCommonValue(first: readonly string[], second: readonly string[]): boolean {
  return first.some((value) => second.includes(value));
}

function matchesEveryCriterion(product: Product, criteria: Criteria): boolean {
  const { productIds, formulations, categories, subcategories, ingredients, moaGroups, tags } =
    criteria;
  return (
    (!productIds || productIds.includes(product.originalProductId ?? product.id)) &&
    (!formulations || formulations.includes(product.formulation)) &&
    (!categories || categories.includes(product.category)) &&
    (!subcategories || subcategories.includes(product.subcategory ?? '')) &&
    (!ingredients || hasCommonValue(product.activeIngredients, ingredients)) &&
    (!moaGroups || hasCommonValue(product.moaGroups, moaGroups)) &&
    (!tags || tags.some((tag) => hasTag(product, tag)))
  );
}

function matchesAnyCriterion(product: Product, criteria: Criteria): boolean {
  return Object.entries(criteria).some(([key, values]) =>
    matchesEveryCriterion(product, { [key]: values ?? [] }),
  );
}

/** True when `product` has a value from every list of `selector`, and none from `except`. */
export function matchesSelector(product: Product, selector: Selector): boolean {
  if (!matchesEveryCriterion(product, selector)) return false;
  return !selector.except || !matchesAnyCriterion(product, selector.except);
}
