import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { joinParts } from './text';

function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(durationSec / secondsInHour),
    minutes: Math.floor((durationSec % secondsInHour) / secondsInMinute),
    seconds: durationSec % secondsInMinute,
  };
}

/** "1:24:07" */
export function formatStopwatch(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}

/** "2 h 10 min", or "45 s" below a minute. */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return (
    joinParts([hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`], ' ') || `${seconds} s`
  );
}
