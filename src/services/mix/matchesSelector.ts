import type { Selector } from '../catalog/precautionSchema';
import type { Product } from '../catalog/productSchema';

type Criteria = Omit<Selector, 'except'>;

function hasCommonValue(first: readonly string[], second: readonly string[]): boolean {
  return first.some((value) => second.includes(value));
}

function matchesEveryCriterion(product: Product, criteria: Criteria): boolean {
  const { productIds, formulations, categories, subcategories, ingredients, moaGroups, tags } =
    criteria;
  return (
    (!productIds || productIds.includes(product.id)) &&
    (!formulations || formulations.includes(product.formulation)) &&
    (!categories || categories.includes(product.category)) &&
    (!subcategories || subcategories.includes(product.subcategory ?? '')) &&
    (!ingredients || hasCommonValue(product.activeIngredients, ingredients)) &&
    (!moaGroups || hasCommonValue(product.moaGroups, moaGroups)) &&
    (!tags || hasCommonValue(product.tags, tags))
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
