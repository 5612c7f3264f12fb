import { ExactDecimal, type Decimal } from '../../utils/decimal';
import { calculateAmountInSpray, type Job } from '../sheets/calculateSheet';
import type { LoadGroup } from '../sheets/planLoads';
import { RATE_DEFINITIONS, sumLiquidVolumeGal } from '../sheets/rates';
import type { SheetLine } from '../sheets/sheetSchema';

/** `levelGal` is the tank's level once the step is complete. */
export type LoadStep = { levelGal: Decimal } & (
  | { kind: 'water'; residualVolumeGal: Decimal }
  | { kind: 'product'; stepNumber: number; line: SheetLine; amount: Decimal }
  | { kind: 'top_up' }
  | { kind: 'spray_residual' }
);

export function listLoadSteps(
  lines: readonly SheetLine[],
  { fillVolumeGal, newMixVolumeGal }: LoadGroup,
  job: Job,
): LoadStep[] {
  if (newMixVolumeGal.isZero()) return [{ kind: 'spray_residual', levelGal: fillVolumeGal }];

  const doses = lines.map((line) => ({
    line,
    value: calculateAmountInSpray(line, newMixVolumeGal, job),
    unit: RATE_DEFINITIONS[line.rateUnit].amountUnit,
  }));
  // Half of the new mix, or less if the liquid products would otherwise overfill the load.
  const waterVolumeGal = ExactDecimal.min(
    newMixVolumeGal.div(2),
    newMixVolumeGal.minus(sumLiquidVolumeGal(doses)),
  ).toDecimalPlaces(6);
  const residualVolumeGal = fillVolumeGal.minus(newMixVolumeGal);
  const waterLevelGal = residualVolumeGal.plus(waterVolumeGal);

  return [
    { kind: 'water', residualVolumeGal, levelGal: waterLevelGal },
    ...doses.map(({ line, value }, index): LoadStep => ({
      kind: 'product',
      stepNumber: index + 1,
      line,
      amount: value,
      levelGal: waterLevelGal.plus(sumLiquidVolumeGal(doses.slice(0, index + 1))),
    })),
    { kind: 'top_up', levelGal: fillVolumeGal },
  ];
}
