import type { FormatOptions } from '../../src/utils/FormatOptions';

export const US_OPTIONS: FormatOptions = {
  unitSystem: 'us',
  decimalSeparator: '.',
  uses24HourClock: false,
  timeZone: 'UTC',
};
export const METRIC_OPTIONS: FormatOptions = { ...US_OPTIONS, unitSystem: 'metric' };
/** Metric units in a region whose decimal separator is a comma. */
export const COMMA_OPTIONS: FormatOptions = {
  ...METRIC_OPTIONS,
  decimalSeparator: ',',
  uses24HourClock: true,
};
