import { METRIC_OPTIONS, US_OPTIONS } from '../../test/factories/formatOptions';
import { AREA, TEMPERATURE } from './quantities';
import { createQuantityInput, parseQuantityInput } from './quantityInput';

const AREA_RANGE = { label: 'Area', quantity: AREA, min: 0.001, max: 1000 };
const TEMPERATURE_RANGE = { label: 'Temperature', quantity: TEMPERATURE, min: -76, max: 140 };

test('an unedited field saves its exact value, not the rounded text', () => {
  const input = createQuantityInput('190', AREA_RANGE, METRIC_OPTIONS);
  expect(input.text).toBe('76.89');
  expect(parseQuantityInput(input, AREA_RANGE, METRIC_OPTIONS).value).toBe('190');
});

test('a small converted value is not shown as 0', () => {
  expect(createQuantityInput('0.01', AREA_RANGE, METRIC_OPTIONS).text).toBe('0.004');
});

test('an unknown value stays empty', () => {
  const input = createQuantityInput(null, AREA_RANGE, US_OPTIONS);
  expect(parseQuantityInput(input, AREA_RANGE, US_OPTIONS)).toEqual({ kind: 'empty' });
});

test.each([
  ['0', 32],
  ['25', 77],
  ['-40', -40],
  ['-60', -76],
  ['60', 140],
])('%s °C is stored as %d °F', (text, expected) => {
  const { value } = parseQuantityInput(
    { text, storedValue: null },
    TEMPERATURE_RANGE,
    METRIC_OPTIONS,
  );
  expect(Number(value)).toBe(expected);
});
