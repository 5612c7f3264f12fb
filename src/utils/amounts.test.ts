import { METRIC_OPTIONS, US_OPTIONS } from '../../test/factories/formatOptions';
import { convertAmount, formatAmount, formatCompoundAmount } from './amounts';

test.each([
  ['gal', '128', 'fl oz'],
  ['gal', '8', 'pt'],
  ['gal', '4', 'qt'],
  ['gal', '3.78541', 'L'],
  ['L', '1000', 'mL'],
  ['lb', '16', 'oz'],
  ['lb', '453.59237', 'g'],
  ['kg', '1000', 'g'],
])('1 %s is %s %s', (unit, expected, targetUnit) => {
  expect(convertAmount({ value: 1, unit }, targetUnit).toString()).toBe(expected);
});

test('mass never converts to volume', () => {
  expect(() => convertAmount({ value: 1, unit: 'oz' }, 'fl oz')).toThrow('dimensions differ');
});

test.each([
  ['960', 'fl oz', '960 fl oz'],
  ['0', 'gal', '0 gal'],
  ['0.005', 'gal', '0.64 fl oz'],
  ['0.5', 'pt', '8 fl oz'],
  ['0.25', 'lb', '4 oz'],
  ['0.0863', 'kg', '86.3 g'],
  ['0.75', 'L', '750 mL'],
  ['0.05', 'fl oz', '1.48 mL'],
  ['0.01', 'oz', '0.28 g'],
  ['0.004', 'g', '0.004 g'],
])('%s %s is shown as %s', (value, unit, expected) => {
  expect(formatAmount({ value, unit }, US_OPTIONS)).toBe(expected);
});

test.each([
  ['960', 'fl oz', '7 gal 2 qt'],
  ['640', 'fl oz', '5 gal'],
  ['140', 'pt', '17 gal 2 qt'],
  ['1066.6667', 'fl oz', '8 gal 42.7 fl oz'],
  ['255.97', 'fl oz', '2 gal'],
  ['96', 'fl oz', '3 qt'],
  ['40', 'fl oz', '40 fl oz'],
  ['52', 'oz', '3 lb 4 oz'],
  ['1062.5', 'lb', '1,062 lb 8 oz'],
  ['3.78541', 'L', '1 gal'],
  ['0', 'pt', '0 pt'],
])('in US units, %s %s is measured out as %s', (value, unit, expected) => {
  expect(formatCompoundAmount({ value, unit }, US_OPTIONS)).toBe(expected);
});

test.each([
  ['7500', 'mL', '7.5 L'],
  ['0.25', 'L', '250 mL'],
  ['2500', 'g', '2.5 kg'],
  ['10', 'gal', '37.85 L'],
  ['1', 'lb', '453.59 g'],
])('in metric units, %s %s is measured out as %s', (value, unit, expected) => {
  expect(formatCompoundAmount({ value, unit }, METRIC_OPTIONS)).toBe(expected);
});
