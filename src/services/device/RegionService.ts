import type { FormatOptions } from '../../utils/FormatOptions';

export type RegionOptions = Omit<FormatOptions, 'unitSystem'>;

export function readRegionOptions(region: RegionService): RegionOptions {
  return {
    decimalSeparator: region.getDecimalSeparator(),
    uses24HourClock: region.uses24HourClock(),
    timeZone: region.getTimeZone(),
  };
}

export interface RegionService {
  getDecimalSeparator(): '.' | ',';
  /** Returns an IANA name, such as `America/Chicago`. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}
