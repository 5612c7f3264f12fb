import type { ReactNode } from 'react';

import type { QuantityInput, QuantityRange } from '../../utils/quantityInput';
import { useFormatOptions } from '../app/useFormatOptions';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';

interface QuantityFieldProps extends Pick<
  NumberFieldProps,
  'hint' | 'error' | 'hasError' | 'leading' | 'onBlur'
> {
  range: QuantityRange;
  input: QuantityInput;
  onChange(input: QuantityInput): void;
}

export function QuantityField({ range, input, onChange, ...props }: QuantityFieldProps): ReactNode {
  const { unitSystem } = useFormatOptions();
  return (
    <NumberField
      label={range.label}
      unit={range.quantity.units[unitSystem]}
      value={input.text}
      onChangeText={(text) => onChange({ text, storedValue: null })}
      {...props}
    />
  );
}
