import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLog, createLogLine, createRunningLog } from '../../../test/factories/logs';
import { appendCorrections, formatCorrection } from './corrections';

const log = createLog();

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-06-11T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

function listCorrectionTexts(previousLog, editedLog) {
  return appendCorrections(previousLog, editedLog, US_OPTIONS).corrections.map(
    (correction) => `${correction.label}: ${formatCorrection(correction)}`,
  );
}

test('a correction keeps its time and the earlier value', () => {
  expect(
    appendCorrections(log, createLog({ details: { areaTreatedAc: '40' } }), US_OPTIONS).corrections,
  ).toEqual([
    {
      correctedAt: '2026-06-11T09:00:00.000+00:00',
      label: 'Area treated',
      previousValue: '100 ac',
      newValue: '40 ac',
    },
  ]);
});

test.each([
  ['Crop: Was Soybeans, now removed', { details: { crop: '' } }],
  ['Re-entry interval: Was 12 hours, now 0 hours', { details: { reentryIntervalHours: '0' } }],
  ['Pre-harvest interval: Was 30 days, now 1 day', { details: { preharvestIntervalDays: '1' } }],
  [
    'Rate of Test Product: Was 32 fl oz/ac, now 32 pt/ac',
    { lines: [createLogLine('32', 'pt_ac')] },
  ],
  [
    'Registration number of Test Product: Was 524-549, now 524-659',
    { lines: [{ ...createLogLine(), registrationNumber: '524-659' }] },
  ],
  [
    'Time: Was Jun 10, 2026, 2:00 PM to 4:00 PM, now Jun 10, 2026, 2:00 PM to 3:30 PM',
    { segments: [{ ...log.segments[0], end: '2026-06-10T15:30:00.000+00:00' }] },
  ],
  ['Weather at 2:00 PM: Was 6 mph from SW · 77 °F, now removed', { weatherSnapshots: [] }],
])('records "%s"', (expected, overrides) => {
  expect(listCorrectionTexts(log, createLog(overrides))).toEqual([expected]);
});

test('a change in the third decimal place is a correction', () => {
  const [previousLog, editedLog] = ['0.125', '0.134'].map((areaTreatedAc) =>
    createLog({ details: { areaTreatedAc } }),
  );
  expect(listCorrectionTexts(previousLog, editedLog)).toEqual([
    'Area treated: Was 0.125 ac, now 0.134 ac',
  ]);
});

test('a removed product leaves its rate and registration number on record', () => {
  expect(listCorrectionTexts(log, createLog({ lines: [] }))).toEqual([
    'Rate of Test Product: Was 32 fl oz/ac, now removed',
    'Registration number of Test Product: Was 524-549, now removed',
    'Products: Was Test Product, now removed',
  ]);
});

test('filling a blank is not a correction', () => {
  expect(
    listCorrectionTexts(createLog({ details: { crop: '', areaTreatedAc: null } }), log),
  ).toEqual([]);
});

test('a change before Finish is not a correction', () => {
  expect(
    listCorrectionTexts(createRunningLog(), createRunningLog({ weatherSnapshots: [] })),
  ).toEqual([]);
});

test('reverting a value keeps both corrections', () => {
  const correctedLog = appendCorrections(log, createLog({ details: { crop: 'Corn' } }), US_OPTIONS);
  expect(listCorrectionTexts(correctedLog, log)).toEqual([
    'Crop: Was Soybeans, now Corn',
    'Crop: Was Corn, now Soybeans',
  ]);
});
