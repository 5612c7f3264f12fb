import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { useStackNavigation } from './routes';

interface HeaderProps {
  title?: string;
  /** Memoize it in a screen that renders on each keystroke: a change re-renders the navigator. */
  action?: ReactNode;
}

/** Sets the enclosing screen's native header. */
export function Header({ title, action }: HeaderProps): null {
  const navigation = useStackNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: action ? () => <View style={styles.action}>{action}</View> : undefined,
    });
  }, [action, navigation]);
  return null;
}

/** Larger than the platform's back button, for a gloved hand. */
export function HeaderBackButton({ icon, label }: { icon: IconName; label: string }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon={icon}
      color="text"
      size={28}
      accessibilityLabel={label}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: SPACING.md } });
