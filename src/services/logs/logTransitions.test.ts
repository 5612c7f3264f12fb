import { createLog, createRunningLog } from '../../../test/factories/logs';
import { createPlan } from '../../../test/factories/sheets';
import { createLoadProgress } from '../loads/loadProgress';
import { calculateDurationSec, getEndTime } from './logTimes';
import { finishTimer, pauseTimer, resumeTimer, startTimer } from './logTransitions';

const MINUTE_MS = 60_000;
const START_MS = Date.parse('2026-06-10T14:00:00Z');
const LOGS = {
  draft: createLog({ status: 'draft', segments: [] }),
  running: createRunningLog(),
  paused: createLog({ status: 'paused' }),
  finished: createLog(),
};

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

/** Applies each transition to a draft, with the clock at the given minute after `START_MS`. */
function applyTransitions(...steps) {
  return steps.reduce((log, [minute, transition]) => {
    jest.setSystemTime(START_MS + minute * MINUTE_MS);
    return transition(log);
  }, LOGS.draft);
}

describe.each([
  ['Start', startTimer, ['draft'], 'running'],
  ['Pause', pauseTimer, ['running'], 'paused'],
  ['Resume', resumeTimer, ['paused'], 'running'],
  ['Finish', finishTimer, ['running', 'paused'], 'finished'],
])('%s', (_, transition, sourceStatuses, targetStatus) => {
  const otherStatuses = Object.keys(LOGS).filter((status) => !sourceStatuses.includes(status));

  test.each(sourceStatuses)(`makes a %s log ${targetStatus}`, (status) => {
    expect(transition(LOGS[status]).status).toBe(targetStatus);
  });

  test.each(otherStatuses)('leaves a %s log unchanged', (status) => {
    expect(transition(LOGS[status])).toBe(LOGS[status]);
  });
});

test('the duration excludes pauses', () => {
  const log = applyTransitions(
    [0, startTimer],
    [5, pauseTimer],
    [60, resumeTimer],
    [62, finishTimer],
  );
  expect(calculateDurationSec(log.segments)).toBe(420);
});

test('a log that is finished while paused ends at the pause', () => {
  const log = applyTransitions([0, startTimer], [5, pauseTimer], [90, finishTimer]);
  expect(getEndTime(log)).toBe('2026-06-10T14:05:00.000+00:00');
});

test('Finish keeps the count and area of the completed loads', () => {
  const loadProgress = {
    ...createLoadProgress(createPlan()),
    completedLoadCount: 3,
    completedStepCount: 1,
  };
  expect(finishTimer(createRunningLog({ loadProgress }))).toMatchObject({
    loadProgress: null,
    mixedLoads: { loadCount: 3, areaAc: '60' },
  });
});

describe('after the clock is set back', () => {
  test('a running segment counts as 0, not as negative', () => {
    expect(calculateDurationSec(LOGS.running.segments, START_MS - MINUTE_MS)).toBe(0);
  });

  test('a segment does not end before its start', () => {
    const [segment] = applyTransitions([0, startTimer], [-60, finishTimer]).segments;
    expect(segment.end).toBe('2026-06-10T14:00:00.000+00:00');
  });

  test('the time before and after a pause both count', () => {
    const log = applyTransitions(
      [0, startTimer],
      [5, pauseTimer],
      [-60, resumeTimer],
      [-58, finishTimer],
    );
    expect(calculateDurationSec(log.segments)).toBe(420);
  });
});
