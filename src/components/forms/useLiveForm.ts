import { useCallback, useState } from 'react';
import {
  get as getByPath,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export interface LiveForm<Values extends FieldValues> {
  values: Values;
  isDirty: boolean;
  setValue<Path extends FieldPath<Values>>(path: Path, value: FieldPathValue<Values, Path>): void;
  markTouched(path: FieldPath<Values>): void;
  isTouched(path: FieldPath<Values>): boolean;
  /** Makes `savedValues` the baseline for `isDirty`. */
  markSaved(savedValues: Values): void;
}

/**
 * For a form that shows results while it is typed. Its inputs, errors and results all derive from
 * one snapshot of `values`, so reordering lines cannot pair a rate with another product.
 */
export function useLiveForm<Values extends FieldValues>(
  createInitialValues: () => Values,
): LiveForm<Values> {
  const [initialValues] = useState(createInitialValues);
  const { control, formState, getValues, reset, setValue } = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const { isDirty, touchedFields } = formState;
  return {
    values: useWatch({ control }) as Values,
    isDirty,
    setValue: useCallback(
      (path, value) => setValue(path, value, { shouldDirty: true }),
      [setValue],
    ),
    markTouched: useCallback(
      (path) => setValue(path, getValues(path), { shouldTouch: true }),
      [getValues, setValue],
    ),
    isTouched: (path) => Boolean(getByPath(touchedFields, path)),
    markSaved(savedValues) {
      const currentValues = getValues();
      reset(savedValues);
      // Text that was typed during the write stays, as an unsaved change.
      reset(currentValues, { keepDefaultValues: true });
    },
  };
}
