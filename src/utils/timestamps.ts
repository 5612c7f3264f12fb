import { format } from 'date-fns/format';
import { z } from 'zod';

import type { FormatOptions } from './FormatOptions';

/**
 * ISO 8601 with the UTC offset of the place where it was recorded, so that a record shows the same
 * wall-clock time on any phone. Compare with `Date.parse`, never as strings.
 */
export const timestampSchema = z.iso.datetime({ offset: true });

const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

export function createTimestamp(date: Date = new Date()): string {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/** Returns the current time, or 1 ms after `previousTimestamp` if the clock was set back. */
export function createLaterTimestamp(previousTimestamp: string): string {
  return createTimestamp(new Date(Math.max(Date.now(), Date.parse(previousTimestamp) + 1)));
}

/** "-05:00" */
export function getUtcOffset(timestamp: string): string {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}

/** Expresses the instant `timeMs` at `utcOffset`, whatever the phone's time zone. */
export function createTimestampAtOffset(timeMs: number, utcOffset: string): string {
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${utcOffset}`);
  return new Date(timeMs + offsetMs).toISOString().replace('Z', utcOffset);
}

export function replaceUtcOffset(timestamp: string, utcOffset: string): string {
  return timestamp.replace(UTC_OFFSET_PATTERN, utcOffset);
}

/** "2026-06-10": the calendar date at the place where `timestamp` was recorded. */
export function getCalendarDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Returns a Date whose local fields equal the wall-clock time written in `timestamp`. */
export function parseWallClock(timestamp: string): Date {
  return new Date(replaceUtcOffset(timestamp, ''));
}

/** "Jun 10, 2026" */
export function formatDate(timestamp: string): string {
  return format(parseWallClock(timestamp), 'MMM d, yyyy');
}

/** Formats "2026-06-10" like `formatDate`. */
export function formatCalendarDate(calendarDate: string): string {
  return formatDate(`${calendarDate}T12:00:00Z`);
}

/** "8:30 PM" or "20:30" */
export function formatTime(timestamp: string, options: FormatOptions): string {
  return format(parseWallClock(timestamp), options.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "Jun 10, 2026, 8:30 PM" */
export function formatDateTime(timestamp: string, options: FormatOptions): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp, options)}`;
}

export function getFutureTimeError(timestamp: string): string | undefined {
  return Date.parse(timestamp) > Date.now() ? 'That time is in the future.' : undefined;
}
