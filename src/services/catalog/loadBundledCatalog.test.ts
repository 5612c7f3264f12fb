import { readFileSync } from 'node:fs';

import { catalogSchema } from './catalogSchema';
import { loadBundledCatalog } from './loadBundledCatalog';

const catalog = loadBundledCatalog();

function serializeRecords(records: object[]): string {
  return records.map((record) => JSON.stringify(record)).join(',\n');
}

test('the file passes the schema and has one record a line in schema key order', () => {
  const { catalogVersion, products, precautions } = catalogSchema.parse(catalog);
  const expected = [
    `{"catalogVersion":${catalogVersion},"products":[`,
    serializeRecords(products),
    '],"precautions":[',
    serializeRecords(precautions),
    ']}\n',
  ].join('\n');
  const actual = readFileSync(require.resolve('../../../assets/catalog/catalog.json'), 'utf8');
  expect(actual.split('\n')).toEqual(expected.split('\n'));
});

test('the catalog has at least 3,985 products', () => {
  expect(catalog.products.length).toBeGreaterThanOrEqual(3985);
});

describe.each(['products', 'precautions'] as const)('%s', (key) => {
  const ids = catalog[key].map((record) => record.id);

  test('ids are unique and sorted', () => {
    expect(ids).toEqual([...new Set(ids)].sort());
  });

  test('ids are lowercase slugs', () => {
    expect(ids.filter((id) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });
});

test.each([
  [['herbicide', 'fungicide', 'insecticide'], 'liquid', 'fl_oz_ac'],
  [['herbicide', 'fungicide', 'insecticide'], 'dry', 'oz_ac'],
  [['adjuvant'], 'liquid', 'pct_vv'],
  [['adjuvant'], 'dry', 'lb_100gal'],
  [['foliar_nutrition'], 'liquid', 'qt_ac'],
  [['foliar_nutrition'], 'dry', 'lb_ac'],
])('%j in %s form has defaultRateUnit %s', (categories, physicalForm, expected) => {
  const rateUnits = catalog.products
    .filter(
      (product) => categories.includes(product.category) && product.physicalForm === physicalForm,
    )
    .map((product) => product.defaultRateUnit);
  expect([...new Set(rateUnits)]).toEqual([expected]);
});
