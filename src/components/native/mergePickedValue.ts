import type { DateTimePickerProps } from './NativeComponents';

/** Returns `value` with its local date or its time of day replaced by that of `pickedValue`. */
export function mergePickedValue(
  mode: DateTimePickerProps['mode'],
  value: Date,
  pickedValue: Date,
): Date {
  const mergedValue = new Date(value);
  if (mode === 'date') {
    mergedValue.setFullYear(
      pickedValue.getFullYear(),
      pickedValue.getMonth(),
      pickedValue.getDate(),
    );
  } else {
    mergedValue.setHours(pickedValue.getHours(), pickedValue.getMinutes(), 0, 0);
  }
  return mergedValue;
}
