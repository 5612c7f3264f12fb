import type { ReactNode } from 'react';

import { useDialogs, type DialogOption } from './DialogProvider';
import { Field, type FieldProps } from './Field';
import { SelectButton } from './SelectButton';

interface SelectFieldProps<T> extends FieldProps {
  options: readonly DialogOption<T>[];
  value: T;
  onChange(value: T): void;
}

export function SelectField<T>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<T>): ReactNode {
  const { selectOption } = useDialogs();
  const text = options.find((option) => option.value === value)?.title ?? 'Choose…';

  async function openOptions(): Promise<void> {
    const selectedValue = await selectOption({ title: field.label, options, selectedValue: value });
    if (selectedValue !== undefined) onChange(selectedValue);
  }

  return (
    <Field {...field}>
      <SelectButton text={text} accessibilityLabel={field.label} onPress={openOptions} />
    </Field>
  );
}
