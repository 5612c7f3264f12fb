export type UnitSystem = 'us' | 'metric';

/** How quantities, numbers and times are parsed and displayed. */
export interface FormatOptions {
  unitSystem: UnitSystem;
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
  /** The phone's IANA time zone. */
  timeZone: string;
}
