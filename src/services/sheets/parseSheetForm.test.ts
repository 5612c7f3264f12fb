import * as fc from 'fast-check';

import { assertProperty } from '../../../test/arbitraries/assertProperty';
import { METRIC_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLine, createPlan, parseTypedSheet } from '../../../test/factories/sheets';
import { ExactDecimal } from '../../utils/decimal';
import { parseSheetForm } from './parseSheetForm';
import { createSheetFormValues } from './sheetFormValues';

const OPTIONS = { us: US_OPTIONS, metric: METRIC_OPTIONS };
const PATHS = { fieldSize: 'fieldSizeAc', sprayVolume: 'sprayVolumeGpa', tankSize: 'tankSizeGal' };
const RATE_PATH = 'lines.0.rateText';
const OVERFILL_MESSAGE =
  'The liquids add up to more than the whole load. Check this rate and its unit.';

// prettier-ignore
describe.each([
  ['fieldSize', 'us', ['0.1', '100,000'], ['0.09', '100000.01'], 'Field size must be 0.1 to 100,000 ac.'],
  ['sprayVolume', 'us', ['0.5', '200'], ['0.49', '200.01'], 'Spray volume must be 0.5 to 200 gal/ac.'],
  ['tankSize', 'us', ['1', '10000'], ['0.99', '10000.01'], 'Tank size must be 1 to 10,000 gal.'],
  ['fieldSize', 'metric', ['0.05', '40468.6'], ['0.04', '40468.61'], 'Field size must be 0.05 to 40,468.6 ha.'],
  ['sprayVolume', 'metric', ['4.68', '1870.78'], ['4.67', '1870.79'], 'Spray volume must be 4.68 to 1,870.78 L/ha.'],
  ['tankSize', 'metric', ['3.79', '37854.1'], ['3.78', '37854.11'], 'Tank size must be 3.79 to 37,854.1 L.'],
])('%s in %s units', (name, unitSystem, limits, outOfRangeTexts, message) => {
  test.each(limits)('accepts the limit %s', (text) => {
    expect(parseTypedSheet({ [name]: text }, OPTIONS[unitSystem]).errors).toEqual({});
  });

  test.each([...outOfRangeTexts, '0', '-1'])('rejects %s and states the range', (text) => {
    const { errors, plan } = parseTypedSheet({ [name]: text }, OPTIONS[unitSystem]);
    expect({ errors, plan }).toEqual({ errors: { [PATHS[name]]: message }, plan: null });
  });
});

describe('rates', () => {
  test.each([
    ['', null, undefined],
    ['.', null, undefined],
    ['.5', '0.5', undefined],
    ['1', '1', undefined],
    ['12.', '12', undefined],
    ['12.8', '12.8', undefined],
    ['-', null, undefined],
    ['-1', null, 'The rate must be more than 0.'],
    ['0', null, 'The rate must be more than 0.'],
    ['2 pt', null, 'Enter a plain number, like 12.5.'],
  ])('the keystrokes %j give the rate %j and the error %j', (text, rate, message) => {
    const { lines, errors } = parseTypedSheet({ rates: [[text, 'fl_oz_ac']] });
    expect([lines[0].rate, errors[RATE_PATH]]).toEqual([rate, message]);
  });

  test.each([
    ['fl_oz_ac', '1000', '1000.01', '1,000 fl oz/ac'],
    ['lb_100gal', '1000', '1000.01', '1,000 lb/100 gal'],
    ['l_ha', '2338.48', '2338.49', '2,338.48 L/ha'],
    ['kg_ha', '1120.85', '1120.86', '1,120.85 kg/ha'],
    ['kg_100l', '119.82', '119.83', '119.82 kg/100 L'],
  ])('the limit in %s is %s', (rateUnit, limit, excessiveRate, limitText) => {
    const getError = (text) =>
      parseTypedSheet({ sprayVolume: '', rates: [[text, rateUnit]] }).errors[RATE_PATH];
    expect([getError(limit), getError(excessiveRate)]).toEqual([
      undefined,
      `The rate can be at most ${limitText}.`,
    ]);
  });

  test.each(['15', ''])('150%% v/v is an error with a spray volume of %j', (sprayVolume) => {
    expect(parseTypedSheet({ sprayVolume, rates: [['150', 'pct_vv']] }).errors).toEqual({
      [RATE_PATH]: OVERFILL_MESSAGE,
    });
  });

  test('liquids that together exceed the load put the error on the largest', () => {
    const rates = [
      ['6', 'gal_ac'],
      ['40', 'qt_ac'],
    ];
    expect(parseTypedSheet({ rates }).errors).toEqual({ 'lines.1.rateText': OVERFILL_MESSAGE });
  });

  test('metric liquids that exactly fill the load are valid', () => {
    const litersArbitrary = fc.array(fc.integer({ min: 3, max: 400 }), {
      minLength: 2,
      maxLength: 4,
    });
    assertProperty(
      fc.property(litersArbitrary, (liters) => {
        const sprayVolume = ExactDecimal.sum(...liters).toString();
        const rates = liters.map((rate) => [String(rate), 'l_ha']);
        expect(parseTypedSheet({ sprayVolume, rates }, METRIC_OPTIONS).errors).toEqual({});
      }),
    );
  });

  test('dry products do not count toward the volume of the load', () => {
    expect(parseTypedSheet({ rates: [['900', 'lb_ac']] }).errors).toEqual({});
  });

  test('a unit of volume is an error for a dry product', () => {
    const plan = createPlan({ lines: [createLine('2', 'pt_ac', { physicalForm: 'dry' })] });
    expect(parseSheetForm(createSheetFormValues(plan, US_OPTIONS), US_OPTIONS).errors).toEqual({
      [RATE_PATH]: 'Choose a unit for a dry product.',
    });
  });
});

describe.each([
  ['us', 'gal'],
  ['metric', 'L'],
])('load options in %s units', (unitSystem, unit) => {
  const getErrors = (typedSheet) => parseTypedSheet(typedSheet, OPTIONS[unitSystem]).errors;

  test('the residual volume may fill the tank', () => {
    expect(getErrors({ residualVolume: '300' })).toEqual({});
  });

  test('a residual volume above the tank size is an error', () => {
    expect(getErrors({ residualVolume: '300.01' })).toEqual({
      residualVolumeGal: `Leftover can’t be more than the 300 ${unit} tank.`,
    });
  });

  test('a negative residual volume is an error', () => {
    expect(getErrors({ residualVolume: '-1' }).residualVolumeGal).toMatch(
      /^Leftover in the tank must be 0 to /,
    );
  });

  test('a container size of 0 is an error', () => {
    expect(getErrors({ containerSizeText: '0' })).toEqual({
      'lines.0.containerSizeText': `Container size must be 0.01 to 100,000 ${unit}.`,
    });
  });
});

test('empty required fields block saving without being invalid', () => {
  const { errors, requiredErrors, plan } = parseTypedSheet({
    fieldSize: '',
    sprayVolume: '',
    tankSize: '',
    rates: [['', 'pt_ac']],
  });
  expect({ errors, plan }).toEqual({ errors: {}, plan: null });
  expect(requiredErrors).toEqual({
    fieldSizeAc: 'Enter the field size.',
    sprayVolumeGpa: 'Enter the spray volume.',
    tankSizeGal: 'Enter the tank size.',
    [RATE_PATH]: 'Enter the rate for Product 1.',
  });
});

test('a sheet needs a product', () => {
  expect(parseTypedSheet({ rates: [] }).requiredErrors).toEqual({
    lines: 'Add at least one product.',
  });
});

test('the job is available before every rate is typed', () => {
  expect(parseTypedSheet({ rates: [['', 'pt_ac']] }).jobInput).toMatchObject({
    fieldSizeAc: '100',
    tankSizeGal: '300',
  });
});

test('a name above 120 characters is an error', () => {
  expect(parseTypedSheet({ name: 'a'.repeat(121) }).errors).toEqual({
    name: 'Use at most 120 characters. This has 121.',
  });
});

test('a fifth decimal place is an error, not rounded away', () => {
  expect(parseTypedSheet({ fieldSize: '1.23456' }).errors).toEqual({
    fieldSizeAc: 'Use at most 4 decimal places.',
  });
});
