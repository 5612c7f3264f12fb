import { formatDuration, formatStopwatch } from './formatDuration';

test.each([
  [0, '0:00:00', '0 s'],
  [45, '0:00:45', '45 s'],
  [300, '0:05:00', '5 min'],
  [3600, '1:00:00', '1 h'],
  [5047, '1:24:07', '1 h 24 min'],
  [90_060, '25:01:00', '25 h 1 min'],
])('%d s is %s on the stopwatch and %s in a record', (durationSec, stopwatchText, durationText) => {
  expect([formatStopwatch(durationSec), formatDuration(durationSec)]).toEqual([
    stopwatchText,
    durationText,
  ]);
});
