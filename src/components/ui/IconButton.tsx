import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  accessibilityLabel,
  color,
  size,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} style={styles.button} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
