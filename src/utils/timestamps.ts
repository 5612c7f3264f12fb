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

/** Returns a Date whose local fields equal the wall-clock time written in `timestamp`. */
export function parseWallClock(timestamp: string): Date {
  return new Date(timestamp.replace(UTC_OFFSET_PATTERN, ''));
}

/** "Jun 10, 2026" */
export function formatDate(timestamp: string): string {
  return format(parseWallClock(timestamp), 'MMM d, yyyy');
}

/** "8:30 PM" or "20:30" */
export function formatTime(timestamp: string, options: FormatOptions): string {
  return format(parseWallClock(timestamp), options.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "Jun 10, 2026, 8:30 PM" */
export function formatDateTime(timestamp: string, options: FormatOptions): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp, options)}`;
}
