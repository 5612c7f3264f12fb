import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { mergePickedValue } from '../../../src/components/native/mergePickedValue';
import type { DateTimePickerProps } from '../../../src/components/native/NativeComponents';
import { useTheme } from '../../../src/components/ui/useTheme';
import { FONTS, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../../src/config/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: MIN_TOUCH_TARGET,
  paddingInline: SPACING.md,
  borderRadius: RADIUS.input,
  fontFamily: FONTS.medium,
  fontSize: 16,
};

export function PreviewDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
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
      style={{
        ...INPUT_STYLE,
        border: `1px solid ${colors.inputBorder}`,
        background: colors.surface,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
