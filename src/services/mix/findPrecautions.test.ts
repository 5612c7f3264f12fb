import * as fc from 'fast-check';

import { createProduct, getCatalogProduct } from '../../../test/factories/products';
import { loadBundledCatalog } from '../catalog/loadBundledCatalog';
import type { Precaution } from '../catalog/precautionSchema';
import type { Product } from '../catalog/productSchema';
import { findPrecautions } from './findPrecautions';

const copper = createProduct({ name: 'Copper', tags: ['copper'] });
const acid = createProduct({ name: 'Acid', tags: ['acidifier'] });
const oil = createProduct({ name: 'Oil', tags: ['oil'] });
const premix = createProduct({ name: 'Premix', tags: ['copper', 'acidifier'] });

function createPrecaution(overrides: Partial<Precaution> = {}): Precaution {
  const id = overrides.id ?? 'pair';
  return {
    id,
    problemId: id,
    selectorA: { tags: ['copper'] },
    selectorB: { tags: ['acidifier'] },
    severity: 'caution',
    summary: 'Summary.',
    message: 'Message.',
    source: 'Source',
    sourceUrl: null,
    published: true,
    ...overrides,
  };
}

function findMatchIds(products: Product[], precautions: Precaution[]): [string, string[]][] {
  return findPrecautions(products, precautions).map((match) => [
    match.precaution.id,
    match.products.map((product) => product.id),
  ]);
}

test('a pair lists only the affected products, selectorA first', () => {
  expect(findMatchIds([oil, acid, copper], [createPrecaution()])).toEqual([
    ['pair', ['copper', 'acid']],
  ]);
});

test('a pair requires a product for each selector', () => {
  expect(findMatchIds([copper, oil], [createPrecaution()])).toEqual([]);
});

test('a null selectorB matches a single product', () => {
  expect(findMatchIds([copper], [createPrecaution({ id: 'single', selectorB: null })])).toEqual([
    ['single', ['copper']],
  ]);
});

test('a premix does not match against itself', () => {
  expect(findMatchIds([premix, oil], [createPrecaution()])).toEqual([]);
});

test('a premix matches against another product', () => {
  expect(findMatchIds([acid, premix], [createPrecaution()])).toEqual([
    ['pair', ['premix', 'acid']],
  ]);
});

test('an unpublished precaution is ignored', () => {
  expect(findMatchIds([copper, acid], [createPrecaution({ published: false })])).toEqual([]);
});

test('matches are sorted worst first', () => {
  const precautions = [
    createPrecaution({ id: 'a', severity: 'info' }),
    createPrecaution({ id: 'b', severity: 'avoid' }),
    createPrecaution({ id: 'c', severity: 'caution' }),
  ];
  expect(findMatchIds([copper, acid], precautions).map(([id]) => id)).toEqual(['b', 'c', 'a']);
});

test('a problemId yields its worst precaution with every affected product', () => {
  const precautions = [
    createPrecaution({ id: 'a', problemId: 'injury', selectorB: { tags: ['oil'] } }),
    createPrecaution({ id: 'b', problemId: 'injury', severity: 'avoid' }),
  ];
  expect(findMatchIds([oil, acid, copper], precautions)).toEqual([
    ['b', ['copper', 'acid', 'oil']],
  ]);
});

test('a product selected under an alias matches by id and keeps the alias', () => {
  const product = { ...getCatalogProduct('Shark EW'), name: 'Aim EW' };
  const precaution = createPrecaution({ selectorA: { productIds: ['shark-ew'] }, selectorB: null });
  expect(findPrecautions([product], [precaution])).toEqual([{ precaution, products: [product] }]);
});

test('the result does not depend on the order of products or precautions', () => {
  const { products, precautions } = loadBundledCatalog();
  const selections = fc.uniqueArray(fc.constantFrom(...products), { maxLength: 19, size: 'max' });
  fc.assert(
    fc.property(selections, (selection) => {
      expect(findPrecautions([...selection].reverse(), [...precautions].reverse())).toEqual(
        findPrecautions(selection, precautions),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
