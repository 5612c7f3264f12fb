import type { RegionService } from '../../src/services/device/RegionService';

export class FakeRegionService implements RegionService {
  decimalSeparator: '.' | ',' = '.';
  timeZone = 'UTC';
  is24HourClock = false;

  getDecimalSeparator() {
    return this.decimalSeparator;
  }

  getTimeZone() {
    return this.timeZone;
  }

  uses24HourClock() {
    return this.is24HourClock;
  }
}
