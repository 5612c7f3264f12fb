import type { ReactNode } from 'react';

import { CUSTOM_ORDER_TITLE } from '../../services/mix/mixLabels';
import { isCustomOrder } from '../../services/mix/mixProducts';
import {
  alignLinesWithProducts,
  createDraftLine,
  createSheetLineInput,
} from '../../services/sheets/sheetFormValues';
import { findLastLine, type SheetHistory } from '../../services/sheets/sheetHistory';
import { listProducts } from '../../services/sheets/sheetSchema';
import { useFormatOptions } from '../app/useFormatOptions';
import { useFormProducts } from '../mix/useFormProducts';
import { Section } from '../ui/Section';
import { SheetLineCard } from './SheetLineCard';
import type { SheetForm } from './useSheetForm';

interface SheetLinesProps {
  form: SheetForm;
  history: SheetHistory;
}

export function SheetLines({ form, history }: SheetLinesProps): ReactNode {
  const options = useFormatOptions();
  const inputs = form.values.lines;
  const products = listProducts(inputs);

  const editProducts = useFormProducts((editedProducts) => {
    form.setValue(
      'lines',
      alignLinesWithProducts(inputs, editedProducts, (product) =>
        createSheetLineInput(createDraftLine(product, options), options),
      ),
    );
  });

  return (
    <Section
      title={isCustomOrder(products) ? CUSTOM_ORDER_TITLE : 'Rates and amounts'}
      action={{ label: 'Edit products', onPress: () => editProducts(products) }}
    >
      {inputs.map((input, index) => (
        <SheetLineCard
          key={input.product.id}
          index={index}
          input={input}
          line={form.lines[index]}
          lastLine={findLastLine(history, input.product)}
          job={form.job}
          error={form.getError(`lines.${index}.rateText`)}
          setValue={form.setValue}
          markTouched={form.markTouched}
        />
      ))}
    </Section>
  );
}
