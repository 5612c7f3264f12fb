import { createProduct } from '../../../test/factories/products';
import type { Selector } from '../catalog/precautionSchema';
import type { Product } from '../catalog/productSchema';
import { matchesSelector } from './matchesSelector';

const product = createProduct({
  id: 'premix',
  formulation: 'EC',
  subcategory: 'pgr',
  activeIngredients: ['dicamba', '2,4-D'],
  moaGroups: ['HRAC 4'],
  tags: ['auxin'],
});

test.each<[Selector, boolean]>([
  [{ productIds: ['premix'] }, true],
  [{ productIds: ['other'] }, false],
  [{ formulations: ['SC', 'EC'] }, true],
  [{ formulations: ['SC'] }, false],
  [{ categories: ['herbicide'] }, true],
  [{ categories: ['adjuvant'] }, false],
  [{ subcategories: ['pgr'] }, true],
  [{ subcategories: ['defoliant'] }, false],
  [{ ingredients: ['2,4-D'] }, true],
  [{ ingredients: ['2,4-DB'] }, false],
  [{ moaGroups: ['HRAC 4'] }, true],
  [{ moaGroups: ['FRAC 4'] }, false],
  [{ tags: ['auxin'], formulations: ['EC'] }, true],
  [{ tags: ['oil'], formulations: ['EC'] }, false],
  [{ tags: ['auxin'], except: { formulations: ['SC'] } }, true],
  [{ tags: ['auxin'], except: { formulations: ['SC'], ingredients: ['dicamba'] } }, false],
  [{ tags: ['auxin'], except: { formulations: undefined } }, true],
])('selector %j returns %s', (selector, expected) => {
  expect(matchesSelector(product, selector)).toBe(expected);
});

test.each<[Partial<Product>, string]>([
  [{ formulation: 'OIL' }, 'oil'],
  [{ subcategory: 'crop_oil' }, 'oil'],
  [{ subcategory: 'acidifier' }, 'acidifier'],
])('%j implies the tag %s', (overrides, tag) => {
  expect(matchesSelector(createProduct(overrides), { tags: [tag] })).toBe(true);
});
