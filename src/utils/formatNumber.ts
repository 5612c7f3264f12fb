import { ExactDecimal, roundResidue, type DecimalValue } from './decimal';
import type { FormatOptions } from './FormatOptions';
import { formatInteger } from './text';

/**
 * "1,066.67". By default, up to two decimal places, and two significant digits below 0.1. Comma
 * regions group with a no-break space, which cannot be misread as a decimal point.
 */
export function formatNumber(
  value: DecimalValue,
  { decimalSeparator }: FormatOptions,
  maxDecimalPlaces?: number,
): string {
  const exactValue = roundResidue(value);
  const roundedValue = exactValue.toDecimalPlaces(
    maxDecimalPlaces ?? Math.max(2, 1 - exactValue.e),
  );
  const [integerPart = '', fractionPart] = roundedValue.toString().split('.');
  const groupedPart = formatInteger(integerPart, decimalSeparator === '.' ? ',' : '\u00A0');
  return fractionPart ? groupedPart + decimalSeparator + fractionPart : groupedPart;
}

/** Formats every digit and no grouping: in a field, deleting a digit from "1,200" would leave 1.2. */
export function formatPlainNumber(value: DecimalValue, options: FormatOptions): string {
  return new ExactDecimal(value).toString().replace('.', options.decimalSeparator);
}
