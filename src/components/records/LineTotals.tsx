import type { ReactNode } from 'react';

import { describeLogLine } from '../../services/logs/describeLog';
import { useFormatOptions } from '../app/useFormatOptions';
import { Section } from '../ui/Section';
import { ValueList } from '../ui/ValueList';
import type { RecordFormProps } from './useRecordForm';

/** The total of each product for the area as typed. */
export function LineTotals({ form: { content } }: RecordFormProps): ReactNode {
  const options = useFormatOptions();
  const totals = content.lines.flatMap((line) => {
    const { total } = describeLogLine(line, content.details, options);
    return total ? { label: line.product.name, value: total.compoundText ?? total.text } : [];
  });
  return (
    totals.length > 0 && (
      <Section title="Totals applied">
        <ValueList items={totals} />
      </Section>
    )
  );
}
