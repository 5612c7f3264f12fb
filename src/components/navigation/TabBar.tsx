import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { ActiveLogBar } from '../logs/ActiveLogBar';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useTheme';
import type { TabParamList } from './routes';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Mix', icon: 'flask-outline' },
  { name: 'Sheets', icon: 'clipboard-text-outline' },
  { name: 'Logs', icon: 'timer-outline' },
  { name: 'Favorites', icon: 'star-outline' },
  { name: 'Settings', icon: 'cog-outline' },
];

/** iOS has no accessibility trait for a tab. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Five labels must fit side by side on a 320 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <ActiveLogBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={icon} color={color} />
              </View>
              <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
