import isEqual from 'fast-deep-equal';

import { ExactDecimal, roundResidue, type Decimal } from '../../utils/decimal';
import { formatInteger } from '../../utils/text';
import { calculateJob, type Job } from '../sheets/calculateSheet';
import { extractPlan, type SheetPlan } from '../sheets/sheetSchema';
import { listLoadSteps, type LoadStep } from './listLoadSteps';
import type { LoadProgress, LoadTotal } from './loadProgressSchema';

const NO_LOADS: LoadTotal = { loadCount: 0, areaAc: '0' };

export function createLoadProgress(plan: SheetPlan): LoadProgress {
  return {
    plan: extractPlan(plan),
    priorLoads: NO_LOADS,
    otherMixLoads: NO_LOADS,
    carryoverVolumeGal: '0',
    completedLoadCount: 0,
    completedStepCount: 0,
  };
}

/** The job for the area that was still unsprayed when `progress.plan` was adopted. */
function calculateRemainingJob({ plan, priorLoads, carryoverVolumeGal }: LoadProgress): Job {
  if (priorLoads.loadCount === 0) return calculateJob(plan);

  const isCovered = roundResidue(priorLoads.areaAc).gte(roundResidue(plan.fieldSizeAc));
  const unmixedAreaAc = isCovered ? 0 : ExactDecimal.sub(plan.fieldSizeAc, priorLoads.areaAc);
  const carryoverAreaAc = ExactDecimal.div(carryoverVolumeGal, plan.sprayVolumeGpa);
  const fieldSizeAc = carryoverAreaAc.plus(unmixedAreaAc).toString();
  return calculateJob({ ...plan, fieldSizeAc, residualVolumeGal: carryoverVolumeGal });
}

export function countMixedLoads(progress: LoadProgress): number {
  return progress.priorLoads.loadCount + progress.completedLoadCount;
}

export function countAllLoads(progress: LoadProgress): number {
  return progress.priorLoads.loadCount + calculateRemainingJob(progress).tankCount;
}

/** "Load 2 of 3" for the `prefix` "Load". */
export function formatLoadPosition(progress: LoadProgress, prefix: string): string {
  const loadNumber = countMixedLoads(progress) + 1;
  const loadCount = countAllLoads(progress);
  return loadNumber > loadCount
    ? 'All loads mixed'
    : `${prefix} ${formatInteger(loadNumber)} of ${formatInteger(loadCount)}`;
}

export function hasStarted(progress: LoadProgress): boolean {
  return countMixedLoads(progress) > 0 || progress.completedStepCount > 0;
}

/** Returns no steps once every load is mixed. */
export function listCurrentSteps(progress: LoadProgress): LoadStep[] {
  const job = calculateRemainingJob(progress);
  let loadIndex = progress.completedLoadCount;
  for (const group of job.loadGroups) {
    if (loadIndex < group.loadCount) return listLoadSteps(progress.plan.lines, group, job);
    loadIndex -= group.loadCount;
  }
  return [];
}

export function calculateMixedAreaAc(progress: LoadProgress): Decimal {
  const job = calculateRemainingJob(progress);
  let uncountedLoadCount = progress.completedLoadCount;
  let volumeGal = new ExactDecimal(0);
  for (const group of job.loadGroups) {
    const loadCount = Math.min(uncountedLoadCount, group.loadCount);
    volumeGal = volumeGal.plus(group.fillVolumeGal.times(loadCount));
    uncountedLoadCount -= loadCount;
  }
  // The carryover is part of the first load, but `priorLoads` already counts it.
  const addedVolumeGal = ExactDecimal.max(0, volumeGal.minus(progress.carryoverVolumeGal));
  return addedVolumeGal.div(job.sprayVolumeGpa).plus(progress.priorLoads.areaAc);
}

/** The loads mixed with the current products and rates. Null if there are none. */
export function sumCurrentMixLoads(progress: LoadProgress): LoadTotal | null {
  const loadCount = countMixedLoads(progress) - progress.otherMixLoads.loadCount;
  const areaAc = calculateMixedAreaAc(progress).minus(progress.otherMixLoads.areaAc).toString();
  return loadCount === 0 ? null : { loadCount, areaAc };
}

/** Null unless a load is partly mixed. */
export function formatPartialLoadWarning(progress: LoadProgress | null): string | null {
  if (!progress || progress.completedStepCount === 0) return null;
  return `Load ${countMixedLoads(progress) + 1} is only partly mixed, and finishing clears its checked steps.`;
}

export function completeStep(progress: LoadProgress): LoadProgress {
  const stepCount = listCurrentSteps(progress).length;
  if (stepCount === 0) return progress;

  const completedStepCount = progress.completedStepCount + 1;
  if (completedStepCount < stepCount) return { ...progress, completedStepCount };
  return {
    ...progress,
    completedLoadCount: progress.completedLoadCount + 1,
    completedStepCount: 0,
  };
}

/** Loads mixed under an earlier plan cannot be reopened, since their amounts are gone. */
export function canUndoStep(progress: LoadProgress): boolean {
  return progress.completedLoadCount > 0 || progress.completedStepCount > 0;
}

export function undoStep(progress: LoadProgress): LoadProgress {
  if (!canUndoStep(progress)) return progress;
  if (progress.completedStepCount > 0) {
    return { ...progress, completedStepCount: progress.completedStepCount - 1 };
  }
  const previousLoad = { ...progress, completedLoadCount: progress.completedLoadCount - 1 };
  return { ...previousLoad, completedStepCount: listCurrentSteps(previousLoad).length - 1 };
}

/** A newly entered residual volume is in the tank now. An unchanged one is used once. */
function getCarryoverVolumeGal(progress: LoadProgress, { residualVolumeGal }: SheetPlan): string {
  if (residualVolumeGal !== progress.plan.residualVolumeGal) return residualVolumeGal;
  return progress.completedLoadCount === 0 ? progress.carryoverVolumeGal : '0';
}

/** Plans the unmixed area with `plan`. Returns `progress` itself while a load is partly mixed. */
export function replanRemainingLoads(progress: LoadProgress, plan: SheetPlan): LoadProgress {
  if (progress.completedStepCount > 0) return progress;
  const priorLoads = {
    loadCount: countMixedLoads(progress),
    areaAc: calculateMixedAreaAc(progress).toString(),
  };
  if (priorLoads.loadCount === 0) return createLoadProgress(plan);
  return {
    ...createLoadProgress(plan),
    priorLoads,
    otherMixLoads: haveSameMix(progress.plan, plan) ? progress.otherMixLoads : priorLoads,
    carryoverVolumeGal: getCarryoverVolumeGal(progress, plan),
  };
}

const LOAD_SIZE_FIELDS = [
  'fieldSizeAc',
  'sprayVolumeGpa',
  'tankSizeGal',
  'residualVolumeGal',
  'shouldEqualizeLoads',
] as const;

function listRates({ lines }: SheetPlan): string[] {
  return lines.map(({ product, rate, rateUnit }) => `${product.id} ${rate} ${rateUnit}`);
}

/** True if both plans make the same spray, whatever their mixing order and load sizes. */
export function haveSameMix(first: SheetPlan, second: SheetPlan): boolean {
  return (
    first.sprayVolumeGpa === second.sprayVolumeGpa &&
    isEqual(listRates(first).sort(), listRates(second).sort())
  );
}

/** True if both plans give the same steps, in the same order. */
export function haveSameAmounts(first: SheetPlan, second: SheetPlan): boolean {
  return (
    isEqual(listRates(first), listRates(second)) &&
    LOAD_SIZE_FIELDS.every((name) => first[name] === second[name])
  );
}

/** Follows `latestPlan` unless that would change an amount after loading has started. */
export function reconcileProgress(
  progress: LoadProgress | null,
  latestPlan: SheetPlan,
): LoadProgress {
  const newProgress = createLoadProgress(latestPlan);
  if (!progress || !hasStarted(progress)) return newProgress;
  return haveSameAmounts(progress.plan, latestPlan)
    ? { ...progress, plan: newProgress.plan }
    : progress;
}
