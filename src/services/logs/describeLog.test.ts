import { COMMA_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLog, createLogLine } from '../../../test/factories/logs';
import {
  describeIntervalEnds,
  describeLogLine,
  describeSegments,
  describeTimes,
} from './describeLog';
import { convertWallClockToLogTime } from './logTimes';

const indexByLabel = (values) =>
  Object.fromEntries(values.map(({ label, value }) => [label, value]));

function createChicagoLog(end = '2026-06-10T21:45:00.000-05:00') {
  return createLog({
    timeZone: 'America/Chicago',
    segments: [{ start: '2026-06-10T20:30:00.000-05:00', end }],
  });
}

test('a record keeps the times of its own zone on a phone in UTC', () => {
  expect(indexByLabel(describeTimes(createChicagoLog(), COMMA_OPTIONS))).toEqual({
    Start: 'Jun 10, 2026, 20:30',
    End: 'Jun 10, 2026, 21:45',
    'Time zone': 'America/Chicago (UTC-05:00)',
    'Spraying time': '1 h 15 min',
  });
});

test('an end recorded at another UTC offset than the start states its offset', () => {
  const log = createChicagoLog('2026-06-10T20:45:00.000-06:00');
  expect(indexByLabel(describeTimes(log, COMMA_OPTIONS)).End).toBe(
    'Jun 10, 2026, 20:45 (UTC-06:00)',
  );
  expect(describeSegments(log, COMMA_OPTIONS)[0].value).toBe(
    'Jun 10, 2026, 20:30 to 20:45 (UTC-06:00)',
  );
});

test('a segment that passes midnight shows both dates', () => {
  const log = createChicagoLog('2026-06-11T00:15:00.000-05:00');
  expect(describeSegments(log, COMMA_OPTIONS)[0].value).toBe(
    'Jun 10, 2026, 20:30 to Jun 11, 2026, 00:15',
  );
});

test('intervals count from the end, in the zone of the record', () => {
  expect(indexByLabel(describeIntervalEnds(createChicagoLog(), US_OPTIONS))).toEqual({
    'Keep out until': 'Jun 11, 2026, 9:45 AM',
    'Earliest harvest': 'Jul 10, 2026, 9:45 PM',
  });
});

test('an unknown interval has no end', () => {
  const log = createLog({ details: { reentryIntervalHours: null, preharvestIntervalDays: null } });
  expect(describeIntervalEnds(log, US_OPTIONS)).toEqual([]);
});

test('an interval of 0 ends with the job', () => {
  const log = createLog({ details: { preharvestIntervalDays: '0' } });
  expect(indexByLabel(describeIntervalEnds(log, US_OPTIONS))).toMatchObject({
    'Earliest harvest': 'Jun 10, 2026, 4:00 PM',
  });
});

test('a time picked for a record from another zone is in that zone', () => {
  expect(
    convertWallClockToLogTime(
      createChicagoLog(),
      '2026-06-10T21:45:00.000-05:00',
      new Date(2026, 5, 10, 22, 5, 30),
      US_OPTIONS,
    ),
  ).toBe('2026-06-10T22:05:00.000-05:00');
});

test.each([
  ['32', 'fl_oz_ac', { areaTreatedAc: '40' }, '1,280 fl oz'],
  ['17', 'lb_100gal', { areaTreatedAc: '40' }, '102 lb'],
  ['32', 'fl_oz_ac', { sprayVolumeGpa: null }, '3,200 fl oz'],
  ['17', 'lb_100gal', { sprayVolumeGpa: null }, undefined],
  ['32', 'fl_oz_ac', { areaTreatedAc: null }, undefined],
])('the total of %s %s with %j is %s', (rate, rateUnit, overrides, expected) => {
  const { details } = createLog({ details: overrides });
  expect(describeLogLine(createLogLine(rate, rateUnit), details, US_OPTIONS).total?.text).toBe(
    expected,
  );
});

test('an edited time in another zone keeps its own UTC offset, not that of the start', () => {
  const wallClock = new Date(2026, 10, 1, 3, 15);
  expect(
    convertWallClockToLogTime(
      createChicagoLog(),
      '2026-11-01T03:00:00.000-06:00',
      wallClock,
      US_OPTIONS,
    ),
  ).toBe('2026-11-01T03:15:00.000-06:00');
});
