import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FONTS, MIN_TOUCH_TARGET, SPACING } from '../../config/theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_WIDTH = 11;

export interface NumberInputProps extends InputBoxProps {
  label: string;
  value: string;
  unit: string;
  /** Makes the unit a button. */
  onPressUnit?(): void;
}

/** A decimal input with its unit and no visible label. It widens rather than hide a digit. */
export function NumberInput({ label, unit, onPressUnit, ...props }: NumberInputProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = SPACING.lg + props.value.length * DIGIT_WIDTH * fontScale;
  const unitControl = onPressUnit ? (
    <Touchable
      aria-label={`${label}, unit: ${unit}`}
      onPress={onPressUnit}
      style={styles.unitButton}
    >
      <Text variant="label" color="primary">
        {unit}
      </Text>
      <Icon name="menu-down" color="primary" size={20} />
    </Touchable>
  ) : (
    <Text variant="secondary" color="textMuted" style={styles.unit}>
      {unit}
    </Text>
  );

  return (
    <InputBox
      aria-label={label}
      accessibilityHint={unit}
      inputMode="decimal"
      autoCorrect={false}
      trailing={unitControl}
      style={[styles.input, { width }]}
      {...props}
    />
  );
}

export type NumberFieldProps = FieldProps & NumberInputProps;

export function NumberField({ hint, error, ...props }: NumberFieldProps): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <NumberInput hasError={error !== undefined} {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    paddingRight: 0,
    fontFamily: FONTS.condensed,
    fontSize: 20,
  },
  unit: { flexShrink: 0, paddingRight: SPACING.sm },
  unitButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
  },
});
