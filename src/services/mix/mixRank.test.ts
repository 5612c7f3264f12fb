import { createProduct, getCatalogProduct } from '../../../test/factories/products';
import { FORMULATIONS } from '../catalog/productSchema';
import { getMixingStep } from './mixRank';

test.each([
  ['compatibility_agent', ['CA']],
  ['soluble_bag', ['WS']],
  ['dry', ['WP', 'WG', 'DF', 'SP', 'SG']],
  ['suspension', ['SC', 'CS', 'SE', 'ZC']],
  ['emulsion', ['EC', 'EW', 'OIL', 'OD', 'ME', 'DC']],
  ['solution', ['SL']],
  ['adjuvant', ['ADJ']],
])('step %s has the formulations %j', (step, expected) => {
  const formulations = FORMULATIONS.filter(
    (formulation) => getMixingStep(createProduct({ formulation })) === step,
  );
  expect(formulations).toEqual(expected);
});

test.each(['N-Pak AMS Liquid', 'Ammonium Sulfate (AMS), Dry', 'LI 700'])(
  '%s is a water conditioner despite its ADJ formulation',
  (name) => {
    expect(getMixingStep(getCatalogProduct(name))).toBe('water_conditioner');
  },
);

test('the compatibility_agent subcategory takes precedence over the formulation', () => {
  const product = createProduct({ subcategory: 'compatibility_agent', formulation: 'ADJ' });
  expect(getMixingStep(product)).toBe('compatibility_agent');
});

test('mixRank overrides the subcategory and the formulation', () => {
  expect(getMixingStep({ ...getCatalogProduct('LI 700'), mixRank: 7 })).toBe('solution');
});
