import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactNode } from 'react';

import { includesYear, toggleYear, type DateRange } from '../../services/logs/logFilter';
import type { LogSummary } from '../../services/logs/logSummaries';
import { createTimestamp, formatCalendarDate, getCalendarDate } from '../../utils/timestamps';
import { useNativeComponents } from '../app/contexts';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field, FieldError } from '../ui/Field';
import { Grid } from '../ui/layout';

interface DateRangeFieldProps {
  summaries: readonly LogSummary[];
  range: DateRange | null;
  onChange(range: DateRange | null): void;
}

export function DateRangeField({ summaries, range, onChange }: DateRangeFieldProps): ReactNode {
  const { DateTimePicker } = useNativeComponents();
  const years = useMemo(
    () => [...new Set(summaries.map(({ calendarDate }) => calendarDate.slice(0, 4)))],
    [summaries],
  );
  const today = getCalendarDate(createTimestamp());
  const displayedRange = range ?? {
    startDate: summaries.at(-1)?.calendarDate ?? today,
    endDate: today,
  };

  function renderPicker(boundary: keyof DateRange, label: string): ReactNode {
    return (
      <Field label={label}>
        <DateTimePicker
          mode="date"
          accessibilityLabel={`${label} date`}
          value={parseISO(displayedRange[boundary])}
          displayText={formatCalendarDate(displayedRange[boundary])}
          onChange={(date) =>
            onChange({ ...displayedRange, [boundary]: getCalendarDate(createTimestamp(date)) })
          }
        />
      </Field>
    );
  }

  return (
    <>
      <Field label="Seasons">
        <ChipGroup>
          {years.map((year) => (
            <Chip
              key={year}
              label={year}
              isSelected={includesYear(range, year)}
              onPress={() => onChange(toggleYear(range, year))}
            />
          ))}
        </ChipGroup>
      </Field>
      <Grid columnCount={2}>
        {renderPicker('startDate', 'From')}
        {renderPicker('endDate', 'To')}
      </Grid>
      {displayedRange.endDate < displayedRange.startDate && (
        <FieldError message="The end is before the start." />
      )}
    </>
  );
}
