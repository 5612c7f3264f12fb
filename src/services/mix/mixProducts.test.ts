import { createProduct } from '../../../test/factories/products';
import { getOrderTitle } from './mixLabels';
import { addProduct, moveProduct, refreshMix } from './mixProducts';

const [granule, suspension, emulsion, solution] = ['WG', 'SC', 'EC', 'SL'].map((formulation) =>
  createProduct({ name: formulation, formulation }),
);
const listNames = (products) => products.map(({ name }) => name);

test('an added product takes its position in the guideline order', () => {
  expect(listNames(addProduct([granule, solution], emulsion))).toEqual(['WG', 'EC', 'SL']);
});

test('a duplicate is not added', () => {
  expect(addProduct([granule], { ...granule, name: 'Alias' })).toEqual([granule]);
});

test('a 20th product is not added', () => {
  const products = Array.from({ length: 19 }, (_, index) =>
    createProduct({ name: `Product ${index}` }),
  );
  expect(addProduct(products, granule)).toBe(products);
});

test.each([
  [-1, ['EC', 'WG', 'SL'], 'Custom order'],
  [0, ['EC', 'WG', 'SL'], 'Custom order'],
  [1, ['WG', 'EC', 'SL'], 'Mixing order'],
  [2, ['WG', 'SL', 'EC'], 'Custom order'],
  [3, ['WG', 'SL', 'EC'], 'Custom order'],
])('moving the middle product to index %d gives %j, titled %s', (targetIndex, names, title) => {
  const products = moveProduct([granule, emulsion, solution], emulsion, targetIndex);
  expect([listNames(products), getOrderTitle(products)]).toEqual([names, title]);
});

test('adding a product keeps a custom order', () => {
  expect(listNames(addProduct([granule, solution, emulsion], suspension))).toEqual([
    'WG',
    'SC',
    'SL',
    'EC',
  ]);
});

test('a corrected formulation moves the product in the guideline order', () => {
  expect(listNames(refreshMix([emulsion, solution], [{ ...solution, formulation: 'WP' }]))).toEqual(
    ['SL', 'EC'],
  );
});

test('a corrected formulation leaves a custom order unchanged', () => {
  const products = refreshMix([solution, emulsion], [{ ...emulsion, formulation: 'WP' }]);
  expect(products.map(({ formulation }) => formulation)).toEqual(['SL', 'WP']);
});

test('a refresh keeps the alias under which a product was picked', () => {
  const product = { ...solution, aliases: ['Alias'] };
  expect(listNames(refreshMix([{ ...product, name: 'Alias' }], [product]))).toEqual(['Alias']);
});
