import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '../../config/theme';
import { useTheme } from '../ui/useTheme';
import { mergePickedValue } from './mergePickedValue';
import type { DateTimePickerProps } from './NativeComponents';

export function IosDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <DateTimePicker
        mode={mode}
        display="compact"
        value={value}
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, pickedValue) =>
          onChange(mergePickedValue(mode, value, pickedValue))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_TARGET, alignItems: 'flex-start', justifyContent: 'center' },
});
