import { COMMA_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createId } from '../../../test/factories/ids';
import { createLog } from '../../../test/factories/logs';
import { createProduct } from '../../../test/factories/products';
import { EMPTY_PROFILE } from '../settings/profileSchema';
import { createDraftLog, createPastLog } from './createLog';
import { createEmptyLineInput, createRecordFormValues, parseRecordForm } from './recordForm';

const createInput = (text) => ({ text, storedValue: null });
const createSegments = (...timePairs) =>
  timePairs.map(([start, end]) => ({
    start: `2026-06-10T${start}:00Z`,
    end: `2026-06-10T${end}:00Z`,
  }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-06-10T18:00:00Z') }));
afterEach(() => jest.useRealTimers());

function parseEdits(edits, log = createLog(), options = US_OPTIONS) {
  return parseRecordForm({ ...createRecordFormValues(log, options), ...edits }, log, options);
}

test('saving without an edit in other units changes no value', () => {
  const log = createLog();
  const { details, segments, lines } = log;
  expect(parseEdits({}, log, COMMA_OPTIONS)).toEqual({
    errors: {},
    content: { details, segments, lines },
  });
});

test.each([
  ['', null],
  ['0', '0'],
])('an interval typed as %j is stored as %j', (text, expected) => {
  expect(
    parseEdits({ reentryIntervalHours: createInput(text) }).content.details.reentryIntervalHours,
  ).toBe(expected);
});

test('every detail is optional', () => {
  const log = createPastLog(createDraftLog(createId(1), 'UTC', null), EMPTY_PROFILE);
  expect(
    parseEdits({ lines: [createEmptyLineInput(createProduct(), US_OPTIONS)] }, log).errors,
  ).toEqual({});
});

test.each([
  ['areaTreatedAc', '0', /^Area treated must be .* to 100,000 ac/],
  ['sprayVolumeGpa', '201', 'Spray volume must be 0.5 to 200 gal/ac.'],
  ['reentryIntervalHours', '-1', 'Re-entry interval must be 0 to 2,400 hours.'],
  ['preharvestIntervalDays', '731', 'Pre-harvest interval must be 0 to 730 days.'],
])('%s rejects %s', (name, text, message) => {
  expect(parseEdits({ [name]: createInput(text) }).errors[name]).toMatch(message);
});

test.each([
  ['segments.0.end', 'The end is before the start.', [['14:00', '13:59']]],
  ['segments.0.end', 'That time is in the future.', [['14:00', '18:01']]],
  [
    'segments.1.start',
    'This starts before the previous segment ends.',
    [
      ['14:00', '15:00'],
      ['14:59', '16:00'],
    ],
  ],
])('%s gets the error %j', (path, message, timePairs) => {
  expect(parseEdits({ segments: createSegments(...timePairs) }).errors).toEqual({
    [path]: message,
  });
});

test('times that a clock change left out of order or in the future do not block other edits', () => {
  const log = createLog({ segments: createSegments(['19:00', '20:00'], ['09:00', '10:00']) });
  expect(parseEdits({ crop: 'Corn' }, log).errors).toEqual({});
});

test.each([
  [['524-549'], '524-549'],
  [['524-549', '524-659'], ''],
])('the registration numbers %j prefill %j', (registrationNumbers, expected) => {
  expect(
    createEmptyLineInput(createProduct({ registrationNumbers }), US_OPTIONS).registrationNumber,
  ).toBe(expected);
});
