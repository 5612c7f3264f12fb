import { METRIC_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLine, createPlan, parseTypedSheet } from '../../../test/factories/sheets';
import { calculateJob } from './calculateSheet';
import { describeLine, describeLoadGroups } from './describeSheet';

/** Maps the label of each amount of the first line to its `textName` property. */
function describeAmounts(plan, options = US_OPTIONS, textName = 'text') {
  const { amounts } = describeLine(plan.lines[0], calculateJob(plan), options);
  return Object.fromEntries(amounts.map((amount) => [amount.label, amount[textName]]));
}

const LARGE_JOB = { fieldSizeAc: '640', sprayVolumeGpa: '20', tankSizeGal: '1200' };

test('a job that divides evenly shows no partial tank', () => {
  expect(describeAmounts(createPlan())).toEqual({ 'Full tank': '640 fl oz', Field: '3,200 fl oz' });
});

test('a rate per 100 gal scales to the last load', () => {
  const plan = createPlan({ ...LARGE_JOB, lines: [createLine('17', 'lb_100gal')] });
  expect(describeAmounts(plan)).toEqual({
    'Full tank': '204 lb',
    'Last tank': '136 lb',
    Field: '2,176 lb',
  });
});

test('each amount has the measure that a person pours', () => {
  const plan = createPlan({ ...LARGE_JOB, lines: [createLine('30')] });
  expect(describeAmounts(plan, US_OPTIONS, 'compoundText')).toEqual({
    'Full tank': '14 gal 8 fl oz',
    'Last tank': '9 gal 48 fl oz',
    Field: '150 gal',
  });
});

test('0.1% v/v in a 4 gal tank is 0.51 fl oz', () => {
  const plan = createPlan({ tankSizeGal: '4', lines: [createLine('0.1', 'pct_vv')] });
  expect(describeAmounts(plan)['Full tank']).toBe('0.51 fl oz');
});

test('a job smaller than the tank shows one load and no full-tank amount', () => {
  const plan = createPlan({
    fieldSizeAc: '172',
    sprayVolumeGpa: '2',
    tankSizeGal: '500',
    lines: [createLine('1.5')],
  });
  expect(describeAmounts(plan)).toEqual({ 'One load': '258 fl oz', Field: '258 fl oz' });
});

test('a percentage is shown in liters in metric units', () => {
  const { plan } = parseTypedSheet(
    { fieldSize: '20', sprayVolume: '500', tankSize: '2000', rates: [['0.25', 'pct_vv']] },
    METRIC_OPTIONS,
  );
  expect(describeAmounts(plan, METRIC_OPTIONS)).toEqual({ 'Full tank': '5 L', Field: '25 L' });
});

test('each group of loads has its numbers, fill volume and area', () => {
  const job = calculateJob(createPlan({ ...LARGE_JOB, residualVolumeGal: '150' }));
  const rows = describeLoadGroups(job, US_OPTIONS).map((group) => [
    group.label,
    group.rangeText,
    group.fillText,
    group.areaText,
    group.residualText,
  ]);
  expect(rows).toEqual([
    ['First tank', 'Load 1', '1,200 gal', '60 ac', '150 gal leftover'],
    ['Full tank', 'Loads 2 to 10', '1,200 gal', '60 ac', null],
    ['Last tank', 'Load 11', '800 gal', '40 ac', null],
  ]);
});

test('the containers to bring exclude the product in the residual volume', () => {
  const line = { ...createLine(), containerSize: { value: '2.5', unit: 'gal' } };
  const job = calculateJob(createPlan({ residualVolumeGal: '150' }));
  expect(describeLine(line, job, US_OPTIONS).requiredContainersText).toBe(
    'Bring 9 jugs of 2.5 gal',
  );
});
