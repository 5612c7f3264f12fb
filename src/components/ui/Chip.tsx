import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from './useTheme';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  accessibilityLabel?: string;
  /** Defined for a toggle, undefined for a one-time action such as a suggestion. */
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  accessibilityLabel,
  isSelected,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  const toggleColor = isSelected ? 'onSelection' : 'text';
  const color = isAction ? 'primary' : toggleColor;
  return (
    <Touchable
      role={isAction ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isAction && styles.action, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={18} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipListProps {
  children: ReactNode;
}

export function ChipGroup({ children }: ChipListProps): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

/** A single line of chips that scrolls to the edges of the screen. */
export function ChipScroller({ children }: ChipListProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', flexShrink: 1, paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card + SPACING.xs,
    backgroundColor: colors.surface,
  },
  action: {
    paddingHorizontal: SPACING.md,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  selected: { borderColor: colors.selection, backgroundColor: colors.selection },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
