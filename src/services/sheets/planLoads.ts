import { ExactDecimal, roundResidue, type Decimal, type DecimalValue } from '../../utils/decimal';

export interface LoadPlanInput {
  totalVolumeGal: DecimalValue;
  tankSizeGal: DecimalValue;
  /** The same mix, already in the tank. At most `tankSizeGal`. */
  residualVolumeGal?: DecimalValue;
  shouldEqualizeLoads?: boolean;
}

export interface LoadGroup {
  loadCount: number;
  /** The level to which each load is filled. */
  fillVolumeGal: Decimal;
  /** The part of each load that needs product: the fill volume minus any residual volume. */
  newMixVolumeGal: Decimal;
}

function createGroup(
  loadCount: number,
  fillVolumeGal: Decimal,
  residualVolumeGal: DecimalValue = 0,
): LoadGroup {
  const isAllResidual = roundResidue(residualVolumeGal).gte(roundResidue(fillVolumeGal));
  const newMixVolumeGal = isAllResidual
    ? new ExactDecimal(0)
    : fillVolumeGal.minus(residualVolumeGal);
  return { loadCount, fillVolumeGal, newMixVolumeGal };
}

function mergeEqualGroups(groups: readonly LoadGroup[]): LoadGroup[] {
  const mergedGroups: LoadGroup[] = [];
  for (const group of groups.filter(({ loadCount }) => loadCount > 0)) {
    const previous = mergedGroups.at(-1);
    const isEqual =
      previous &&
      roundResidue(previous.fillVolumeGal).eq(roundResidue(group.fillVolumeGal)) &&
      roundResidue(previous.newMixVolumeGal).eq(roundResidue(group.newMixVolumeGal));
    if (isEqual) previous.loadCount += group.loadCount;
    else mergedGroups.push({ ...group });
  }
  return mergedGroups;
}

/**
 * Returns at most three groups of equal loads, in order, so the cost does not depend on the number
 * of loads. Returns none if the residual volume covers the job.
 */
export function planLoads(input: LoadPlanInput): LoadGroup[] {
  const totalVolume = new ExactDecimal(input.totalVolumeGal);
  const tankSize = new ExactDecimal(input.tankSizeGal);
  const residualVolume = new ExactDecimal(input.residualVolumeGal ?? 0);
  if (roundResidue(residualVolume).gte(roundResidue(totalVolume))) return [];

  const loadCount = roundResidue(totalVolume.div(tankSize)).ceil().toNumber();
  if (loadCount === 1) {
    return [createGroup(1, ExactDecimal.min(totalVolume, tankSize), residualVolume)];
  }

  if (input.shouldEqualizeLoads) {
    // Mix cannot be taken out of the tank, so a large residual volume sets the first load.
    const firstVolume = ExactDecimal.max(totalVolume.div(loadCount), residualVolume).clamp(
      0,
      tankSize,
    );
    const laterVolume = totalVolume
      .minus(firstVolume)
      .div(loadCount - 1)
      .clamp(0, tankSize);
    return mergeEqualGroups([
      createGroup(1, firstVolume, residualVolume),
      createGroup(loadCount - 1, laterVolume),
    ]);
  }

  const lastVolume = totalVolume.minus(tankSize.times(loadCount - 1)).clamp(0, tankSize);
  return mergeEqualGroups([
    createGroup(1, tankSize, residualVolume),
    createGroup(loadCount - 2, tankSize),
    createGroup(1, lastVolume),
  ]);
}
