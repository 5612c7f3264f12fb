import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from './useTheme';

interface SelectButtonProps {
  text: string;
  accessibilityLabel: string;
  icon?: IconName;
  onPress(): void;
}

/** Shows a value like a text field, and opens a picker when pressed. */
export function SelectButton({
  text,
  accessibilityLabel,
  icon = 'menu-down',
  onPress,
}: SelectButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${accessibilityLabel}: ${text}`}
      onPress={onPress}
      style={styles.button}
    >
      <Text>{text}</Text>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
}));
