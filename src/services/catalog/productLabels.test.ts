import { createProduct, getCatalogProduct } from '../../../test/factories/products';
import { loadBundledCatalog } from './loadBundledCatalog';
import {
  formatMoaGroups,
  formatProductRole,
  formatProductSummary,
  formatSubcategory,
  SUBCATEGORIES_BY_CATEGORY,
} from './productLabels';
import { CATEGORIES, type Category } from './productSchema';

test.each(CATEGORIES)('SUBCATEGORIES_BY_CATEGORY.%s agrees with the catalog', (category) => {
  const subcategories = loadBundledCatalog()
    .products.filter((product) => product.category === category)
    .flatMap((product) => product.subcategory ?? []);
  expect(new Set(SUBCATEGORIES_BY_CATEGORY[category])).toEqual(new Set(subcategories));
});

test.each([
  ['pgr', 'Plant growth regulator'],
  ['water_conditioner', 'Water conditioner'],
  ['seed_treatment', 'Seed treatment'],
])('formatSubcategory(%j) returns %j', (subcategory, expected) => {
  expect(formatSubcategory(subcategory)).toBe(expected);
});

test.each<[Category, string[], string]>([
  ['herbicide', [], ''],
  ['herbicide', ['HRAC 15'], 'Group 15'],
  ['herbicide', ['HRAC 15', 'HRAC 27', 'HRAC 9'], 'Groups 9, 15, 27'],
  ['fungicide', ['FRAC M05', 'FRAC 11', 'FRAC 3'], 'Groups 3, 11, M05'],
  ['insecticide', ['FRAC 11', 'IRAC 3A'], 'Group 3A · Fungicide Group 11'],
])('formatMoaGroups of a %s with %j returns %j', (category, moaGroups, expected) => {
  expect(formatMoaGroups({ category, moaGroups })).toBe(expected);
});

test.each([
  ['Zidua SC', 'Herbicide · Group 15'],
  ['N-Pak AMS Liquid', 'Adjuvant · Water conditioner'],
  ['Kaligreen', 'Fungicide'],
])('formatProductRole of %s returns %j', (name, expected) => {
  expect(formatProductRole(getCatalogProduct(name))).toBe(expected);
});

test.each([
  ['Roundup PowerMAX 3', 'Glyphosate · Bayer'],
  ['Flexstar GT 3.5', 'Fomesafen, glyphosate · Syngenta'],
  ['Alligare Anti-Foamer', 'Defoamer · Alligare'],
])('formatProductSummary of %s returns %j', (name, expected) => {
  expect(formatProductSummary(getCatalogProduct(name))).toBe(expected);
});

test('formatProductSummary omits an empty manufacturer', () => {
  expect(
    formatProductSummary(createProduct({ activeIngredients: ['glyphosate'], manufacturer: '' })),
  ).toBe('Glyphosate');
});
