import { COMMA_OPTIONS, US_OPTIONS } from '../../test/factories/formatOptions';
import { formatNumber, formatPlainNumber } from './formatNumber';

test.each([
  ['0', '0', '0'],
  ['20.00', '20', '20'],
  ['1066.6666', '1,066.67', '1\u00A0066,67'],
  ['20000000', '20,000,000', '20\u00A0000\u00A0000'],
  ['1.005', '1.01', '1,01'],
  ['999.999', '1,000', '1\u00A0000'],
  ['0.00404', '0.004', '0,004'],
  ['0.000000123', '0.00000012', '0,00000012'],
  ['-123.4', '-123.4', '-123,4'],
])('%s is shown as %s in a dot region and %s in a comma region', (value, dotText, commaText) => {
  expect([formatNumber(value, US_OPTIONS), formatNumber(value, COMMA_OPTIONS)]).toEqual([
    dotText,
    commaText,
  ]);
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatNumber('-0.04', US_OPTIONS, 1)).toBe('0');
});

test('a plain number keeps every digit and has no grouping', () => {
  expect(formatPlainNumber('1200.0625', COMMA_OPTIONS)).toBe('1200,0625');
});
