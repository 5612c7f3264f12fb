import type { AmountUnit } from '../../utils/amounts';
import { ExactDecimal, roundResidue, type Decimal, type DecimalValue } from '../../utils/decimal';
import { planLoads, type LoadGroup } from './planLoads';
import { calculateAmount, RATE_DEFINITIONS, type Rate } from './rates';

export interface JobInput {
  fieldSizeAc: string;
  sprayVolumeGpa: string;
  tankSizeGal: string;
  residualVolumeGal?: string;
  shouldEqualizeLoads?: boolean;
}

/** The part of a sheet's results that does not depend on its products. */
export interface Job extends Required<JobInput> {
  acresPerTank: Decimal;
  tankCount: number;
  lastTankAcres: Decimal;
  totalVolumeGal: Decimal;
  loadGroups: LoadGroup[];
}

/** All amounts are in `outUnit`. */
export interface LineAmounts {
  /** For a full tank of new mix, whether or not the job has one. */
  perTank: Decimal;
  perLastTank: Decimal;
  perField: Decimal;
  /** For one load of each of the job's `loadGroups`. */
  perLoad: Decimal[];
  /** `perField` minus the product in the residual volume. */
  newMixTotal: Decimal;
  outUnit: AmountUnit;
}

export function calculateJob({
  fieldSizeAc,
  sprayVolumeGpa,
  tankSizeGal,
  residualVolumeGal = '0',
  shouldEqualizeLoads = false,
}: JobInput): Job {
  // Multiply before dividing: 500 gal / 15 gal/ac has no exact decimal, and would add a tank.
  const totalVolumeGal = ExactDecimal.mul(fieldSizeAc, sprayVolumeGpa);
  const loadPlanInput = { totalVolumeGal, tankSizeGal, residualVolumeGal, shouldEqualizeLoads };
  const loadGroups = planLoads(loadPlanInput);
  const lastVolumeGal = loadGroups.at(-1)?.fillVolumeGal ?? 0;
  return {
    ...loadPlanInput,
    fieldSizeAc,
    sprayVolumeGpa,
    loadGroups,
    acresPerTank: roundResidue(ExactDecimal.div(tankSizeGal, sprayVolumeGpa)),
    tankCount: loadGroups.reduce((count, group) => count + group.loadCount, 0),
    lastTankAcres: roundResidue(ExactDecimal.div(lastVolumeGal, sprayVolumeGpa)),
  };
}

/** Returns the product in `volumeGal` of spray, in the rate's own amount unit. */
export function calculateAmountInSpray(rate: Rate, volumeGal: DecimalValue, job: Job): Decimal {
  const areaAc = ExactDecimal.div(volumeGal, job.sprayVolumeGpa);
  return roundResidue(calculateAmount(rate, { areaAc, volumeGal }).value);
}

export function calculateLine(rate: Rate, job: Job): LineAmounts {
  const perLoad = job.loadGroups.map((group) =>
    calculateAmountInSpray(rate, group.newMixVolumeGal, job),
  );
  const newMixVolumeGal = job.tankCount === 0 ? 0 : job.totalVolumeGal.minus(job.residualVolumeGal);
  return {
    perTank: calculateAmountInSpray(rate, job.tankSizeGal, job),
    perLastTank: perLoad.at(-1) ?? new ExactDecimal(0),
    perField: calculateAmountInSpray(rate, job.totalVolumeGal, job),
    perLoad,
    newMixTotal: calculateAmountInSpray(rate, newMixVolumeGal, job),
    outUnit: RATE_DEFINITIONS[rate.rateUnit].amountUnit,
  };
}

export function calculateSheet(
  input: JobInput & { lines: readonly Rate[] },
): Job & { lines: LineAmounts[] } {
  const job = calculateJob(input);
  return { ...job, lines: input.lines.map((line) => calculateLine(line, job)) };
}
