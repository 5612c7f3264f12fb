import type { ReactNode } from 'react';

import { getStartTime } from '../../services/logs/logTimes';
import { addWeatherSnapshot } from '../../services/logs/logWeather';
import { updateLog } from '../../services/logs/updateLog';
import { formatDriftCaution } from '../../services/weather/describeWeather';
import { createWeatherFormValues, parseWeatherForm } from '../../services/weather/parseWeatherForm';
import { WEATHER_RANGES } from '../../services/weather/weatherSchema';
import { createTimestamp } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useWrite } from '../app/useWrite';
import { FooterHint, getFormHint } from '../forms/FooterHint';
import { LogTimeField } from '../forms/LogTimeField';
import { QuantityField } from '../forms/QuantityField';
import { useLiveForm } from '../forms/useLiveForm';
import { useUnsavedChangesGuard } from '../forms/useUnsavedChangesGuard';
import type { ScreenProps } from '../navigation/routes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Grid } from '../ui/layout';
import { FormScreen } from '../ui/Screen';
import { useExclusiveRunner } from '../ui/useExclusiveAction';
import { WindDirectionField } from './WindDirectionField';

const SKY_CONDITIONS = ['Clear', 'Partly cloudy', 'Overcast', 'Fog', 'Light rain'];

export function WeatherFormScreen({ navigation, route }: ScreenProps<'WeatherForm'>): ReactNode {
  const { log } = route.params;
  const services = useServices();
  const options = useFormatOptions();
  const runWrite = useWrite();
  const runAction = useExclusiveRunner();

  const isFinished = log.status === 'finished';
  const { values, isDirty, setValue } = useLiveForm(() =>
    createWeatherFormValues(isFinished ? getStartTime(log) : createTimestamp()),
  );
  const { errors, requiredErrors, wind, weather } = parseWeatherForm(values, options);
  const caution = wind && formatDriftCaution(wind, options);
  const disableGuard = useUnsavedChangesGuard(isDirty);

  async function saveWeather(): Promise<void> {
    if (!weather) return;
    const snapshot = { ...weather, id: services.device.generateId() };
    const isSaved = await runWrite(() =>
      updateLog(services, log.id, (currentLog) => addWeatherSnapshot(currentLog, snapshot)),
    );
    if (!isSaved) return;
    disableGuard();
    navigation.goBack();
  }

  // A decimal keypad has no minus key.
  function toggleTemperatureSign(): void {
    const { text } = values.tempF;
    setValue('tempF', {
      text: text.startsWith('-') ? text.slice(1) : `-${text}`,
      storedValue: null,
    });
  }

  function renderField(name: keyof typeof WEATHER_RANGES, leading?: ReactNode): ReactNode {
    return (
      <QuantityField
        range={WEATHER_RANGES[name]}
        input={values[name]}
        error={errors[name]}
        leading={leading}
        onChange={(input) => setValue(name, input)}
      />
    );
  }

  const footer = (
    <>
      <FooterHint text={getFormHint(errors, requiredErrors)} />
      <Button label="Save weather" isDisabled={!weather} onPress={() => runAction(saveWeather)} />
    </>
  );

  return (
    <FormScreen footer={footer}>
      {isFinished && (
        <LogTimeField
          label="Taken at"
          log={log}
          timestamp={values.takenAt}
          error={errors.takenAt}
          onChange={(timestamp) => setValue('takenAt', timestamp)}
        />
      )}
      <Grid columnCount={2}>
        {renderField('windSpeedMph')}
        {renderField('gustMph')}
        {renderField(
          'tempF',
          <IconButton
            icon="plus-minus-variant"
            color="primary"
            size={20}
            accessibilityLabel="Switch between above and below zero"
            onPress={toggleTemperatureSign}
          />,
        )}
        {renderField('humidityPct')}
      </Grid>
      {wind?.windSpeedMph !== 0 && (
        <WindDirectionField
          value={values.windDirection}
          onChange={(direction) => setValue('windDirection', direction)}
        />
      )}
      {caution ? <Banner tone="warning" icon="weather-windy" title={caution} /> : null}
      <Field label="Sky" hint="Gusts, humidity and sky are optional.">
        <ChipGroup>
          {SKY_CONDITIONS.map((condition) => (
            <Chip
              key={condition}
              label={condition}
              isSelected={values.conditionText === condition}
              onPress={() =>
                setValue('conditionText', values.conditionText === condition ? '' : condition)
              }
            />
          ))}
        </ChipGroup>
      </Field>
    </FormScreen>
  );
}
