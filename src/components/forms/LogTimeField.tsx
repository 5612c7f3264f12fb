import type { ReactNode } from 'react';

import type { Log } from '../../services/logs/logSchema';
import { convertWallClockToLogTime } from '../../services/logs/logTimes';
import { formatDate, formatTime, parseWallClock } from '../../utils/timestamps';
import { useNativeComponents } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { Field, type FieldProps } from '../ui/Field';
import { Grid } from '../ui/layout';

interface LogTimeFieldProps extends FieldProps {
  log: Log;
  timestamp: string;
  onChange(timestamp: string): void;
}

/** Edits a date and time in the log's own time zone. */
export function LogTimeField({ log, timestamp, onChange, ...field }: LogTimeFieldProps): ReactNode {
  const { DateTimePicker } = useNativeComponents();
  const options = useFormatOptions();
  const pickerProps = {
    value: parseWallClock(timestamp),
    onChange: (wallClock: Date): void =>
      onChange(convertWallClockToLogTime(log, timestamp, wallClock, options)),
  };
  return (
    <Field {...field}>
      <Grid columnCount={2}>
        <DateTimePicker
          {...pickerProps}
          mode="date"
          displayText={formatDate(timestamp)}
          accessibilityLabel={`${field.label} date`}
        />
        <DateTimePicker
          {...pickerProps}
          mode="time"
          displayText={formatTime(timestamp, options)}
          accessibilityLabel={`${field.label} time`}
        />
      </Grid>
    </Field>
  );
}
