import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';

import { LineAmounts } from './LineAmounts';
import { RateField } from './RateField';
import type { SheetForm } from './useSheetForm';
import { hasRate } from '../../services/sheets/parseSheetForm';
import { formatRate } from '../../services/sheets/rates';
import {
  createRateInput,
  type DraftLine,
  type SheetLineInput,
} from '../../services/sheets/sheetFormValues';
import type { SheetLine } from '../../services/sheets/sheetSchema';
import { useFormatOptions } from '../app/useFormatOptions';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';

interface SheetLineCardProps extends Pick<SheetForm, 'job' | 'setValue' | 'markTouched'> {
  index: number;
  input: SheetLineInput;
  /** The parsed `input`. */
  line: DraftLine | undefined;
  /** The product's line on the latest sheet that has it. */
  lastLine: SheetLine | undefined;
  error: string | undefined;
}

/** Compares its props by value, so typing in one line does not re-render the others. */
export const SheetLineCard = memo(function SheetLineCard({
  index,
  input,
  line,
  lastLine,
  job,
  error,
  setValue,
  markTouched,
}: SheetLineCardProps): ReactNode {
  const options = useFormatOptions();

  function copyRate(sourceLine: SheetLine): void {
    const { rateText, rateUnit } = createRateInput(sourceLine, options);
    setValue(`lines.${index}`, { ...input, rateText, rateUnit });
  }

  return (
    <Card>
      <RateField
        stepNumber={index + 1}
        input={input}
        error={error}
        onChangeText={(text) => setValue(`lines.${index}.rateText`, text)}
        onChangeUnit={(rateUnit) => setValue(`lines.${index}.rateUnit`, rateUnit)}
        onBlur={() => markTouched(`lines.${index}.rateText`)}
      />
      {lastLine && input.rateText === '' && (
        <ChipGroup>
          <Chip
            icon="history"
            label={`Last used: ${formatRate(lastLine, options)}`}
            onPress={() => copyRate(lastLine)}
          />
        </ChipGroup>
      )}
      {job && line && hasRate(line) && <LineAmounts line={line} job={job} />}
    </Card>
  );
}, isEqual);
