import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { FONTS, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles, useTheme } from './useTheme';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered text input that every field is built on. */
export function InputBox({
  hasError,
  leading,
  trailing,
  style,
  onBlur,
  ...props
}: InputBoxProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        selectionColor={Platform.select({ ios: colors.primary })}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          style,
          props.value === '' && styles.placeholder,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    // A fixed base width keeps the box from resizing as the text changes.
    width: MIN_TOUCH_TARGET,
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.medium,
    fontSize: 17,
    color: colors.text,
  },
  placeholder: { fontFamily: FONTS.regular, fontSize: 16 },
  multiline: { minHeight: 112, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
