import { matchesSelector } from '../mix/matchesSelector';
import { listIngredients } from './ingredients';
import { loadBundledCatalog } from './loadBundledCatalog';
import type { Product } from './productSchema';

const { products, precautions } = loadBundledCatalog();
const ingredients = listIngredients(products);
const ingredientsByName = new Map(ingredients.map((ingredient) => [ingredient.name, ingredient]));

/** Tags that depend on a label or a salt, and so cannot follow from a common name. */
const PRODUCT_SPECIFIC_TAGS = ['over_the_top_dicamba', 'non_potassium_glyphosate'];
/** Products that are an ammonium, borate or alkaline salt of an ingredient that usually is not. */
const SALT_SPECIFIC_PRODUCT_IDS = [
  'axxe',
  'boron-10-liquid',
  'borosol-10',
  'ele-max-boron-lc',
  'finalsan',
  'pentia',
  'phostrol',
  'reload',
  'tracite-10-b',
];

function rebuildFromIngredients(product: Product): Product {
  const selection = product.activeIngredients.flatMap((name) => ingredientsByName.get(name) ?? []);
  return {
    ...product,
    activeIngredients: selection.map(({ name }) => name),
    moaGroups: selection.flatMap(({ moaGroups }) => moaGroups),
    tags: selection.flatMap(({ tags }) => tags),
  };
}

test('names are distinct and in case-insensitive order', () => {
  const names = ingredients.map(({ name }) => name.toLowerCase());
  expect(names).toEqual([...new Set(names)].sort());
});

test('fertilizer grades are omitted', () => {
  expect(ingredientsByName.has('10-34-0')).toBe(false);
});

test.each([
  ['glyphosate', ['HRAC 9'], []],
  ['dicamba', ['HRAC 4'], ['auxin']],
  ['ammonium sulfate', [], ['ammonium', 'ammonium_sulfate', 'sulfate']],
  ['sulfur', ['FRAC M02'], ['sulfur']],
  ['sulfur (nutrient)', [], []],
  ['surfactant', [], []],
])('%s has moaGroups %j and tags %j', (name, moaGroups, tags) => {
  expect(ingredientsByName.get(name)).toEqual({ name, moaGroups, tags });
});

test.each([
  ['diflufenzopyr', ['HRAC 19']],
  ['bixafen', ['FRAC 7']],
  ['methyl salicylate', []],
])('%s does not inherit the values of its premix partners', (name, moaGroups) => {
  expect(ingredientsByName.get(name)).toEqual({ name, moaGroups, tags: [] });
});

test('a product rebuilt from its ingredients matches the same selectors, except for its salt', () => {
  const selectors = precautions.flatMap(({ selectorA, selectorB }) =>
    selectorB ? [selectorA, selectorB] : [selectorA],
  );
  const mismatchedProducts = products.filter((product) => {
    const original = {
      ...product,
      tags: product.tags.filter((tag) => !PRODUCT_SPECIFIC_TAGS.includes(tag)),
    };
    const rebuilt = rebuildFromIngredients(product);
    return selectors.some(
      (selector) => matchesSelector(original, selector) !== matchesSelector(rebuilt, selector),
    );
  });
  expect(mismatchedProducts.map(({ id }) => id)).toEqual(SALT_SPECIFIC_PRODUCT_IDS);
});
