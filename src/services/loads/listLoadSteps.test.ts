import * as fc from 'fast-check';

import { assertProperty } from '../../../test/arbitraries/assertProperty';
import { planArbitrary } from '../../../test/arbitraries/sheets';
import { METRIC_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLine, createPlan, parseTypedSheet } from '../../../test/factories/sheets';
import { calculateJob } from '../sheets/calculateSheet';
import { describeLoadStep } from './describeLoadStep';
import { listLoadSteps } from './listLoadSteps';
import { createLoadProgress, listCurrentSteps } from './loadProgress';

function describeFirstLoad(plan, options = US_OPTIONS) {
  return listCurrentSteps(createLoadProgress(plan)).map((step) => describeLoadStep(step, options));
}

function listAmountTexts(plan, options) {
  return describeFirstLoad(plan, options).map(({ amountText }) => amountText);
}

test('a load is water, each product in the order of the sheet, then the top-up', () => {
  const lines = [
    createLine('32', 'fl_oz_ac', { name: 'Liquid' }),
    createLine('17', 'lb_100gal', { name: 'Dry' }),
  ];
  expect(
    describeFirstLoad(createPlan({ lines })).map(
      ({ title, amountText }) => `${title}: ${amountText}`,
    ),
  ).toEqual([
    'Water, agitation on: 150 gal',
    'Liquid: 5 gal',
    'Dry: 51 lb',
    'Top up with water: to 300 gal',
  ]);
});

test('a metric load has round metric amounts', () => {
  const { plan } = parseTypedSheet(
    { sprayVolume: '100', tankSize: '2000', rates: [['1.5', 'l_ha']] },
    METRIC_OPTIONS,
  );
  expect(listAmountTexts(plan, METRIC_OPTIONS)).toEqual(['1,000 L', '30 L', 'to 2,000 L']);
});

test('a residual volume raises the water level and reduces the product', () => {
  expect(listAmountTexts(createPlan({ residualVolumeGal: '180' }))).toEqual([
    'to 240 gal',
    '2 gal',
    'to 300 gal',
  ]);
});

test('a tank that is already full gets no product', () => {
  expect(describeFirstLoad(createPlan({ residualVolumeGal: '300' }))).toMatchObject([
    { title: 'Spray the leftover', amountText: '300 gal' },
  ]);
});

test('the water leaves room for liquids that fill more than half of the load', () => {
  expect(listAmountTexts(createPlan({ lines: [createLine('12', 'gal_ac')] }))).toEqual([
    '60 gal',
    '240 gal',
    'to 300 gal',
  ]);
});

test('a product step names its containers and its rate', () => {
  const lines = [{ ...createLine('50'), containerSize: { value: '2.5', unit: 'gal' } }];
  expect(describeFirstLoad(createPlan({ lines }))[1]).toMatchObject({
    containerText: '3 jugs + 40 fl oz (2.5 gal size)',
    detailText: '1,000 fl oz at 50 fl oz/ac',
  });
});

test('the level never falls, and never exceeds the fill volume', () => {
  const toleranceGal = 1e-6;
  assertProperty(
    fc.property(planArbitrary, (plan) => {
      const job = calculateJob(plan);
      for (const group of job.loadGroups) {
        const levels = listLoadSteps(plan.lines, group, job).map(({ levelGal }) =>
          levelGal.toNumber(),
        );
        levels.forEach((levelGal, index) => {
          expect(levelGal).toBeGreaterThan((levels[index - 1] ?? 0) - toleranceGal);
          expect(levelGal).toBeLessThan(group.fillVolumeGal.toNumber() + toleranceGal);
        });
      }
    }),
  );
});
