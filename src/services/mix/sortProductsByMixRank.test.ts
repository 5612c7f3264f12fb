import * as fc from 'fast-check';

import { createProduct, getCatalogProduct } from '../../../test/factories/products';
import { loadBundledCatalog } from '../catalog/loadBundledCatalog';
import type { Product } from '../catalog/productSchema';
import { sortProductsByMixRank } from './sortProductsByMixRank';

function getSortedIds(overrides: Partial<Product>[]): string[] {
  return sortProductsByMixRank(overrides.map(createProduct)).map((product) => product.id);
}

test('sorts a soybean mix into mixing order', () => {
  const products = ['Induce', 'Enlist One', 'Zidua SC', 'Select Max', 'N-Pak AMS Liquid'].map(
    getCatalogProduct,
  );
  expect(sortProductsByMixRank(products).map((product) => product.name)).toEqual([
    'N-Pak AMS Liquid',
    'Zidua SC',
    'Select Max',
    'Enlist One',
    'Induce',
  ]);
});

test('breaks a rank tie by category', () => {
  expect(
    getSortedIds([
      { name: 'A', category: 'insecticide' },
      { name: 'B', category: 'fungicide' },
      { name: 'C', category: 'herbicide' },
    ]),
  ).toEqual(['c', 'b', 'a']);
});

test('breaks a category tie by name, ignoring case and accents', () => {
  expect(
    getSortedIds([
      { id: '1', name: 'Zeal' },
      { id: '2', name: 'Élan' },
      { id: '3', name: 'beetle' },
    ]),
  ).toEqual(['3', '2', '1']);
});

test('breaks a name tie by id', () => {
  expect(getSortedIds([{ id: 'b' }, { id: 'a' }])).toEqual(['a', 'b']);
});

test('does not mutate its argument', () => {
  const products = [createProduct({ id: 'b' }), createProduct({ id: 'a' })];
  sortProductsByMixRank(products);
  expect(products.map((product) => product.id)).toEqual(['b', 'a']);
});

test('the result does not depend on the selection order', () => {
  const selections = fc
    .uniqueArray(fc.constantFrom(...loadBundledCatalog().products), { maxLength: 19, size: 'max' })
    .chain((products) =>
      fc.tuple(
        fc.constant(products),
        fc.shuffledSubarray(products, { minLength: products.length }),
      ),
    );
  fc.assert(
    fc.property(selections, ([products, shuffledProducts]) => {
      expect(sortProductsByMixRank(shuffledProducts)).toEqual(sortProductsByMixRank(products));
    }),
    { seed: 1, numRuns: 300 },
  );
});
