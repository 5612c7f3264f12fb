import { Decimal as BaseDecimal } from 'decimal.js';
import { z } from 'zod';

/** Never prints an exponent within the app's ranges, so `toString` gives a storable value. */
export const ExactDecimal = BaseDecimal.clone({ precision: 28, toExpNeg: -100, toExpPos: 100 });

export type Decimal = BaseDecimal;
export type DecimalValue = BaseDecimal.Value;

export const decimalStringSchema = z.string().regex(/^\d{1,12}(\.\d{1,40})?$/);

const SIGNIFICANT_DIGIT_COUNT = 14;

/** Removes the error that a unit conversion leaves in the last digits: 4.999…9 becomes 5. */
export function roundResidue(value: DecimalValue): Decimal {
  return new ExactDecimal(value).toSignificantDigits(SIGNIFICANT_DIGIT_COUNT);
}

/** Keeps fewer digits than `roundResidue`, so that the operands' rounding error is not in the result. */
export function divideRoundedValues(dividend: DecimalValue, divisor: DecimalValue): Decimal {
  return ExactDecimal.div(dividend, divisor).toSignificantDigits(SIGNIFICANT_DIGIT_COUNT - 2);
}
