import type { FormatOptions } from '../../utils/FormatOptions';
import { createErrorCollector, getFirstError, type FormErrors } from '../../utils/formErrors';
import { parseQuantityInput, type QuantityInput } from '../../utils/quantityInput';
import { getFutureTimeError } from '../../utils/timestamps';
import { MANUAL_SOURCE, WEATHER_RANGES, type WeatherValues } from './weatherSchema';

type WeatherQuantityName = keyof typeof WEATHER_RANGES;

export interface WeatherFormValues extends Record<WeatherQuantityName, QuantityInput> {
  /** Null until the user chooses. */
  windDirection: number | 'variable' | null;
  conditionText: string;
  takenAt: string;
}

interface ParsedWeatherForm {
  errors: FormErrors;
  requiredErrors: FormErrors;
  wind: Pick<WeatherValues, 'windSpeedMph' | 'gustMph'> | null;
  /** Present once the whole form is valid. */
  weather: WeatherValues | null;
}

export function createWeatherFormValues(takenAt: string): WeatherFormValues {
  const emptyInput = { text: '', storedValue: null };
  return {
    windSpeedMph: emptyInput,
    gustMph: emptyInput,
    tempF: emptyInput,
    humidityPct: emptyInput,
    windDirection: null,
    conditionText: '',
    takenAt,
  };
}

export function parseWeatherForm(
  values: WeatherFormValues,
  options: FormatOptions,
): ParsedWeatherForm {
  const { errors, collectValue } = createErrorCollector();
  function collectNumber(name: WeatherQuantityName): number | null {
    const value = collectValue(
      name,
      parseQuantityInput(values[name], WEATHER_RANGES[name], options),
    );
    return value === null ? null : Number(value);
  }

  const { windDirection, conditionText, takenAt } = values;
  const windSpeedMph = collectNumber('windSpeedMph');
  const gustMph = collectNumber('gustMph');
  const tempF = collectNumber('tempF');
  const humidityPct = collectNumber('humidityPct');
  if (gustMph !== null && gustMph < (windSpeedMph ?? 0)) {
    errors.gustMph = 'Gusts can’t be slower than the wind.';
  }
  errors.takenAt = getFutureTimeError(takenAt);

  const requiredErrors: FormErrors = {};
  if (windSpeedMph === null) requiredErrors.windSpeedMph = 'Enter the wind speed, or 0 for calm.';
  if (windSpeedMph !== 0 && windDirection === null) {
    requiredErrors.windDirection = 'Choose where the wind comes from.';
  }
  if (tempF === null) requiredErrors.tempF = 'Enter the temperature.';

  const wind = windSpeedMph === null ? null : { windSpeedMph, gustMph };
  if (wind === null || tempF === null || getFirstError(errors, requiredErrors)) {
    return { errors, requiredErrors, wind, weather: null };
  }

  const windDirDeg = windSpeedMph === 0 || windDirection === 'variable' ? null : windDirection;
  const weather = {
    ...wind,
    windDirDeg,
    tempF,
    humidityPct,
    conditionText,
    takenAt,
    source: MANUAL_SOURCE,
  };
  return { errors, requiredErrors, wind, weather };
}
