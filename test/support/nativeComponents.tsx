import { Text, TextInput } from 'react-native';

import { mergePickedValue } from '../../src/components/native/mergePickedValue';
import type {
  DateTimePickerProps,
  LocationMapProps,
  NativeComponents,
} from '../../src/components/native/NativeComponents';

function FakeLocationMap({ lat, lon }: LocationMapProps) {
  return <Text testID="location-map">{`Map of ${lat}, ${lon}`}</Text>;
}

/** Accepts "2026-06-10" in `date` mode and "20:30" in `time` mode. */
function FakeDateTimePicker({
  mode,
  value,
  displayText,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  function handleChangeText(text: string) {
    const pickedValue = new Date(mode === 'date' ? `${text}T00:00` : `1970-01-01T${text}`);
    onChange(mergePickedValue(mode, value, pickedValue));
  }

  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={displayText}
      onChangeText={handleChangeText}
    />
  );
}

export const FAKE_NATIVE_COMPONENTS: NativeComponents = {
  LocationMap: FakeLocationMap,
  DateTimePicker: FakeDateTimePicker,
};
