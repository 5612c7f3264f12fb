import { METRIC_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createProduct } from '../../../test/factories/products';
import { createLine } from '../../../test/factories/sheets';
import { RATE_UNITS } from '../../config/rateUnits';
import { formatRate, getInitialRateUnit, listRateUnits } from './rates';

test('a dry product offers only units of mass', () => {
  expect(listRateUnits(createProduct({ physicalForm: 'dry' }), US_OPTIONS)).toEqual([
    'oz_ac',
    'lb_ac',
    'oz_100gal',
    'lb_100gal',
  ]);
});

test('a liquid offers metric volumes and a percentage in metric units', () => {
  expect(listRateUnits(createProduct(), METRIC_OPTIONS)).toEqual([
    'ml_ha',
    'l_ha',
    'ml_100l',
    'l_100l',
    'pct_vv',
  ]);
});

test.each([
  ['liquid', 'fl_oz_ac', 'fl_oz_ac', 'l_ha'],
  ['liquid', 'pct_vv', 'pct_vv', 'pct_vv'],
  ['liquid', 'pt_ac', 'pt_ac', 'l_ha'],
  ['liquid', 'gal_100gal', 'gal_100gal', 'l_100l'],
  ['liquid', 'ml_ha', 'fl_oz_ac', 'ml_ha'],
  ['dry', 'oz_ac', 'oz_ac', 'g_ha'],
  ['dry', 'lb_100gal', 'lb_100gal', 'kg_100l'],
])(
  'a %s product with default unit %s starts in %s, or %s in metric',
  (physicalForm, defaultRateUnit, usUnit, metricUnit) => {
    const product = createProduct({ physicalForm, defaultRateUnit });
    expect(getInitialRateUnit(product, US_OPTIONS)).toBe(usUnit);
    expect(getInitialRateUnit(product, METRIC_OPTIONS)).toBe(metricUnit);
  },
);

test.each(RATE_UNITS)(
  'default unit %s starts as a unit that the menu offers',
  (defaultRateUnit) => {
    const { product } = createLine('1', defaultRateUnit, { defaultRateUnit });
    for (const options of [US_OPTIONS, METRIC_OPTIONS]) {
      expect(listRateUnits(product, options)).toContain(getInitialRateUnit(product, options));
    }
  },
);

test.each([
  ['0.125', 'pct_vv', '0.125% v/v'],
  ['1.3333', 'pt_ac', '1.3333 pt/ac'],
  ['1500', 'g_100l', '1,500 g/100 L'],
])('the rate %s %s is shown unrounded as %s', (rate, rateUnit, expected) => {
  expect(formatRate({ rate, rateUnit }, US_OPTIONS)).toBe(expected);
});
