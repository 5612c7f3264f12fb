import { getCalendars, getLocales } from 'expo-localization';

import { createRegionService } from './createRegionService';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const region = createRegionService();

function getRegionSettings() {
  return [region.getDecimalSeparator(), region.getTimeZone(), region.uses24HourClock()];
}

test('returns the current system settings', () => {
  (getLocales as jest.Mock).mockReturnValue([{ decimalSeparator: ',' }]);
  (getCalendars as jest.Mock).mockReturnValue([
    { timeZone: 'Europe/Berlin', uses24hourClock: true },
  ]);

  expect(getRegionSettings()).toEqual([',', 'Europe/Berlin', true]);
});

test('uses defaults for the settings that the system reports as null', () => {
  (getLocales as jest.Mock).mockReturnValue([{ decimalSeparator: null }]);
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone: null, uses24hourClock: null }]);

  expect(getRegionSettings()).toEqual(['.', 'UTC', false]);
});
