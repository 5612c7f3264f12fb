import { COMMA_OPTIONS, US_OPTIONS } from '../../test/factories/formatOptions';
import { createLaterTimestamp, createTimestampAtOffset, formatDateTime } from './timestamps';

const CHICAGO_EVENING = '2026-06-10T20:30:00.000-05:00';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-06-11T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['Jun 10, 2026, 8:30 PM', US_OPTIONS],
  ['Jun 10, 2026, 20:30', COMMA_OPTIONS],
])('a time from another zone keeps its wall clock: %s', (expected, options) => {
  expect(formatDateTime(CHICAGO_EVENING, options)).toBe(expected);
});

test.each([
  ['-05:00', CHICAGO_EVENING],
  ['+05:30', '2026-06-11T07:00:00.000+05:30'],
])('01:30 UTC at offset %s is %s', (offset, expected) => {
  expect(createTimestampAtOffset(Date.parse('2026-06-11T01:30:00Z'), offset)).toBe(expected);
});

test('a later timestamp is the current time', () => {
  expect(createLaterTimestamp(CHICAGO_EVENING)).toBe('2026-06-11T12:00:00.000+00:00');
});

test('a later timestamp advances after the clock is set back', () => {
  expect(createLaterTimestamp('2026-06-12T00:00:00Z')).toBe('2026-06-12T00:00:00.001+00:00');
});
