import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { SelectButton } from '../ui/SelectButton';
import { mergePickedValue } from './mergePickedValue';
import type { DateTimePickerProps } from './NativeComponents';

export function AndroidDateTimePicker({
  mode,
  value,
  displayText,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, pickedValue) => onChange(mergePickedValue(mode, value, pickedValue)),
    });
  }

  return (
    <SelectButton
      text={displayText}
      accessibilityLabel={accessibilityLabel}
      icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
      onPress={openDialog}
    />
  );
}
