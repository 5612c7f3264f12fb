import { compareStrings } from '../../utils/compareStrings';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import type { Product } from './productSchema';

export interface Ingredient {
  name: string;
  moaGroups: string[];
  tags: string[];
}

type Attribute = 'moaGroups' | 'tags';

/** A fertilizer grade such as 10-34-0, which is an analysis and not a substance. */
const FERTILIZER_GRADE_PATTERN = /^[\d.]+-[\d.]+-[\d.]+$/;

function listSubstanceNames(product: Product): string[] {
  return product.activeIngredients.filter((name) => !FERTILIZER_GRADE_PATTERN.test(name));
}

function groupProductsByIngredient(products: readonly Product[]): Map<string, Product[]> {
  const productsByIngredient = new Map<string, Product[]>();
  for (const product of products) {
    for (const name of listSubstanceNames(product)) {
      const group = productsByIngredient.get(name);
      if (group) group.push(product);
      else productsByIngredient.set(name, [product]);
    }
  }
  return productsByIngredient;
}

function listCommonValues(products: Product[], attribute: Attribute): string[] {
  const candidates = products[0]?.[attribute] ?? [];
  return candidates.filter((value) =>
    products.every((product) => product[attribute].includes(value)),
  );
}

function hasSingleIngredient(product: Product): boolean {
  return listSubstanceNames(product).length === 1;
}

/**
 * An ingredient that is sold only in premixes shares its partners' values in every product. It
 * keeps a value only when some product has that value without a partner that accounts for it.
 */
function inferPremixIngredient(
  name: string,
  products: Product[],
  standaloneIngredients: Map<string, Ingredient>,
): Ingredient {
  const listOwnValues = (attribute: Attribute): string[] =>
    listCommonValues(products, attribute).filter((value) =>
      products.some((product) =>
        product.activeIngredients.every(
          (partner) => !standaloneIngredients.get(partner)?.[attribute].includes(value),
        ),
      ),
    );
  return { name, moaGroups: listOwnValues('moaGroups'), tags: listOwnValues('tags') };
}

/**
 * Lists the ingredients of `products` in name order, each with the groups and tags common to the
 * products that contain it.
 */
export function listIngredients(products: readonly Product[]): Ingredient[] {
  const standaloneIngredients = new Map<string, Ingredient>();
  const premixGroups = new Map<string, Product[]>();
  for (const [name, group] of groupProductsByIngredient(products)) {
    if (group.some(hasSingleIngredient)) {
      const moaGroups = listCommonValues(group, 'moaGroups');
      standaloneIngredients.set(name, { name, moaGroups, tags: listCommonValues(group, 'tags') });
    } else {
      premixGroups.set(name, group);
    }
  }

  const ingredients = [...standaloneIngredients.values()];
  for (const [name, group] of premixGroups) {
    ingredients.push(inferPremixIngredient(name, group, standaloneIngredients));
  }
  return ingredients.sort((first, second) =>
    compareStrings(normalizeSearchText(first.name), normalizeSearchText(second.name)),
  );
}
