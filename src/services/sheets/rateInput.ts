import { MAX_RATE } from '../../config/limits';
import type { RateUnit } from '../../config/rateUnits';
import { convertAmount } from '../../utils/amounts';
import { divideRoundedValues, ExactDecimal, type Decimal } from '../../utils/decimal';
import type { FormatOptions } from '../../utils/FormatOptions';
import { parseDecimalInput, type ParseResult } from '../../utils/parseDecimalInput';
import type { Product } from '../catalog/productSchema';
import {
  calculateAmount,
  formatRate,
  isUnitCompatible,
  RATE_DEFINITIONS,
  sumLiquidVolumeGal,
  type Rate,
} from './rates';

export interface RateInput {
  product: Product;
  rateText: string;
  rateUnit: RateUnit;
}

/** Returns how many times more product `rate` applies than `referenceRate`. */
export function calculateRateRatio(
  rate: Rate,
  referenceRate: Rate,
  sprayVolumeGpa: string,
): Decimal {
  const coverage = { areaAc: 1, volumeGal: sprayVolumeGpa };
  const referenceAmount = calculateAmount(referenceRate, coverage);
  return convertAmount(calculateAmount(rate, coverage), referenceAmount.unit).div(
    referenceAmount.value,
  );
}

function getMaxRate(rateUnit: RateUnit): string {
  const { usUnit } = RATE_DEFINITIONS[rateUnit];
  if (!usUnit) return String(MAX_RATE);
  const maxRate = calculateRateRatio(
    { rate: String(MAX_RATE), rateUnit: usUnit },
    { rate: '1', rateUnit },
    '1',
  );
  return maxRate.toDecimalPlaces(2, ExactDecimal.ROUND_FLOOR).toString();
}

function parseRateInput(
  { product, rateText, rateUnit }: RateInput,
  options: FormatOptions,
): ParseResult<string> {
  if (!isUnitCompatible(RATE_DEFINITIONS[rateUnit].amountUnit, product)) {
    return { kind: 'invalid', message: `Choose a unit for a ${product.physicalForm} product.` };
  }
  const result = parseDecimalInput(rateText, options);
  if (result.kind !== 'valid') return result;
  if (result.value.lte(0)) return { kind: 'invalid', message: 'The rate must be more than 0.' };

  const maxRate = getMaxRate(rateUnit);
  if (result.value.gt(maxRate)) {
    return {
      kind: 'invalid',
      message: `The rate can be at most ${formatRate({ rate: maxRate, rateUnit }, options)}.`,
    };
  }
  return { kind: 'valid', value: result.value.toString() };
}

/**
 * Parses the rates of one mix. If its liquids exceed `sprayVolumeGpa`, the largest one is invalid.
 * While `sprayVolumeGpa` is null, only the rates per volume of spray count toward that limit.
 */
export function parseRateInputs(
  inputs: readonly RateInput[],
  sprayVolumeGpa: string | null,
  options: FormatOptions,
): ParseResult<string>[] {
  const coverage = { areaAc: sprayVolumeGpa === null ? 0 : 1, volumeGal: sprayVolumeGpa ?? 1 };
  const entries = inputs.map((input) => {
    const result = parseRateInput(input, options);
    const rate = result.kind === 'valid' ? result.value : '0';
    const amount = calculateAmount({ rate, rateUnit: input.rateUnit }, coverage);
    return { result, volumeGal: sumLiquidVolumeGal([amount]) };
  });

  const volumes = entries.map(({ volumeGal }) => volumeGal);
  const totalVolumeGal = ExactDecimal.sum(0, ...volumes);
  const isOverfilled = divideRoundedValues(totalVolumeGal, coverage.volumeGal).gt(1);
  const largestVolumeGal = ExactDecimal.max(0, ...volumes);
  const message = 'The liquids add up to more than the whole load. Check this rate and its unit.';
  return entries.map(({ result, volumeGal }) =>
    isOverfilled && volumeGal.eq(largestVolumeGal) ? { kind: 'invalid', message } : result,
  );
}
