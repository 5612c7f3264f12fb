import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { MAIN_BUTTON_HEIGHT, SPACING } from '../../config/theme';
import { getDisclosureIcon, Icon, type IconName } from './Icon';
import { Column, SplitRow } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Moves under the title when both do not fit. */
  accessory?: ReactNode;
}

function RowContent({ title, subtitle, icon, accessory }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} color="primary" />}
      <Column isFlexible>
        <SplitRow>
          <Text variant="title">{title}</Text>
          {accessory}
        </SplitRow>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  trailingIcon?: IconName;
  isExpanded?: boolean;
}

export function ListRow({
  onPress,
  trailingIcon,
  isExpanded,
  ...content
}: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon name={trailingIcon ?? getDisclosureIcon(isExpanded)} />
    </Touchable>
  );
}

interface CheckableRowProps extends RowContentProps {
  isChecked: boolean;
  onPress(): void;
}

export function RadioRow({ isChecked, onPress, ...content }: CheckableRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
        color={isChecked ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

/** The whole row is the control, because the platform's switch is too small for a gloved hand. */
export function SwitchRow({ isChecked, onPress, ...content }: CheckableRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <Touchable
        role="switch"
        aria-checked={isChecked}
        aria-label={content.title}
        accessibilityHint={content.subtitle}
        onPress={onPress}
        style={[styles.row, styles.switchRow]}
      >
        <RowContent {...content} />
      </Touchable>
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={styles.switch}
      >
        <Switch
          aria-label={content.title}
          value={isChecked}
          onValueChange={onPress}
          thumbColor={colors.onEmphasis}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MAIN_BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  switchRow: { paddingRight: 88 },
  switch: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SPACING.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
