import { METRIC_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { createWeatherSnapshot } from '../../../test/factories/logs';
import { TEST_FORECAST } from '../../../test/fakes/FakeApiClient';
import {
  formatConditions,
  formatDriftCaution,
  formatWeatherSource,
  formatWind,
  formatWindDirection,
} from './describeWeather';

test.each([
  [0, 'N'],
  [11, 'N'],
  [12, 'NNE'],
  [90, 'E'],
  [225, 'SW'],
  [348, 'NNW'],
  [349, 'N'],
])('%d° is %s', (degrees, expected) => {
  expect(formatWindDirection(degrees)).toBe(expected);
});

test.each([
  [6, 225, '6 mph from SW', '9.7 km/h from SW'],
  [10, 0, '10 mph from N', '16.1 km/h from N'],
  [4, null, '4 mph, variable', '6.4 km/h, variable'],
  [0, null, 'Calm', 'Calm'],
  [0, 0, 'Calm', 'Calm'],
])(
  '%d mph from direction %s reads %j, or %j in metric',
  (windSpeedMph, windDirDeg, usText, metricText) => {
    const weather = createWeatherSnapshot({ windSpeedMph, windDirDeg });
    expect([formatWind(weather, US_OPTIONS), formatWind(weather, METRIC_OPTIONS)]).toEqual([
      usText,
      metricText,
    ]);
  },
);

test.each([
  [0, null, 'Drift caution: wind is below 3 mph, so an inversion is possible'],
  [2.9, null, 'Drift caution: wind is below 3 mph, so an inversion is possible'],
  [3, null, null],
  [10, 10, null],
  [10.1, null, 'Drift caution: wind is above 10 mph'],
  [8, 14, 'Drift caution: gusts reach 14 mph'],
  [12, 18, 'Drift caution: wind is above 10 mph; gusts reach 18 mph'],
])('%d mph with gusts of %s gives the caution %j', (windSpeedMph, gustMph, expected) => {
  expect(formatDriftCaution({ windSpeedMph, gustMph }, US_OPTIONS)).toBe(expected);
});

test('the conditions list every known value', () => {
  expect(formatConditions(TEST_FORECAST, US_OPTIONS)).toBe(
    'Gusts 9 mph · 74 °F · Partly cloudy · Humidity 58%',
  );
});

test('the conditions keep values of 0', () => {
  expect(
    formatConditions(createWeatherSnapshot({ tempF: 32, humidityPct: 0 }), METRIC_OPTIONS),
  ).toBe('0 °C · Humidity 0%');
});

test('a forecast states its local hour, its height and its provider', () => {
  expect(
    formatWeatherSource({ ...TEST_FORECAST, takenAt: '2026-06-10T10:20:00-05:00' }, US_OPTIONS),
  ).toBe(
    'Forecast for this place at 10:00 AM, 33 ft (10 m) up; not a reading at the boom. Weather: US National Weather Service.',
  );
});

test('a manual entry is not called a forecast', () => {
  expect(formatWeatherSource(createWeatherSnapshot(), US_OPTIONS)).toBe(
    'Entered by hand (manual).',
  );
});
