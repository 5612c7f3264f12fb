import { COMMA_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { formatConditions, formatDriftCaution, formatWind } from './describeWeather';
import { createWeatherFormValues, parseWeatherForm } from './parseWeatherForm';

function parseTypedWeather(
  { windDirection = 225, takenAt = '2020-06-10T14:00:00Z', ...texts },
  options = US_OPTIONS,
) {
  const values = { ...createWeatherFormValues(takenAt), windDirection };
  for (const [name, text] of Object.entries({ windSpeedMph: '6', tempF: '20', ...texts })) {
    values[name] = { text, storedValue: null };
  }
  return parseWeatherForm(values, options);
}

test('18 mph and 96 °F get a drift caution and are saved as typed', () => {
  const { wind, weather } = parseTypedWeather({ windSpeedMph: '18', tempF: '96' });
  expect(formatDriftCaution(wind, US_OPTIONS)).toBe('Drift caution: wind is above 10 mph');
  expect(weather).toMatchObject({
    windSpeedMph: 18,
    tempF: 96,
    gustMph: null,
    humidityPct: null,
    source: 'manual',
  });
});

test.each([
  ['0', null, null],
  ['0', 90, null],
  ['4', 'variable', null],
  ['4', 0, 0],
])(
  '%s mph with the direction %s is saved with the direction %s',
  (windSpeedMph, windDirection, expected) => {
    expect(parseTypedWeather({ windSpeedMph, windDirection }).weather.windDirDeg).toBe(expected);
  },
);

test('metric values read back as typed', () => {
  const { weather } = parseTypedWeather(
    { windSpeedMph: '12,5', gustMph: '20', tempF: '-2,5' },
    COMMA_OPTIONS,
  );
  expect(formatWind(weather, COMMA_OPTIONS)).toBe('12,5 km/h from SW');
  expect(formatConditions(weather, COMMA_OPTIONS)).toBe('Gusts 20 km/h · -2,5 °C');
});

test.each([
  ['windSpeedMph', '-1', 'Wind speed must be 0 to 200 mph.'],
  ['gustMph', '5', 'Gusts can’t be slower than the wind.'],
  ['tempF', '141', 'Temperature must be -76 to 140 °F.'],
  ['humidityPct', '101', 'Humidity must be 0 to 100 %.'],
  ['takenAt', '2999-01-01T00:00:00Z', 'That time is in the future.'],
])('%s rejects %s', (name, text, message) => {
  const { errors, weather } = parseTypedWeather({ [name]: text });
  expect({ errors, weather }).toEqual({ errors: { [name]: message }, weather: null });
});

test.each([
  ['windSpeedMph', '', 'Enter the wind speed, or 0 for calm.'],
  ['windDirection', null, 'Choose where the wind comes from.'],
  ['tempF', '', 'Enter the temperature.'],
])('%s is required', (name, emptyValue, message) => {
  const { requiredErrors, weather } = parseTypedWeather({ [name]: emptyValue });
  expect({ requiredErrors, weather }).toEqual({
    requiredErrors: { [name]: message },
    weather: null,
  });
});
