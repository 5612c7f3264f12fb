import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import type { DateTimePickerProps } from '../../../src/components/native/NativeComponents';
import { mergePickedValue } from '../../../src/components/native/mergePickedValue';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: 48,
  padding: '0 12px',
  border: '1px solid #87938A',
  borderRadius: 12,
  fontFamily: 'Barlow-Medium',
  fontSize: 16,
};

const COLOR_STYLES = {
  light: { colorScheme: 'light', background: '#FFFFFF', color: '#13201A' },
  dark: { colorScheme: 'dark', background: '#16211B', color: '#EEF3EC' },
} satisfies Record<string, CSSProperties>;

export function PreviewDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const colorStyle = useColorScheme() === 'dark' ? COLOR_STYLES.dark : COLOR_STYLES.light;
  // A partly typed input reports '', which must not be reset to `value` while it has focus.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function handleChange(text: string): void {
    const pickedValue = parse(text, INPUT_FORMATS[mode], value);
    setIsIncomplete(!isValid(pickedValue));
    if (isValid(pickedValue)) onChange(mergePickedValue(mode, value, pickedValue));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={isIncomplete ? '' : format(value, INPUT_FORMATS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setIsIncomplete(false)}
      style={{ ...INPUT_STYLE, ...colorStyle }}
    />
  );
}
