import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLine, createPlan } from '../../../test/factories/sheets';
import { describeLoadStep } from './describeLoadStep';
import {
  calculateMixedAreaAc,
  canUndoStep,
  completeStep,
  countAllLoads,
  countMixedLoads,
  createLoadProgress,
  formatLoadPosition,
  listCurrentSteps,
  reconcileProgress,
  replanRemainingLoads,
  sumCurrentMixLoads,
  undoStep,
} from './loadProgress';

/** A load of the default plan has three steps: water, one product and the top-up. */
const STEPS_PER_LOAD = 3;
const editedPlan = createPlan({ tankSizeGal: '500', lines: [createLine('24')] });

function completeSteps(stepCount, progress = createLoadProgress(createPlan())) {
  return Array.from({ length: stepCount }).reduce((current) => completeStep(current), progress);
}

function listAmountTexts(progress) {
  return listCurrentSteps(progress).map((step) => describeLoadStep(step, US_OPTIONS).amountText);
}

test.each([
  [0, 'Load 1 of 5', 0],
  [2, 'Load 1 of 5', 0],
  [3, 'Load 2 of 5', 20],
  [14, 'Load 5 of 5', 80],
  [15, 'All loads mixed', 100],
])('after %d steps the position is %j, with %d ac mixed', (stepCount, position, areaAc) => {
  const progress = completeSteps(stepCount);
  expect([formatLoadPosition(progress, 'Load'), calculateMixedAreaAc(progress).toNumber()]).toEqual(
    [position, areaAc],
  );
});

test('the last load has its own amounts', () => {
  const progress = completeSteps(
    4 * STEPS_PER_LOAD,
    createLoadProgress(createPlan({ fieldSizeAc: '90' })),
  );
  expect(listAmountTexts(progress)).toEqual(['75 gal', '2 gal 2 qt', 'to 150 gal']);
});

test('a step after the last load does not count another load', () => {
  expect(countMixedLoads(completeSteps(5 * STEPS_PER_LOAD + 1))).toBe(5);
});

describe('undo', () => {
  test.each([1, 3, 4, 15])('reverses step %d', (stepCount) => {
    expect(undoStep(completeSteps(stepCount))).toEqual(completeSteps(stepCount - 1));
  });

  test('changes nothing before the first step', () => {
    expect(undoStep(completeSteps(0))).toEqual(completeSteps(0));
  });

  test('cannot reopen a load of an earlier plan', () => {
    expect(canUndoStep(replanRemainingLoads(completeSteps(STEPS_PER_LOAD), editedPlan))).toBe(
      false,
    );
  });
});

describe('editing the sheet', () => {
  test('before the first step applies the new amounts', () => {
    expect(listAmountTexts(reconcileProgress(completeSteps(0), editedPlan))).toEqual([
      '250 gal',
      '6 gal 1 qt',
      'to 500 gal',
    ]);
  });

  test.each([
    ['field size', { fieldSizeAc: '50' }],
    ['spray volume', { sprayVolumeGpa: '10' }],
    ['tank size', { tankSizeGal: '500' }],
    ['residual volume', { residualVolumeGal: '20' }],
    ['load sizes', { shouldEqualizeLoads: true }],
    ['rate', { lines: [createLine('24')] }],
    ['rate unit', { lines: [createLine('32', 'pt_ac')] }],
    ['product', { lines: [createLine('32', 'fl_oz_ac', { name: 'Other' })] }],
  ])('halfway through a load does not apply the new %s', (_, overrides) => {
    expect(reconcileProgress(completeSteps(2), createPlan(overrides))).toEqual(completeSteps(2));
  });

  test('halfway through a load applies a container size, which changes no amount', () => {
    const plan = createPlan({
      lines: [{ ...createLine(), containerSize: { value: '2.5', unit: 'gal' } }],
    });
    expect(reconcileProgress(completeSteps(2), plan)).toMatchObject({
      plan,
      completedStepCount: 2,
    });
  });
});

describe('replanning', () => {
  const twoLoads = completeSteps(2 * STEPS_PER_LOAD);

  test('plans only the unmixed 60 ac', () => {
    const lastLoad = completeSteps(STEPS_PER_LOAD, replanRemainingLoads(twoLoads, editedPlan));
    expect(formatLoadPosition(lastLoad, 'Load')).toBe('Load 4 of 4');
    expect(listAmountTexts(lastLoad)).toEqual(['200 gal', '5 gal', 'to 400 gal']);
  });

  test('does not count the residual volume a second time', () => {
    const plan = createPlan({ residualVolumeGal: '150' });
    const oneLoad = completeSteps(STEPS_PER_LOAD, createLoadProgress(plan));
    const progress = replanRemainingLoads(oneLoad, { ...plan, fieldSizeAc: '120' });
    expect(listAmountTexts(progress)).toEqual(['150 gal', '5 gal', 'to 300 gal']);
  });

  describe('with a residual volume entered after two loads', () => {
    const progress = replanRemainingLoads(twoLoads, createPlan({ residualVolumeGal: '150' }));

    test('doses only the rest of the next load', () => {
      expect(listAmountTexts(progress)).toEqual(['to 225 gal', '2 gal 2 qt', 'to 300 gal']);
    });

    test('ends with exactly the field mixed', () => {
      const allLoads = completeSteps(4 * STEPS_PER_LOAD, progress);
      expect(sumCurrentMixLoads(allLoads)).toEqual({ loadCount: 6, areaAc: '100' });
    });
  });

  test('leaves the loads mixed at other rates out of the total for a record', () => {
    const progress = replanRemainingLoads(twoLoads, createPlan({ lines: [createLine('24')] }));
    expect(sumCurrentMixLoads(completeSteps(STEPS_PER_LOAD, progress))).toEqual({
      loadCount: 1,
      areaAc: '20',
    });
  });

  test('keeps the loads mixed in another order in the total for a record', () => {
    const lines = [createLine('32'), createLine('16', 'fl_oz_ac', { name: 'Other' })];
    const oneLoad = completeSteps(STEPS_PER_LOAD + 1, createLoadProgress(createPlan({ lines })));
    const progress = replanRemainingLoads(oneLoad, createPlan({ lines: lines.toReversed() }));
    expect(sumCurrentMixLoads(progress)).toEqual({ loadCount: 1, areaAc: '20' });
  });

  test('leaves nothing to mix if the field shrank below the mixed area', () => {
    expect(
      listCurrentSteps(replanRemainingLoads(twoLoads, createPlan({ fieldSizeAc: '30' }))),
    ).toEqual([]);
  });

  test('adds no load when the mixed area has no exact decimal', () => {
    const plan = createPlan({ fieldSizeAc: '200', tankSizeGal: '500' });
    const oneLoad = completeSteps(STEPS_PER_LOAD, createLoadProgress(plan));
    expect(countAllLoads(replanRemainingLoads(oneLoad, plan))).toBe(6);
  });

  test('halfway through a load keeps the completed steps', () => {
    expect(replanRemainingLoads(completeSteps(2), editedPlan)).toEqual(completeSteps(2));
  });
});
