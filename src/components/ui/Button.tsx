import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MAIN_BUTTON_HEIGHT, RADIUS, SPACING, type ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryContainer' },
  text: { foreground: 'primary', background: null },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerText: { foreground: 'danger', background: null },
  accent: { foreground: 'onAccent', background: 'accent' },
  emphasis: { foreground: 'onEmphasis', background: 'emphasisControl' },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** The button's share of the free width in a row. */
  flexGrow?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact,
  isDisabled,
  isBusy,
  flexGrow,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        !isCompact && styles.main,
        background && { backgroundColor: colors[background] },
        { flexGrow },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={22} />}
      <Text variant={isCompact ? 'bodyStrong' : 'title'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  main: { minHeight: MAIN_BUTTON_HEIGHT },
});
