import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RateUnit } from '../../config/rateUnits';
import type { RateInput } from '../../services/sheets/rateInput';
import { formatRateUnit, listRateUnits } from '../../services/sheets/rates';
import { useFormatOptions } from '../app/useFormatOptions';
import { useDialogs } from '../ui/DialogProvider';
import { FieldError } from '../ui/Field';
import { NumberInput } from '../ui/NumberField';
import { ProductHeading } from './ProductHeading';

interface RateFieldProps {
  stepNumber: number;
  input: RateInput;
  error: string | undefined;
  onChangeText(text: string): void;
  onChangeUnit(rateUnit: RateUnit): void;
  onBlur?(): void;
}

export function RateField({
  stepNumber,
  input: { product, rateText, rateUnit },
  error,
  onChangeText,
  onChangeUnit,
  onBlur,
}: RateFieldProps): ReactNode {
  const options = useFormatOptions();
  const { selectOption } = useDialogs();

  async function selectUnit(): Promise<void> {
    const units = new Set([...listRateUnits(product, options), rateUnit]);
    const selectedUnit = await selectOption({
      title: `Rate unit for ${product.name}`,
      message: 'The number stays as you typed it.',
      options: [...units].map((value) => ({ value, title: formatRateUnit(value) })),
      selectedValue: rateUnit,
    });
    if (selectedUnit) onChangeUnit(selectedUnit);
  }

  return (
    <>
      <ProductHeading stepNumber={stepNumber} product={product}>
        <View style={styles.input}>
          <NumberInput
            label={`Rate of ${product.name}`}
            placeholder="Rate"
            value={rateText}
            unit={formatRateUnit(rateUnit)}
            hasError={error !== undefined}
            onChangeText={onChangeText}
            onPressUnit={selectUnit}
            onBlur={onBlur}
          />
        </View>
      </ProductHeading>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({ input: { flexGrow: 1, minWidth: 148, maxWidth: '100%' } });
