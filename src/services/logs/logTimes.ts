import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { FormatOptions } from '../../utils/FormatOptions';
import {
  createTimestamp,
  createTimestampAtOffset,
  getCalendarDate,
  getUtcOffset,
  replaceUtcOffset,
} from '../../utils/timestamps';
import type { Log, Segment } from './logSchema';

/** An open segment ends at `nowMs`. It counts as 0 if the clock was set back past its start. */
export function calculateDurationSec(segments: readonly Segment[], nowMs = Date.now()): number {
  let durationMs = 0;
  for (const { start, end } of segments) {
    durationMs += Math.max(0, (end === null ? nowMs : Date.parse(end)) - Date.parse(start));
  }
  return Math.floor(durationMs / 1000);
}

/** A draft has no start yet, so it is dated by its creation. */
export function getStartTime(log: Log): string {
  return log.segments[0]?.start ?? log.createdAt;
}

export function getEndTime(log: Log): string | null {
  return log.status === 'finished' ? (log.segments.at(-1)?.end ?? null) : null;
}

function addIntervalToEnd(log: Log, interval: string | null, unitMs: number): number | null {
  const endTime = getEndTime(log);
  return endTime === null || interval === null
    ? null
    : Date.parse(endTime) + Number(interval) * unitMs;
}

export function getReentryTimeMs(log: Log): number | null {
  return addIntervalToEnd(log, log.details.reentryIntervalHours, millisecondsInHour);
}

export function getEarliestHarvestTimeMs(log: Log): number | null {
  return addIntervalToEnd(log, log.details.preharvestIntervalDays, millisecondsInDay);
}

/**
 * Expresses an instant in the log's time zone. The phone knows the daylight saving rules of its own
 * zone only, so for a log from another zone the offset at its end applies.
 */
export function createLogTimestamp(log: Log, timeMs: number, options: FormatOptions): string {
  if (log.timeZone === options.timeZone) return createTimestamp(new Date(timeMs));
  return createTimestampAtOffset(timeMs, getUtcOffset(getEndTime(log) ?? getStartTime(log)));
}

/**
 * Reads the local fields of `wallClock`, to the minute, as a time in the log's time zone. For a log
 * from another zone, the offset of `previousTimestamp`, the value being edited, applies.
 */
export function convertWallClockToLogTime(
  log: Log,
  previousTimestamp: string,
  wallClock: Date,
  options: FormatOptions,
): string {
  const timestamp = createTimestamp(startOfMinute(wallClock));
  return log.timeZone === options.timeZone
    ? timestamp
    : replaceUtcOffset(timestamp, getUtcOffset(previousTimestamp));
}

/** Sets the start of `segment`. A `start` on another day moves the end too, keeping the duration. */
export function moveSegmentStart(
  log: Log,
  segment: Segment,
  start: string,
  options: FormatOptions,
): Segment {
  const isSameDay = getCalendarDate(start) === getCalendarDate(segment.start);
  if (segment.end === null || isSameDay) return { ...segment, start };

  const shiftMs = Date.parse(start) - Date.parse(segment.start);
  return { start, end: createLogTimestamp(log, Date.parse(segment.end) + shiftMs, options) };
}
