import type { ReactNode } from 'react';

import { describeIntervalEnds, describeQuantityDetail } from '../../services/logs/describeLog';
import { QUANTITY_DETAILS } from '../../services/logs/logFields';
import type { LogDetails } from '../../services/logs/logSchema';
import { findIntervalSource } from '../../services/logs/recordSuggestions';
import { listProducts } from '../../services/sheets/sheetSchema';
import type { FormatOptions } from '../../utils/FormatOptions';
import { createQuantityInput } from '../../utils/quantityInput';
import { joinParts } from '../../utils/text';
import { useFormatOptions } from '../app/useFormatOptions';
import { QuantityField } from '../forms/QuantityField';
import { Chip, ChipGroup } from '../ui/Chip';
import { Grid } from '../ui/layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ValueList } from '../ui/ValueList';
import type { LogFormProps } from './useRecordForm';

const INTERVAL_NAMES = ['reentryIntervalHours', 'preharvestIntervalDays'] as const;

function formatIntervals(details: LogDetails, options: FormatOptions): string {
  const texts = INTERVAL_NAMES.map((name) => describeQuantityDetail(details, name, options).value);
  return joinParts(texts, ', ');
}

export function IntervalFields({ log, form }: LogFormProps): ReactNode {
  const options = useFormatOptions();
  const { values, errors, content, setValue } = form;
  const areEmpty = INTERVAL_NAMES.every((name) => values[name].text === '');
  const source =
    areEmpty &&
    findIntervalSource(form.suggestionSources, listProducts(content.lines), content.details.crop);
  const intervalEnds = describeIntervalEnds({ ...log, ...content }, options);

  function copyIntervals(details: LogDetails): void {
    for (const name of INTERVAL_NAMES) {
      setValue(name, createQuantityInput(details[name], QUANTITY_DETAILS[name], options));
    }
  }

  return (
    <Section title="Intervals">
      <Grid columnCount={2}>
        {INTERVAL_NAMES.map((name) => (
          <QuantityField
            key={name}
            range={QUANTITY_DETAILS[name]}
            input={values[name]}
            error={errors[name]}
            onChange={(input) => setValue(name, input)}
          />
        ))}
      </Grid>
      <Text variant="secondary" color="textMuted">
        Enter the longest on any label in the mix. Empty means unknown.
      </Text>
      {source && (
        <ChipGroup>
          <Chip
            icon="history"
            label={`Last used: ${formatIntervals(source, options)}`}
            onPress={() => copyIntervals(source)}
          />
        </ChipGroup>
      )}
      {intervalEnds.length > 0 && <ValueList items={intervalEnds} />}
    </Section>
  );
}
