import type { Amount } from '../../utils/amounts';
import { ExactDecimal } from '../../utils/decimal';
import { calculateAmount, RATE_DEFINITIONS } from '../sheets/rates';
import type { LogDetails, LogLine } from './logSchema';

/** The product applied to the area treated. Null if a value that it depends on is unknown. */
export function calculateLineTotal(
  { rate, rateUnit }: Pick<LogLine, 'rate' | 'rateUnit'>,
  { areaTreatedAc, sprayVolumeGpa }: LogDetails,
): Amount | null {
  const needsSprayVolume = RATE_DEFINITIONS[rateUnit].basis.measure === 'volumeGal';
  if (rate === null || areaTreatedAc === null || (needsSprayVolume && sprayVolumeGpa === null)) {
    return null;
  }
  return calculateAmount(
    { rate, rateUnit },
    { areaAc: areaTreatedAc, volumeGal: ExactDecimal.mul(areaTreatedAc, sprayVolumeGpa ?? 0) },
  );
}
