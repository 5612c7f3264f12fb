export interface RegionService {
  getDecimalSeparator(): '.' | ',';
  /** Returns an IANA name, such as `America/Chicago`. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}
