import { ExactDecimal, roundResidue, type DecimalValue } from './decimal';
import { formatNumber, formatPlainNumber, roundForDisplay } from './formatNumber';
import type { FormatOptions } from './FormatOptions';
import { parseDecimalInput, type ParseResult } from './parseDecimalInput';
import { convertToDisplayUnit, convertToUsUnit, type Quantity } from './quantities';

/** The state of a field that displays a converted value. */
export interface QuantityInput {
  text: string;
  /** The exact US value behind `text`. Null once the user edits, so rounding is never saved. */
  storedValue: string | null;
}

/** A quantity with its inclusive limits in US units. */
export interface QuantityRange {
  label: string;
  quantity: Quantity;
  min: number;
  max: number;
}

export const MAX_INPUT_DECIMAL_PLACES = 4;

export function createQuantityInput(
  usValue: DecimalValue | null,
  { quantity }: QuantityRange,
  options: FormatOptions,
): QuantityInput {
  if (usValue === null) return { text: '', storedValue: null };

  // A value typed in this unit system reads back exactly; one converted from the other is rounded.
  const value = convertToDisplayUnit(usValue, quantity, options);
  const displayValue =
    value.decimalPlaces() > MAX_INPUT_DECIMAL_PLACES ? roundForDisplay(value) : value;
  return { text: formatPlainNumber(displayValue, options), storedValue: usValue.toString() };
}

/** Rounds both limits inward, so that each stated limit is itself accepted. */
function formatRangeError(
  { label, quantity, min, max }: QuantityRange,
  options: FormatOptions,
): string {
  const lowerLimit = convertToDisplayUnit(min, quantity, options).toDecimalPlaces(
    2,
    ExactDecimal.ROUND_CEIL,
  );
  const upperLimit = convertToDisplayUnit(max, quantity, options).toDecimalPlaces(
    2,
    ExactDecimal.ROUND_FLOOR,
  );
  const range = `${formatNumber(lowerLimit, options)} to ${formatNumber(upperLimit, options)}`;
  return `${label} must be ${range} ${quantity.units[options.unitSystem]}.`;
}

function parseUsValue(
  input: QuantityInput,
  quantity: Quantity,
  options: FormatOptions,
): ParseResult<string> {
  if (input.storedValue !== null) return { kind: 'valid', value: input.storedValue };

  const result = parseDecimalInput(input.text, options);
  if (result.kind !== 'valid') return result;
  if (result.value.decimalPlaces() > MAX_INPUT_DECIMAL_PLACES) {
    return { kind: 'invalid', message: `Use at most ${MAX_INPUT_DECIMAL_PLACES} decimal places.` };
  }
  return { kind: 'valid', value: convertToUsUnit(result.value, quantity, options).toString() };
}

/** Returns the value as a decimal string in US units, at full precision. */
export function parseQuantityInput(
  input: QuantityInput,
  range: QuantityRange,
  options: FormatOptions,
): ParseResult<string> {
  const result = parseUsValue(input, range.quantity, options);
  if (result.kind !== 'valid') return result;

  const value = roundResidue(result.value);
  if (value.lt(range.min) || value.gt(range.max)) {
    return { kind: 'invalid', message: formatRangeError(range, options) };
  }
  return result;
}
