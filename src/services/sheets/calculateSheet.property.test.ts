import * as fc from 'fast-check';

import { assertProperty } from '../../../test/arbitraries/assertProperty';
import { createDecimalTextArbitrary, planArbitrary } from '../../../test/arbitraries/sheets';
import { METRIC_OPTIONS } from '../../../test/factories/formatOptions';
import { parseTypedSheet } from '../../../test/factories/sheets';
import { ExactDecimal } from '../../utils/decimal';
import { calculateSheet } from './calculateSheet';
import { createSheetFormValues } from './sheetFormValues';
import { sheetPlanSchema } from './sheetSchema';

const RELATIVE_TOLERANCE = 1e-12;

function expectEqualWithinTolerance(actual, expected, scale = expected) {
  const relativeError = ExactDecimal.sub(actual, expected).abs().div(scale).toNumber();
  expect(relativeError).toBeLessThan(RELATIVE_TOLERANCE);
}

function sumOverLoads({ loadGroups }, getValue) {
  return ExactDecimal.sum(
    0,
    ...loadGroups.map((group, index) => getValue(group, index).times(group.loadCount)),
  );
}

const metricJobArbitrary = fc.record({
  fieldSize: createDecimalTextArbitrary(0.05, 40_468),
  sprayVolume: createDecimalTextArbitrary(4.68, 1870),
  tankSize: createDecimalTextArbitrary(3.79, 37_854),
});

test('the product in all loads adds up to the field total', () => {
  assertProperty(
    fc.property(planArbitrary, (plan) => {
      const sheet = calculateSheet({ ...plan, residualVolumeGal: '0' });
      for (const { perLoad, perField } of sheet.lines) {
        expectEqualWithinTolerance(
          sumOverLoads(sheet, (_, index) => perLoad[index]),
          perField,
        );
      }
    }),
  );
});

test('the last tank is never empty', () => {
  assertProperty(
    fc.property(planArbitrary, (plan) => {
      const { loadGroups } = calculateSheet({ ...plan, residualVolumeGal: '0' });
      // Two factors with four decimal places each leave at least 1e-8 L.
      expect(loadGroups.at(-1).fillVolumeGal.toNumber()).toBeGreaterThan(1e-9);
    }),
  );
});

test('no load exceeds the tank, with any options', () => {
  assertProperty(
    fc.property(planArbitrary, (plan) => {
      const { loadGroups } = calculateSheet(plan);
      expect(loadGroups.filter(({ fillVolumeGal }) => fillVolumeGal.gt(plan.tankSizeGal))).toEqual(
        [],
      );
    }),
  );
});

test('the new mix equals max(0, job − residual volume), with any options', () => {
  assertProperty(
    fc.property(planArbitrary, (plan) => {
      const jobVolumeGal = ExactDecimal.mul(plan.fieldSizeAc, plan.sprayVolumeGpa);
      const expected = ExactDecimal.max(0, jobVolumeGal.minus(plan.residualVolumeGal));
      const actual = sumOverLoads(calculateSheet(plan), (group) => group.newMixVolumeGal);
      expectEqualWithinTolerance(actual, expected, jobVolumeGal);
    }),
  );
});

test('stored metric input reads back as typed', () => {
  assertProperty(
    fc.property(metricJobArbitrary, (typedSheet) => {
      const plan = sheetPlanSchema.parse(parseTypedSheet(typedSheet, METRIC_OPTIONS).plan);
      const values = createSheetFormValues(plan, METRIC_OPTIONS);
      expect({
        fieldSize: values.fieldSizeAc.text,
        sprayVolume: values.sprayVolumeGpa.text,
        tankSize: values.tankSizeGal.text,
      }).toEqual(typedSheet);
    }),
  );
});

test('the tank count of a metric job equals the count calculated in liters', () => {
  assertProperty(
    fc.property(metricJobArbitrary, (typedSheet) => {
      const { fieldSize, sprayVolume, tankSize } = typedSheet;
      const expected = ExactDecimal.mul(fieldSize, sprayVolume).div(tankSize).ceil().toNumber();
      expect(calculateSheet(parseTypedSheet(typedSheet, METRIC_OPTIONS).plan).tankCount).toBe(
        expected,
      );
    }),
  );
});

test('a metric job that divides evenly has no added or partial tank', () => {
  const jobArbitrary = fc.record({
    hectaresPerTank: createDecimalTextArbitrary(1, 30),
    litersPerHectare: fc.integer({ min: 5, max: 1200 }),
    tankCount: fc.integer({ min: 1, max: 1000 }),
    shouldEqualizeLoads: fc.boolean(),
  });
  assertProperty(
    fc.property(
      jobArbitrary,
      ({ hectaresPerTank, litersPerHectare, tankCount, shouldEqualizeLoads }) => {
        const typedSheet = {
          fieldSize: ExactDecimal.mul(hectaresPerTank, tankCount).toString(),
          sprayVolume: String(litersPerHectare),
          tankSize: ExactDecimal.mul(hectaresPerTank, litersPerHectare).toString(),
          shouldEqualizeLoads,
        };
        const { loadGroups } = calculateSheet(parseTypedSheet(typedSheet, METRIC_OPTIONS).plan);
        expect(loadGroups.map(({ loadCount }) => loadCount)).toEqual([tankCount]);
      },
    ),
  );
});
