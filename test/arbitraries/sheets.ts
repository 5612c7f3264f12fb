import * as fc from 'fast-check';

import { RATE_UNITS } from '../../src/config/rateUnits';
import { ExactDecimal } from '../../src/utils/decimal';
import { METRIC_OPTIONS, US_OPTIONS } from '../factories/formatOptions';
import { parseTypedSheet } from '../factories/sheets';

/** Text from `min` to `max`: a whole number, or one with up to four decimal places. */
export function createDecimalTextArbitrary(min: number, max: number) {
  return fc.oneof(
    fc.integer({ min: Math.ceil(min), max }).map(String),
    fc
      .integer({ min: Math.ceil(min * 10_000), max: max * 10_000 })
      .map((value) => ExactDecimal.div(value, 10_000).toString()),
  );
}

const typedSheetArbitrary = fc.record({
  name: fc.string({ unit: 'grapheme', maxLength: 10 }),
  fieldSize: fc.oneof(
    createDecimalTextArbitrary(0.1, 200),
    createDecimalTextArbitrary(0.1, 100_000),
  ),
  sprayVolume: createDecimalTextArbitrary(0.5, 200),
  tankSize: createDecimalTextArbitrary(1, 10_000),
  shouldEqualizeLoads: fc.boolean(),
  rates: fc.array(fc.tuple(createDecimalTextArbitrary(0.001, 70), fc.constantFrom(...RATE_UNITS)), {
    minLength: 1,
    maxLength: 4,
  }),
  containerSizeText: fc.constantFrom('', '2.5', '50'),
});

const residualPercentArbitrary = fc.oneof(fc.constantFrom(0, 100), fc.nat(100));

/** Any plan that the editor can save, typed in either unit system, with any load options. */
export const planArbitrary = fc
  .tuple(typedSheetArbitrary, residualPercentArbitrary, fc.constantFrom(US_OPTIONS, METRIC_OPTIONS))
  .map(([typedSheet, residualPercent, options]) => {
    const residualVolume = ExactDecimal.mul(typedSheet.tankSize, residualPercent)
      .div(100)
      .toFixed(4, ExactDecimal.ROUND_DOWN);
    return parseTypedSheet({ ...typedSheet, residualVolume }, options).plan;
  })
  .filter((plan) => plan !== null);
