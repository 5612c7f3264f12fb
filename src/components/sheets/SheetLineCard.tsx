import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';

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
import { DeferredUpdate } from '../ui/Deferred';
import { LineAmounts } from './LineAmounts';
import { RateField } from './RateField';
import type { SheetForm } from './useSheetForm';

interface RateEditorProps extends Pick<SheetForm, 'setValue' | 'markTouched'> {
  index: number;
  input: SheetLineInput;
  /** The product's line on the latest sheet that has it. */
  lastLine: SheetLine | undefined;
  error: string | undefined;
}

const RateEditor = memo(function RateEditor({
  index,
  input,
  lastLine,
  error,
  setValue,
  markTouched,
}: RateEditorProps): ReactNode {
  const options = useFormatOptions();

  function copyRate(sourceLine: SheetLine): void {
    const { rateText, rateUnit } = createRateInput(sourceLine, options);
    setValue(`lines.${index}`, { ...input, rateText, rateUnit });
  }

  return (
    <>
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
    </>
  );
}, isEqual);

interface SheetLineCardProps extends RateEditorProps, Pick<SheetForm, 'job'> {
  /** The parsed `input`. */
  line: DraftLine | undefined;
}

/** Compares its props by value, so typing in one line does not re-render the others. */
export const SheetLineCard = memo(function SheetLineCard({
  line,
  job,
  ...editorProps
}: SheetLineCardProps): ReactNode {
  return (
    <Card>
      <RateEditor {...editorProps} />
      <DeferredUpdate>
        {job && line && hasRate(line) && <LineAmounts line={line} job={job} />}
      </DeferredUpdate>
    </Card>
  );
}, isEqual);
