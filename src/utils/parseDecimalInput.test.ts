import { COMMA_OPTIONS, US_OPTIONS } from '../../test/factories/formatOptions';
import { formatPlainNumber } from './formatNumber';
import { parseDecimalInput } from './parseDecimalInput';

function readInput(text, options) {
  const result = parseDecimalInput(text, options);
  return result.kind === 'valid' ? result.value.toString() : result.kind;
}

test.each([
  ['12', '12', '12'],
  [' 007 ', '7', '7'],
  ['.5', '0.5', '0.5'],
  [',5', '0.5', '0.5'],
  ['12.', '12', '12'],
  ['12,5', '12.5', '12.5'],
  ['12.5', '12.5', '12.5'],
  ['0,125', '0.125', '0.125'],
  ['0.125', '0.125', '0.125'],
  ['1,200', '1200', '1.2'],
  ['1.200', '1.2', 'invalid'],
  ['1.2000', '1.2', '1.2'],
  ['1,200.5', '1200.5', 'invalid'],
  ['1.200,5', 'invalid', '1200.5'],
  ['1,200,000', '1200000', 'invalid'],
  ['1.200.000', 'invalid', '1200000'],
  ['1 200,5', '1200.5', '1200.5'],
  ['1\u00A0200', '1200', '1200'],
  ['1’200', '1200', '1200'],
  ['−2', '-2', '-2'],
  ['-0', '0', '0'],
])('%j reads as %s in a dot region and %s in a comma region', (text, dotValue, commaValue) => {
  expect([readInput(text, US_OPTIONS), readInput(text, COMMA_OPTIONS)]).toEqual([
    dotValue,
    commaValue,
  ]);
});

describe.each([
  ['dot', US_OPTIONS],
  ['comma', COMMA_OPTIONS],
])('in a %s region', (_, options) => {
  test.each(['', '  ', '.', ',', '-', '-.', '-,'])('%j is empty, not zero or an error', (text) => {
    expect(readInput(text, options)).toBe('empty');
  });

  test.each([
    'abc',
    '1e3',
    '0x10',
    'Infinity',
    'NaN',
    '1/2',
    '1 1/2',
    '1 5',
    '1..2',
    '1,2,3',
    '12 gal',
    '--1',
    '9'.repeat(21),
  ])('%j is invalid', (text) => {
    expect(readInput(text, options)).toBe('invalid');
  });

  test('the longest input is still valid once it is shown with a leading zero', () => {
    const value = readInput('.1234567890123456789', options);
    expect(readInput(formatPlainNumber(value, options), options)).toBe('0.1234567890123456789');
  });
});

test('an ambiguous number gets a message with both readings', () => {
  expect(parseDecimalInput('1.250', COMMA_OPTIONS).message).toBe(
    'That reads two ways. Type 1250 or 1,250. With no comma key, type 1.2500.',
  );
});
