import { getCalendars, getLocales } from 'expo-localization';

import type { RegionService } from '../RegionService';

/** Reads the settings on each call, since Android changes them without restarting the app. */
export function createRegionService(): RegionService {
  return {
    getDecimalSeparator: () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  };
}
