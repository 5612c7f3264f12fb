import { HIGH_WIND_THRESHOLD_MPH, INVERSION_THRESHOLD_MPH } from '../../config/limits';
import type { FormatOptions } from '../../utils/FormatOptions';
import { formatQuantity, SPEED, TEMPERATURE } from '../../utils/quantities';
import { joinParts } from '../../utils/text';
import { createTimestampAtOffset, formatTime, getUtcOffset } from '../../utils/timestamps';
import type { WeatherValues } from './weatherSchema';

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
];

export function formatWindDirection(degrees: number): string {
  const index = Math.round((degrees / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index] ?? 'N';
}

/** "6 mph from SW", "4 mph, variable" or "Calm" */
export function formatWind(
  { windSpeedMph, windDirDeg }: WeatherValues,
  options: FormatOptions,
): string {
  if (windSpeedMph === 0) return 'Calm';
  const speed = formatQuantity(windSpeedMph, SPEED, options);
  return windDirDeg === null
    ? `${speed}, variable`
    : `${speed} from ${formatWindDirection(windDirDeg)}`;
}

/** "Gusts 9 mph · 74 °F · Partly cloudy · Humidity 58%" */
export function formatConditions(
  { gustMph, tempF, conditionText, humidityPct }: WeatherValues,
  options: FormatOptions,
): string {
  return joinParts([
    gustMph !== null && `Gusts ${formatQuantity(gustMph, SPEED, options)}`,
    formatQuantity(tempF, TEMPERATURE, options),
    conditionText,
    humidityPct !== null && `Humidity ${Math.round(humidityPct)}%`,
  ]);
}

export function formatWeatherSource(
  { takenAt, validAt, attribution }: WeatherValues,
  options: FormatOptions,
): string {
  if (validAt === undefined) return 'Entered by hand (manual).';
  const time = formatTime(
    createTimestampAtOffset(Date.parse(validAt), getUtcOffset(takenAt)),
    options,
  );
  const height = options.unitSystem === 'us' ? '33 ft (10 m)' : '10 m';
  return joinParts(
    [`Forecast for this place at ${time}, ${height} up; not a reading at the boom.`, attribution],
    ' ',
  );
}

/** Returns null if neither the wind nor the gusts call for a caution. */
export function formatDriftCaution(
  { windSpeedMph, gustMph }: Pick<WeatherValues, 'windSpeedMph' | 'gustMph'>,
  options: FormatOptions,
): string | null {
  const formatSpeed = (speedMph: number): string => formatQuantity(speedMph, SPEED, options);
  const reasons = joinParts(
    [
      windSpeedMph > HIGH_WIND_THRESHOLD_MPH &&
        `wind is above ${formatSpeed(HIGH_WIND_THRESHOLD_MPH)}`,
      windSpeedMph < INVERSION_THRESHOLD_MPH &&
        `wind is below ${formatSpeed(INVERSION_THRESHOLD_MPH)}, so an inversion is possible`,
      gustMph !== null &&
        gustMph > HIGH_WIND_THRESHOLD_MPH &&
        `gusts reach ${formatSpeed(gustMph)}`,
    ],
    '; ',
  );
  return reasons === '' ? null : `Drift caution: ${reasons}`;
}
