import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorName;
}

/** A button without padding, so that its label aligns with the surrounding text. */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
});
