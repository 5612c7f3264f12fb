import { ExactDecimal, roundResidue, type Decimal, type DecimalValue } from './decimal';
import type { FormatOptions } from './FormatOptions';
import { formatInteger } from './text';

/** Rounds to two decimal places, or to two significant digits below 0.1. */
export function roundForDisplay(value: Decimal): Decimal {
  return value.toDecimalPlaces(Math.max(2, 1 - value.e));
}

/** "1,066.67". Comma regions group with a no-break space, which never reads as a decimal point. */
export function formatNumber(
  value: DecimalValue,
  { decimalSeparator }: FormatOptions,
  maxDecimalPlaces?: number,
): string {
  const exactValue = roundResidue(value);
  const roundedValue =
    maxDecimalPlaces === undefined
      ? roundForDisplay(exactValue)
      : exactValue.toDecimalPlaces(maxDecimalPlaces);
  const [integerPart = '', fractionPart] = roundedValue.toString().split('.');
  const groupedPart = formatInteger(integerPart, decimalSeparator === '.' ? ',' : '\u00A0');
  return fractionPart ? groupedPart + decimalSeparator + fractionPart : groupedPart;
}

/** Formats every digit and no grouping: in a field, deleting a digit from "1,200" would leave 1.2. */
export function formatPlainNumber(value: DecimalValue, options: FormatOptions): string {
  return new ExactDecimal(value).toString().replace('.', options.decimalSeparator);
}
